import { DAY_MS, MINUTE_MS } from '@bim/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import type { Org } from '../core/org';

/** Counts by quarter of an hour since midnight UTC. Every time zone's days are whole quarters, so a change of zone recounts nothing. */
type ByQuarter = Record<string, number>;

/** `statistics/day-{date}-{shard}`: sharded, since one document takes only so many writes a second. */
export interface DayTotalsDoc {
	date: string;
	messages?: ByQuarter;
	media?: ByQuarter;
	/** Of the mood entries that carry this date. */
	mood?: { answers: number; sum: number };
}

/** `statistics/room-{conversationId}` */
export interface RoomActivityDoc {
	activeAt: number;
}

/** `statistics/counted-{event}`: makes a repeated event count once. */
export interface CountedDoc {
	countedAt: number;
}

/** `statistics/users`: the number of active members as of a change to the members. */
export interface UserCountDoc {
	users: number;
	lastChangeAt: number;
}

const QUARTER_MS = 15 * MINUTE_MS;

export const statisticsOf = <Doc extends DocumentData>(org: Org) => org.collection<Doc>('statistics');

export const utcDateOf = (at: number) => new Date(at).toISOString().slice(0, 10);
export const quarterOf = (at: number) => Math.floor((at % DAY_MS) / QUARTER_MS);
export const startOfQuarter = (utcDate: string, quarter: string) => Date.parse(utcDate) + Number(quarter) * QUARTER_MS;
