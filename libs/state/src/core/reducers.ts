import type { Identity } from '@bim/domain';
import type { Reducer, StateFromReducersMapObject } from '@reduxjs/toolkit';
import { accountSlice } from '../account/account.slice';
import { deviceSlice } from '../account/device.slice';
import { actionApi } from './action-api';

/**
 * Makes a slice outlast a restart, without its `transient` fields. `settings` is small and precious; `cache` is large and can be
 * fetched again.
 */
export type Keep = <State>(
	slice: { name: string; reducer: Reducer<State> },
	place: 'settings' | 'cache',
	transient?: (keyof State & string)[]
) => Reducer<State>;

export const coreReducers = (identity: Identity, keep: Keep) => ({
	identity: () => identity,
	account: keep(accountSlice, 'settings'),
	device: deviceSlice.reducer,
	[actionApi.reducerPath]: actionApi.reducer
});

/** The state that both apps have. */
export type CoreState = StateFromReducersMapObject<ReturnType<typeof coreReducers>>;

export const selectIdentity = (state: CoreState) => state.identity;
export const selectMyId = (state: CoreState) => state.identity.memberId;
