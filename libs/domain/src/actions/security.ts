import * as z from 'zod';
import { millisField } from '../fields';
import { created, defineActions, nothing, passwordProof } from './define';

const DAYS_RANGE = 'Enter a whole number of days from 1 to 365.';
const daysField = z.int(DAYS_RANGE).min(1, DAYS_RANGE).max(365, DAYS_RANGE);

export const securityActions = defineActions({
	'policy.update': {
		summary: "Changes the organisation's security policies. Null lifts a limit.",
		access: 'admin',
		recentPassword: true,
		input: z.object({
			requireAppLock: z.boolean().optional(),
			hidePushText: z.boolean().optional(),
			maxSignInDays: daysField.nullish(),
			offlineWipeDays: daysField.nullish(),
			passwordProof
		}),
		output: nothing
	},
	'encryption.status': {
		summary: 'Lists the versions of the organisation key that still exist.',
		access: 'admin',
		reads: true,
		input: nothing,
		output: z.object({ current: z.int(), versions: z.array(z.object({ version: z.int(), createdAt: millisField })) })
	},
	'encryption.rotate': {
		summary: 'Makes a new organisation key and starts the job that re-seals everything under it.',
		access: 'admin',
		recentPassword: true,
		input: z.object({ passwordProof }),
		output: created
	}
});
