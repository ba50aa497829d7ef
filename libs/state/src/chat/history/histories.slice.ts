import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice, freeze, original } from '@reduxjs/toolkit';
import { mapValues } from 'es-toolkit';
import { chatDropped, chatsForgotten } from '../list/chats.slice';
import type { History } from './history';
import {
	EMPTY_HISTORY,
	historyFromNewestPage,
	showing,
	withChanges,
	withExcerpt,
	withMessages,
	withNewerExcerptPage,
	withOlderExcerptPage,
	withOlderPage,
	withoutMessagesBefore
} from './history';
import type { Message } from './message';

/** By conversation id, and only while a screen or a catch-up holds it. */
type HistoriesState = Record<string, History>;

/** Changes the plain history and freezes its top, so that Immer neither drafts nor walks thousands of ids at each arrival. */
const changing = <Value>(change: (history: History, value: Value) => History) => ({
	prepare: (conversationId: string, value: Value) => ({ payload: { conversationId, value } }),
	reducer(state: HistoriesState, { payload: { conversationId, value } }: PayloadAction<{ conversationId: string; value: Value }>) {
		const history = original(state)?.[conversationId];
		if (history) state[conversationId] = freeze(change(history, value));
	}
});

const initialState: HistoriesState = {};

export const historiesSlice = createSlice({
	name: 'histories',
	initialState,
	reducers: {
		historyRestored(state, { payload }: PayloadAction<{ conversationId: string; history: History }>) {
			state[payload.conversationId] = freeze(payload.history);
		},
		historyReleased: (state, { payload: conversationId }: PayloadAction<string>) => void delete state[conversationId],
		historyCaughtUp: changing((history, revision: number) => (history.revision === revision ? history : { ...history, revision })),
		historyPurged: changing(withoutMessagesBefore),
		newestPageReceived: changing((_history, page: Message[]) => historyFromNewestPage(page)),
		changesReceived: changing(withChanges),
		olderPageReceived: changing(withOlderPage),
		looseMessagesReceived: changing(withMessages),
		excerptReceived: changing(withExcerpt),
		olderExcerptPageReceived: changing(withOlderExcerptPage),
		newerExcerptPageReceived: changing(withNewerExcerptPage),
		latestShown: changing(showing)
	},
	extraReducers: (builder) =>
		builder
			.addCase(chatDropped, (state, { payload: id }) => void (state[id] &&= EMPTY_HISTORY))
			.addCase(chatsForgotten, (state) => mapValues(state, () => EMPTY_HISTORY)),
	selectors: {
		selectHistories: (state) => state,
		selectHistory: (state, conversationId: string) => state[conversationId] ?? EMPTY_HISTORY
	}
});

export const {
	historyRestored,
	historyReleased,
	historyCaughtUp,
	historyPurged,
	newestPageReceived,
	changesReceived,
	olderPageReceived,
	looseMessagesReceived,
	excerptReceived,
	olderExcerptPageReceived,
	newerExcerptPageReceived,
	latestShown
} = historiesSlice.actions;
export const { selectHistories, selectHistory } = historiesSlice.selectors;
