import type { Identity } from '@bim/domain';
import { combineReducers } from '@reduxjs/toolkit';
import { noop, toMerged } from 'es-toolkit';
import { createStore } from './core/create-store';
import { messengerReducers } from './messenger/reducers';
import type { AppState, AppStore, Services } from './messenger/types';

export * from './chat/test-scene';

const IDENTITY: Identity = { orgId: 'org', memberId: 'me', deviceId: 'device' };

/** The messenger's real reducers with no server, storage or background work. `state` is merged over the initial state. */
export function createTestStore(state: object, services: Partial<Services>): AppStore {
	const reducer = combineReducers(messengerReducers(IDENTITY, (slice) => slice.reducer));
	const initial: AppState = toMerged(reducer(undefined, { type: 'start' }), state);
	const allServices = { identity: IDENTITY, signal: new AbortController().signal, endSignIn: noop, ...services } as Services;
	return createStore<AppState, Services>((current = initial, action) => reducer(current, action), allServices);
}
