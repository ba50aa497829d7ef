import * as z from 'zod';
import { defineActions, nothing } from './define';

export const notificationActions = defineActions({
	'push.register': {
		summary: "Stores this device's push token.",
		access: 'member',
		input: z.object({
			token: z
				.string()
				.min(1)
				.max(1024)
				.refine((token) => /^[ -~]*$/.test(token), 'A push token must be ASCII text.')
		}),
		output: nothing
	}
});
