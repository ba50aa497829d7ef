import { NESTED_COLLECTIONS, ORG_COLLECTIONS } from '@bim/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';

export const STORED_COLLECTIONS = [...ORG_COLLECTIONS, ...Object.values(NESTED_COLLECTIONS).flat()];

export type StoredCollection = (typeof STORED_COLLECTIONS)[number];

// Paths sort segment by segment, and this one sorts after every name and id.
const LAST_SEGMENT = '\uf8ff';

/** An organisation's documents in every collection of this name, in order of path. It includes those whose parent is gone. */
export const documentsAfter = (org: Org, collection: StoredCollection, afterPath: string | null = null) =>
	firestore()
		.collectionGroup(collection)
		.orderBy(FieldPath.documentId())
		.startAfter(afterPath ?? org.ref.path)
		.endAt(`${org.ref.path}/${LAST_SEGMENT}/${LAST_SEGMENT}`);
