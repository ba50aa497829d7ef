import type { BackendConfig } from '@bim/domain';
import type { FirebaseApp } from 'firebase/app';
import { deleteApp, initializeApp } from 'firebase/app';
import type { Auth, Persistence } from 'firebase/auth';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { authPersistence } from './auth-persistence';
import type { TextStorage } from './device-storage';

export interface Connection {
	config: BackendConfig;
	app: FirebaseApp;
	auth: Auth;
}

let passingConnections = 0;

function open(config: BackendConfig, name: string, persistence: Persistence): Connection {
	const app = initializeApp({ projectId: config.projectId, apiKey: config.apiKey }, name);
	const auth = initializeAuth(app, { persistence });
	if (config.emulators) connectAuthEmulator(auth, `http://${config.emulators.host}:${config.emulators.auth}`, { disableWarnings: true });
	return { config, app, auth };
}

/** The connection that remembers its sign-in: a phone keeps it in `storage`, a browser in IndexedDB. */
export const connect = (config: BackendConfig, storage?: TextStorage) => open(config, 'device', authPersistence(storage));

/** A connection whose sign-in lives only in memory. */
export const connectInMemory = (config: BackendConfig) => open(config, `passing-${++passingConnections}`, inMemoryPersistence);

/** Also drops Firestore's cache and its unsent writes. */
export const disconnect = ({ app }: Connection) => deleteApp(app);
