import { SECOND_MS } from '@bim/domain';
import { retry } from 'es-toolkit';
import type { Persistence } from 'firebase/auth';
import { getReactNativePersistence, inMemoryPersistence } from 'firebase/auth';
import type { TextStorage } from './device-storage';

// Only Firebase's React Native build has this export, and its default typings leave it out.
declare module 'firebase/auth' {
	export function getReactNativePersistence(storage: TextStorage): Persistence;
}

export function authPersistence(storage?: TextStorage): Persistence {
	if (!storage) return inMemoryPersistence;
	// Firebase reads only once, and would take a keychain that refuses for a sign-out, which wipes the device.
	return getReactNativePersistence({ ...storage, getItem: (name) => retry(() => storage.getItem(name), { delay: SECOND_MS }) });
}
