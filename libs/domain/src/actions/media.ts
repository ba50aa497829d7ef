import * as z from 'zod';
import { idField } from '../fields';
import { defineActions, nothing } from './define';

export const mediaActions = defineActions({
	'profile.setAvatar': {
		summary: 'Makes an uploaded picture your avatar; null removes it.',
		access: 'member',
		input: z.object({ mediaId: idField.nullable() }),
		output: nothing
	}
});
