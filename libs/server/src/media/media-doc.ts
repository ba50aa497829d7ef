import type { StoredTime, UploadKind } from '@bim/domain';
import { DAY_MS } from '@bim/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { Timestamp } from 'firebase-admin/firestore';
import type { Org } from '../core/org';
import type { Actor } from '../core/subject';

/** `media/{mediaId}`: one uploader's file for one message, or their avatar. */
interface MediaDoc {
	state: 'uploading' | 'uploaded' | 'attached';
	orgId: string;
	/** The collection that holds the sealed chunks. */
	path: string;
	kind: UploadKind;
	mime: string;
	sizeBytes: number;
	thumbnailBytes: number | null;
	uploadedBy: string;
	conversationId: string | null;
	messageId: string | null;
	/** The size that the uploader announced. A photo is encoded again, which changes `sizeBytes`. */
	uploadBytes: number;
	receivedParts: number;
	createdAt: StoredTime;
	/** When the sweep deletes a file that nothing uses; null once it is attached. */
	expiresAt: StoredTime | null;
}

/** Stands in for a deleted file until its chunks are gone too. */
interface Tombstone {
	state: 'deleted';
	expiresAt: StoredTime;
}

export type Media = MediaDoc & { id: string };

export const TOMBSTONE: Tombstone = { state: 'deleted', expiresAt: Timestamp.fromMillis(0) };

export const mediaCollection = (org: Org) => org.collection<MediaDoc | Tombstone>('media');
export const mediaRef = (org: Org, mediaId: string) => mediaCollection(org).doc(mediaId);

/** Undefined for a file that is missing or deleted. */
export function mediaIn(snapshot: DocumentSnapshot<MediaDoc | Tombstone>): Media | undefined {
	const stored = snapshot.data();
	return stored && stored.state !== 'deleted' ? { ...stored, id: snapshot.id } : undefined;
}

export const abandonedAt = () => Timestamp.fromMillis(Date.now() + DAY_MS);

export function newUpload({ org, actorId }: Actor, id: string, file: Pick<MediaDoc, 'kind' | 'mime' | 'sizeBytes' | 'conversationId'>): MediaDoc {
	return {
		state: 'uploading',
		orgId: org.id,
		path: `${mediaRef(org, id).path}/chunks`,
		kind: file.kind,
		mime: file.mime,
		sizeBytes: file.sizeBytes,
		thumbnailBytes: null,
		uploadedBy: actorId,
		conversationId: file.conversationId,
		messageId: null,
		uploadBytes: file.sizeBytes,
		receivedParts: 0,
		createdAt: Timestamp.now(),
		expiresAt: abandonedAt()
	};
}
