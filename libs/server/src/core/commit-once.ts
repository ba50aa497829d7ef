import type { WriteBatch } from 'firebase-admin/firestore';
import { GrpcStatus } from 'firebase-admin/firestore';
import { hasCode } from './error-codes';

/** Commits a batch that creates a document under a derived id. False when an earlier try did so, and nothing is written. */
export async function commitOnce(batch: WriteBatch): Promise<boolean> {
	try {
		await batch.commit();
		return true;
	} catch (error) {
		if (hasCode(error, GrpcStatus.ALREADY_EXISTS)) return false;
		throw error;
	}
}
