import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

interface DeviceState {
	hasNetwork: boolean;
	/** Taken to be so until Firestore says otherwise, so that the offline bar does not flash at every start. */
	reachesServer: boolean;
	isForeground: boolean;
	/** Behind its lock the app counts as in the background, so it marks nothing read and shows nobody as online. */
	isLocked: boolean;
	/** Something could not be saved, most likely because the device is full. */
	storageFailed: boolean;
}

const initialState: DeviceState = { hasNetwork: true, reachesServer: true, isForeground: true, isLocked: false, storageFailed: false };

export const deviceSlice = createSlice({
	name: 'device',
	initialState,
	reducers: {
		deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceState>>) => void Object.assign(state, payload)
	},
	selectors: {
		selectHasNetwork: (state) => state.hasNetwork,
		selectIsOffline: (state) => !state.hasNetwork || !state.reachesServer,
		selectIsForeground: (state) => state.isForeground && !state.isLocked,
		selectStorageFailed: (state) => state.storageFailed
	}
});

export const { deviceChanged } = deviceSlice.actions;
export const { selectHasNetwork, selectIsOffline, selectIsForeground, selectStorageFailed } = deviceSlice.selectors;
