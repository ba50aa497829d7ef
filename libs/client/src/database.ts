import type { Identity, Loaded, OrgCollection } from '@bim/domain';
import { collectionPath, toLoaded } from '@bim/domain';
import type { DocumentSnapshot, Firestore } from 'firebase/firestore';
import { collection, connectFirestoreEmulator, initializeFirestore, terminate } from 'firebase/firestore';
import type { Connection } from './connection';

/** A connection that is signed in as an enrolled device, until `signal` aborts. */
export interface DeviceLink {
	connection: Connection;
	identity: Identity;
	signal: AbortSignal;
}

const databases = new WeakMap<AbortSignal, Firestore>();

/** One Firestore client per sign-in, so that its cache and unsent writes end with it. The cache is in memory on every platform. */
export function databaseOf({ connection: { app, config }, signal }: DeviceLink): Firestore {
	const opened = databases.get(signal);
	if (opened) return opened;

	const database = initializeFirestore(app, config.forceLongPolling ? { experimentalForceLongPolling: true } : {});
	if (config.emulators) connectFirestoreEmulator(database, config.emulators.host, config.emulators.firestore);
	databases.set(signal, database);
	signal.addEventListener('abort', () => void terminate(database));
	return database;
}

export const orgCollection = (link: DeviceLink, name: OrgCollection) => collection(databaseOf(link), collectionPath(link.identity.orgId, name));

/** A document that exists, as the apps hold it. A server time that is still on its way reads as this device's estimate. */
export function loadedFrom<Doc extends object>(snapshot: DocumentSnapshot): Loaded<Doc> {
	return toLoaded(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' }) as Doc);
}
