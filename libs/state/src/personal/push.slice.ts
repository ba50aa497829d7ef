import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import type { PushPermission } from './platform';

interface PushState {
	permission: PushPermission | null;
	hasAsked: boolean;
}

const initialState: PushState = { permission: null, hasAsked: false };

export const pushSlice = createSlice({
	name: 'push',
	initialState,
	reducers: { pushChanged: (state, { payload }: PayloadAction<Partial<PushState>>) => void Object.assign(state, payload) },
	selectors: {
		selectPushPermission: (state) => state.permission,
		/** The app asks by itself once per sign-in. After that, only the banner on Settings does. */
		selectShouldAsk: (state) => state.permission === 'undetermined' && !state.hasAsked
	}
});

export const { pushChanged } = pushSlice.actions;
export const { selectPushPermission, selectShouldAsk } = pushSlice.selectors;
