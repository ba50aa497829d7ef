import type { PayloadAction, Update } from '@reduxjs/toolkit';
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { NO_IDS } from '../background/selectors';
import type { Message } from '../history/message';
import { chatDropped } from '../list/chats.slice';

/** A conversation that is on screen. */
interface View {
	id: string;
	screenCount: number;
	/** What was unread on opening. It stays put while the read mark moves on. */
	unreadSpan: { after: number; upTo: number } | null;
	/** The server has said that the member takes no part in it. */
	isGone: boolean;
	hasFailed: boolean;
	typingIds: string[];
	partnerReadAt: number;
	/** A message as it will be once the server has the member's latest reaction. */
	foreseen?: Message;
}

const adapter = createEntityAdapter<View>();

export const viewsSlice = createSlice({
	name: 'views',
	initialState: adapter.getInitialState(),
	reducers: {
		conversationOpened(state, { payload: id }: PayloadAction<string>) {
			const view = state.entities[id];
			if (view) view.screenCount += 1;
			else
				adapter.addOne(state, { id, screenCount: 1, unreadSpan: null, isGone: false, hasFailed: false, typingIds: NO_IDS, partnerReadAt: 0 });
		},
		conversationClosed(state, { payload: id }: PayloadAction<string>) {
			const view = state.entities[id];
			if (view && view.screenCount > 1) view.screenCount -= 1;
			else adapter.removeOne(state, id);
		},
		viewChanged: (state, { payload }: PayloadAction<Update<View, string>>) => adapter.updateOne(state, payload)
	},
	extraReducers: (builder) => builder.addCase(chatDropped, (state, { payload: id }) => adapter.updateOne(state, { id, changes: { isGone: true } })),
	selectors: {
		selectViewIds: (state) => state.ids,
		selectViewsById: (state) => state.entities,
		selectView: (state, id: string): View | undefined => state.entities[id],
		selectTypingIds: (state, id: string) => state.entities[id]?.typingIds ?? NO_IDS,
		selectPartnerReadAt: (state, id: string) => state.entities[id]?.partnerReadAt ?? 0
	}
});

export const { conversationOpened, conversationClosed, viewChanged } = viewsSlice.actions;
export const { selectViewIds, selectViewsById, selectView, selectTypingIds, selectPartnerReadAt } = viewsSlice.selectors;
