import { MINUTE_MS, Refusal } from '@bim/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import { deleteSome } from './delete-some';
import type { Org } from './org';

export interface Allowance {
	name: string;
	perMinute: number;
}

/** Far above real use: an outbox that flushes 200 messages takes a tenth of it. */
export const CALL_ALLOWANCE: Allowance = { name: 'calls', perMinute: 2000 };

interface RateDoc {
	minute: number;
	count: number;
}

const REPORTS_PER_ALLOWANCE = 10;
const tallies = new LRUCache<string, { reported: number; unreported: number }>({ max: 50_000, ttl: MINUTE_MS });

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS);

/**
 * Counts one use, and refuses past the allowance. Instances share no memory, so each adds its tally to a Firestore counter after
 * every tenth of the allowance: ordinary use costs no read or write, and an instance overshoots by at most that tenth.
 */
export async function spendAllowance(org: Org, spenderId: string, { name, perMinute }: Allowance): Promise<void> {
	const minute = thisMinute();
	const counterId = `${name}-${spenderId}-${minute}`;
	const tallyKey = `${org.id}/${counterId}`;
	const tally = tallies.get(tallyKey) ?? { reported: 0, unreported: 0 };
	tallies.set(tallyKey, tally);

	if (tally.reported + tally.unreported >= perMinute) {
		throw new Refusal('rateLimited', `That is more than ${perMinute} ${name} in a minute. Wait a moment and try again.`);
	}
	tally.unreported += 1;
	if (tally.unreported < perMinute / REPORTS_PER_ALLOWANCE) return;

	const count = tally.unreported;
	tally.reported += count;
	tally.unreported = 0;
	const counter = org.collection<RateDoc>('rates').doc(counterId);
	await counter.set({ minute, count: FieldValue.increment(count) }, { merge: true });
	tally.reported = Math.max(tally.reported, (await counter.get()).data()?.count ?? 0);
}

export const sweepRateCounters = (org: Org) => deleteSome(org.collection<RateDoc>('rates').where('minute', '<', thisMinute()));
