import { firestore } from '@bim/server';
import { Firestore, Query, WriteBatch } from 'firebase-admin/firestore';

const ENTRIES_PER_READ = 1000;

// The admin SDK exports only the type of this one.
const AggregateQuery = firestore().collection('orgs').count().constructor;

const BILLED_CALLS = [
	[Firestore, 'getAll', 'reads', (snapshots) => snapshots.length],
	[Query, 'get', 'reads', ({ size }) => Math.max(1, size)],
	[AggregateQuery, 'get', 'reads', (snapshot) => Math.max(1, Math.ceil(snapshot.data().count / ENTRIES_PER_READ))],
	[WriteBatch, 'commit', 'writes', (results) => results.length]
];

/** The reads and writes, outside transactions, that Firestore would bill for some work in this process. */
export async function billFor(work) {
	const bill = { reads: 0, writes: 0 };
	const restorers = BILLED_CALLS.map(([{ prototype }, method, kind, priceOf]) => {
		const original = prototype[method];
		prototype[method] = async function (...parts) {
			const result = await original.apply(this, parts);
			bill[kind] += priceOf(result);
			return result;
		};
		return () => (prototype[method] = original);
	});
	try {
		await work();
		return bill;
	} finally {
		for (const restore of restorers) restore();
	}
}
