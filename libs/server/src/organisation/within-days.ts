import { addDays, Refusal, startOfDay } from '@bim/domain';
import type { DocumentData, Query } from 'firebase-admin/firestore';
import { Timestamp } from 'firebase-admin/firestore';

/** Days in an organisation's time zone, both included. An end that is left out is open. */
export interface Days {
	from?: string;
	to?: string;
	timeZone: string;
}

// A date field takes any four-digit year, as people pass through while typing one, and Firestore's times do not.
const storable = (date: string) => ['1970-01-01', date, '9000-01-01'].sort()[1] ?? date;

export function requireOrderedDays({ from, to }: Pick<Days, 'from' | 'to'>): void {
	if (from && to && to < from) throw new Refusal('invalid', 'The last day cannot be before the first.', 'to');
}

export function withinDays<Doc extends DocumentData>(query: Query<Doc, Doc>, field: string, { from, to, timeZone }: Days): Query<Doc, Doc> {
	const startOf = (date: string) => Timestamp.fromMillis(startOfDay(date, timeZone));
	const since = from ? query.where(field, '>=', startOf(storable(from))) : query;
	return to ? since.where(field, '<', startOf(addDays(storable(to), 1))) : since;
}
