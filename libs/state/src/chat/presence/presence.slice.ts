import type { PayloadAction } from '@reduxjs/toolkit';
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { difference } from 'es-toolkit';

export interface Presence {
	id: string;
	isOnline: boolean;
	lastSeenAt: number;
}

interface WatchState {
	/** A member's id once for each component that shows them, the latest last. */
	shownIds: string[];
	/** Nobody has touched this device for a while. */
	isIdle: boolean;
}

const adapter = createEntityAdapter<Presence>();

export const presenceSlice = createSlice({
	name: 'presence',
	initialState: adapter.getInitialState<WatchState>({ shownIds: [], isIdle: false }),
	reducers: {
		presenceShown: ({ shownIds }, { payload }: PayloadAction<string>) => void shownIds.push(payload),
		presenceHidden: ({ shownIds }, { payload }: PayloadAction<string>) => void shownIds.splice(shownIds.lastIndexOf(payload), 1),
		presenceReceived(state, { payload }: PayloadAction<Presence[]>) {
			adapter.removeMany(
				state,
				difference(
					state.ids,
					payload.map(({ id }) => id)
				)
			);
			adapter.upsertMany(state, payload);
		},
		idlenessChanged: (state, { payload }: PayloadAction<boolean>) => void (state.isIdle = payload)
	},
	selectors: {
		selectShownIds: (state) => state.shownIds,
		selectIsIdle: (state) => state.isIdle,
		selectPresence: (state, memberId: string | null | undefined) => (memberId ? state.entities[memberId] : undefined)
	}
});

export const { presenceShown, presenceHidden, presenceReceived, idlenessChanged } = presenceSlice.actions;
export const { selectShownIds, selectIsIdle, selectPresence } = presenceSlice.selectors;
