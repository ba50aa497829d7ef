import * as z from 'zod';
import { dateField } from '../fields';
import { defineActions } from './define';

export const DASHBOARD_PERIODS = [7, 30, 90] as const;

export const dashboardActions = defineActions({
	'dashboard.get': {
		summary: "Gives the team's figures for the last 7, 30 or 90 days of the organisation's time zone, today included.",
		access: 'admin',
		reads: true,
		input: z.object({ days: z.literal(DASHBOARD_PERIODS, 'The period must be 7, 30 or 90 days.') }),
		output: z.object({
			users: z.int(),
			messages: z.int(),
			media: z.int(),
			activeRooms: z.int(),
			mood: z.number().nullable().describe('Null with fewer than 3 respondents'),
			daily: z.array(z.object({ date: dateField, messages: z.int() }))
		})
	}
});
