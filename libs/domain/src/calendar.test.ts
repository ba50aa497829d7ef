import { expect, it } from 'vitest';
import { addDays, startOfDay, wallClock } from './calendar';

it('reads the wall clock of a zone', () => {
	expect(wallClock(Date.parse('2026-03-01T18:45:00Z'), 'Asia/Kolkata')).toEqual({ date: '2026-03-02', time: '00:15' });
});

it('counts days across a month end', () => {
	expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

it.each([
	['2026-06-10', 'Pacific/Kiritimati', '2026-06-09T10:00:00.000Z'],
	['2026-03-29', 'Europe/Paris', '2026-03-28T23:00:00.000Z'],
	['2024-09-08', 'America/Santiago', '2024-09-08T04:00:00.000Z']
])('finds the start of %s in %s', (date, zone, instant) => {
	expect(new Date(startOfDay(date, zone)).toISOString()).toBe(instant);
});
