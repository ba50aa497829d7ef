import type { DocumentData, Query, Transaction } from 'firebase-admin/firestore';
import { firestore } from './firebase';
import type { Ref } from './org';

/** Undefined for a missing document. */
export async function readOne<Doc extends DocumentData>(ref: Ref<Doc>, transaction?: Transaction): Promise<Doc | undefined> {
	return (await (transaction ? transaction.get(ref) : ref.get())).data();
}

/** Reads documents in one round trip, in the order given. A missing one is undefined. */
export async function readAll<Doc extends DocumentData>(refs: Ref<Doc>[], transaction?: Transaction): Promise<(Doc | undefined)[]> {
	if (refs.length === 0) return [];
	const snapshots = await (transaction ? transaction.getAll(...refs) : firestore().getAll(...refs));
	return snapshots.map((snapshot) => snapshot.data() as Doc | undefined);
}

export const countOf = async (query: Query) => (await query.count().get()).data().count;
