import * as z from 'zod';
import { idField } from '../fields';
import { UPLOAD_KINDS } from '../media/file-rules';
import { created, defineActions, nothing } from './define';

export const mediaActions = defineActions({
	'media.begin': {
		summary: 'Starts an upload, or resumes one, and gives the number of the next part to send to the media endpoint.',
		access: 'participant',
		input: z
			.object({
				id: z.guid('A media id must be a UUID.'),
				kind: z.enum(UPLOAD_KINDS),
				conversationId: idField.optional(),
				mime: z.string().max(100),
				sizeBytes: z.int().nonnegative()
			})
			.refine(({ kind, conversationId }) => (kind === 'avatar') === (conversationId === undefined), {
				path: ['conversationId'],
				error: 'Every file but an avatar belongs to a conversation.'
			}),
		output: created.extend({ nextPart: z.int() })
	},
	'media.discard': {
		summary: 'Deletes an upload of yours that no message or profile uses.',
		access: 'owner',
		input: z.object({ mediaId: idField }),
		output: nothing
	},
	'profile.setAvatar': {
		summary: 'Makes an uploaded picture your avatar; null removes it.',
		access: 'member',
		input: z.object({ mediaId: idField.nullable() }),
		output: nothing
	}
});
