import type { DocumentData, Transaction } from 'firebase-admin/firestore';
import { firestore } from './firebase';
import type { Ref } from './org';

/** Reads documents in one round trip, in the order given. A missing one is undefined. */
export async function readAll<Doc extends DocumentData>(refs: Ref<Doc>[], transaction?: Transaction): Promise<(Doc | undefined)[]> {
	if (refs.length === 0) return [];
	const snapshots = await (transaction ? transaction.getAll(...refs) : firestore().getAll(...refs));
	return snapshots.map((snapshot) => snapshot.data() as Doc | undefined);
}
