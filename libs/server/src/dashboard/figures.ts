import type { ActionOutput } from '@bim/domain';
import { addDays, startOfDay, wallClock } from '@bim/domain';
import { memoize, range, sum } from 'es-toolkit';
import type { Org } from '../core/org';
import { countActiveUsers } from './active-users';
import type { DayTotalsDoc, RoomActivityDoc } from './statistics';
import { startOfQuarter, statisticsOf } from './statistics';
import { teamMood } from './team-mood';

/** The figures for the `days` days that end with `now`. It reads daily totals, never messages. */
export async function dashboardFigures(org: Org, timeZone: string, days: number, now: number): Promise<ActionOutput<'dashboard.get'>> {
	const localDateOf = memoize((at: number) => wallClock(at, timeZone).date);
	const last = localDateOf(now);
	const first = addDays(last, 1 - days);
	const dates = range(days).map((day) => addDays(first, day));

	// Totals are filed by UTC date, which can be a day either side of the local one.
	const nearby = statisticsOf<DayTotalsDoc>(org).where('date', '>=', addDays(first, -1)).where('date', '<=', addDays(last, 1));
	const activeRooms = statisticsOf<RoomActivityDoc>(org).where('activeAt', '>=', startOfDay(first, timeZone)).count();
	const [stored, rooms, users] = await Promise.all([nearby.get(), activeRooms.get(), countActiveUsers(org)]);
	const totals = stored.docs.map((snapshot) => snapshot.data());

	const perDay = (figure: 'messages' | 'media') => {
		const counts = new Map<string, number>();
		for (const day of totals) {
			for (const [quarter, count] of Object.entries(day[figure] ?? {})) {
				const date = localDateOf(startOfQuarter(day.date, quarter));
				counts.set(date, (counts.get(date) ?? 0) + count);
			}
		}
		return dates.map((date) => counts.get(date) ?? 0);
	};
	const messages = perDay('messages');

	return {
		users,
		messages: sum(messages),
		media: sum(perDay('media')),
		activeRooms: rooms.data().count,
		mood: await teamMood(org, { first, last, days }, totals),
		daily: dates.map((date, day) => ({ date, messages: messages[day] ?? 0 }))
	};
}
