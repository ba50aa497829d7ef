import { DAY_MS } from './limits';

const DIGITS = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** The wall clock in a time zone: the date as `YYYY-MM-DD` and the time as `HH:mm`. */
export function wallClock(at: number, timeZone: string): { date: string; time: string } {
	const formatter = formatters.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone, ...DIGITS });
	formatters.set(timeZone, formatter);
	const parts = formatter.formatToParts(at);
	const part = (type: Intl.DateTimeFormatPartTypes) => parts.find((candidate) => candidate.type === type)?.value;
	return { date: `${part('year')}-${part('month')}-${part('day')}`, time: `${part('hour')}:${part('minute')}` };
}

export const addDays = (date: string, days: number): string => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** The first instant of a date in a time zone. Bisection stays right where a clock change skips or repeats midnight. */
export function startOfDay(date: string, timeZone: string): number {
	let before = Date.parse(date) - DAY_MS;
	let within = before + 2 * DAY_MS;
	while (within - before > 1) {
		const middle = Math.floor((before + within) / 2);
		if (wallClock(middle, timeZone).date < date) before = middle;
		else within = middle;
	}
	return within;
}
