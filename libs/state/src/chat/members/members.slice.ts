import type { Member } from '@bim/client';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

const adapter = createEntityAdapter<Member>();

/** The members that this device has had a reason to know, which is never the whole of a large organisation. */
export const membersSlice = createSlice({
	name: 'members',
	initialState: adapter.getInitialState(),
	reducers: {
		membersReceived(state, { payload }: PayloadAction<Member[]>) {
			const newer = payload.filter(({ id, updatedAt }) => updatedAt > (state.entities[id]?.updatedAt ?? -1));
			adapter.setMany(state, newer);
		}
	},
	selectors: {
		selectMembersById: (state) => state.entities,
		selectMember: (state, id: string | null | undefined) => (id ? state.entities[id] : undefined)
	}
});

export const { membersReceived } = membersSlice.actions;
export const { selectMembersById, selectMember } = membersSlice.selectors;
