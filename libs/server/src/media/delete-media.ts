import { forbidden } from '@bim/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { firestore } from '../core/firebase';
import type { Org, Writer } from '../core/org';
import type { Handler } from '../core/subject';
import { deleteChunks } from './chunks';
import { mediaCollection, mediaIn, mediaRef, TOMBSTONE } from './media-doc';

const SWEPT_PER_RUN = 50;

async function purge(org: Org, mediaId: string): Promise<void> {
	await deleteChunks(org, mediaId);
	await mediaRef(org, mediaId).delete();
}

/** Puts a file out of reach as part of a write, and leaves its chunks to the sweep. */
export function stageMediaDeletion(writer: Writer, org: Org, mediaId: string): void {
	writer.set(mediaRef(org, mediaId), TOMBSTONE);
}

/** Deletes a file now. It is safe to repeat, and the sweep finishes a deletion that was cut short. */
export async function deleteMedia(org: Org, mediaId: string): Promise<void> {
	await mediaRef(org, mediaId).set(TOMBSTONE);
	await purge(org, mediaId);
}

export const discardUpload: Handler<'media.discard'> = async ({ org, actorId }, { mediaId }) => {
	await firestore().runTransaction(async (transaction) => {
		const media = mediaIn(await transaction.get(mediaRef(org, mediaId)));
		if (media?.uploadedBy !== actorId || media.state === 'attached') throw forbidden();
		stageMediaDeletion(transaction, org, mediaId);
	});
	await purge(org, mediaId);
};

/** Deletes abandoned uploads, and the chunks of deleted files. */
export async function sweepMedia(org: Org): Promise<void> {
	const { docs } = await mediaCollection(org).where('expiresAt', '<=', Timestamp.now()).limit(SWEPT_PER_RUN).get();
	for (const expired of docs) {
		const isUntouched = await firestore().runTransaction(async (transaction) => {
			if (!(await transaction.get(expired.ref)).updateTime?.isEqual(expired.updateTime)) return false;
			stageMediaDeletion(transaction, org, expired.id);
			return true;
		});
		if (isUntouched) await purge(org, expired.id);
	}
}
