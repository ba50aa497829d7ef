import type { Query } from 'firebase-admin/firestore';
import { firestore } from './firebase';

const BATCH = 500;
const MOST_BATCHES = 100;

/** Deletes a bounded number of a query's documents. What is left waits for the next sweep. */
export async function deleteSome(query: Query): Promise<void> {
	for (let batches = 0; batches < MOST_BATCHES; batches++) {
		const { docs } = await query.limit(BATCH).select().get();
		if (docs.length === 0) return;
		const batch = firestore().batch();
		for (const { ref } of docs) batch.delete(ref);
		await batch.commit();
	}
}
