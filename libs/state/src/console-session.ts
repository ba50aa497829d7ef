import { combineReducers } from '@reduxjs/toolkit';
import { createStore } from './core/create-store';
import type { CoreState } from './core/reducers';
import { coreReducers } from './core/reducers';
import type { CoreServices } from './core/services';
import type { StoreWith } from './core/sync';
import type { SessionSetup } from './session/session';
import { Session } from './session/session';

export type ConsoleStore = StoreWith<CoreState, CoreServices>;

/** The console keeps nothing but its sign-in. It starts `accountSync` itself, so that Firestore loads after the first paint. */
export function createConsoleSession(setup: Pick<SessionSetup<ConsoleStore>, 'connection' | 'deviceName' | 'storage'>) {
	return new Session<ConsoleStore>({
		...setup,
		openStore: async (services) => createStore(combineReducers(coreReducers(services.identity, ({ reducer }) => reducer)), services)
	});
}
