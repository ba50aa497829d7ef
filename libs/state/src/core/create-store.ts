import type { Middleware, Reducer } from '@reduxjs/toolkit';
import { configureStore } from '@reduxjs/toolkit';
import { actionApi } from './action-api';
import type { CoreServices } from './services';
import type { StoreWith } from './sync';

export function createStore<State, Services extends CoreServices>(reducer: Reducer<State>, services: Services): StoreWith<State, Services> {
	return configureStore({
		reducer,
		// The store holds opened messages, which no browser extension should be handed.
		devTools: false,
		// The development checks walk the whole state at every action, which a long history cannot afford.
		middleware: (defaults) =>
			defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }).concat(
				actionApi.middleware as Middleware
			)
	});
}
