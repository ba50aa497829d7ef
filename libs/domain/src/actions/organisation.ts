import * as z from 'zod';
import { idField, lineUpTo, textUpTo, timeZoneField } from '../fields';
import { LIMITS } from '../limits';
import { defineActions, nothing, passwordProof } from './define';

export const organisationNameField = lineUpTo('Organisation name', LIMITS.nameLength);
export const reasonField = lineUpTo('Reason', LIMITS.descriptionLength);

const domainField = z.string().trim().toLowerCase().regex(z.regexes.domain, 'Enter domains such as example.com.');
const RETENTION_RANGE = 'Keep messages for 1 to 3650 days.';
const retentionDaysField = z.int(RETENTION_RANGE).min(1, RETENTION_RANGE).max(3650, RETENTION_RANGE);

export const organisationActions = defineActions({
	'org.update': {
		summary: "Changes the organisation's name, time zone, welcome text or allowed e-mail domains.",
		access: 'admin',
		input: z.object({
			name: organisationNameField.optional(),
			timeZone: timeZoneField.optional(),
			welcomeText: textUpTo('Welcome text', LIMITS.messageLength).nullish(),
			allowedDomains: z.array(domainField).max(100).optional()
		}),
		output: nothing
	},
	'org.checklist': {
		summary: 'Says which first-run steps are done.',
		access: 'admin',
		reads: true,
		input: nothing,
		output: z.object({ details: z.boolean(), departments: z.boolean(), members: z.boolean(), secondAdmin: z.boolean(), policies: z.boolean() })
	},
	'retention.preview': {
		summary: 'Counts what a retention period would delete today.',
		access: 'admin',
		reads: true,
		input: z.object({ days: retentionDaysField }),
		output: z.object({
			messages: z.int(),
			media: z.int(),
			held: z.int().describe('Further messages that would leave the chats but be kept under a legal hold'),
			isPartial: z.boolean().describe('There are too many conversations to count them all, so these are lower bounds')
		})
	},
	'retention.set': {
		summary: 'Sets how long messages and media are kept; null keeps them for good.',
		access: 'admin',
		recentPassword: true,
		input: z.object({ days: retentionDaysField.nullable(), passwordProof }),
		output: z.object({ jobId: idField.nullable() })
	},
	'hold.place': {
		summary: "Places a legal hold on a member's conversations, which beats retention, edits and deletion.",
		access: 'admin',
		input: z.object({ memberId: idField, reason: reasonField }),
		output: nothing
	},
	'hold.release': { summary: 'Releases a legal hold.', access: 'admin', input: z.object({ memberId: idField }), output: nothing }
});
