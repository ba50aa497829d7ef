import type { Persistence } from 'firebase/auth';
import { getReactNativePersistence, inMemoryPersistence } from 'firebase/auth';
import type { TextStorage } from './device-storage';

// Only Firebase's React Native build has this export, and its default typings leave it out.
declare module 'firebase/auth' {
	export function getReactNativePersistence(storage: TextStorage): Persistence;
}

export const authPersistence = (storage?: TextStorage): Persistence => (storage ? getReactNativePersistence(storage) : inMemoryPersistence);
