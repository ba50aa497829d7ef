import type { ActionInput } from '@bim/domain';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';
import type { Message } from '../history/message';

/** A message from the moment it is written until it has come back from the server. */
export interface OutboxEntry {
	id: string;
	/** The row that stands for it meanwhile. */
	message: Message;
	/** Lower places are sent first. */
	place: number;
	forwardOf?: ActionInput<'message.forward'>['from'];
	needsUpload: boolean;
	/** How many attempts in a row the server has not answered. */
	attempts: number;
	/** Taken back, and kept only until the server knows that. */
	isCancelled: boolean;
}

/** The file that an entry uploads. A forward names the original's, which the server copies. */
export const ownMediaIdOf = ({ message, forwardOf }: Pick<OutboxEntry, 'message' | 'forwardOf'>) => (forwardOf ? undefined : message.body?.mediaId);

const adapter = createEntityAdapter<OutboxEntry>({ sortComparer: (one, other) => one.place - other.place });

export const outboxSlice = createSlice({
	name: 'outbox',
	initialState: adapter.getInitialState(),
	reducers: {
		entriesSet: (state, { payload }: PayloadAction<OutboxEntry[]>) => adapter.setMany(state, payload),
		entryRemoved: (state, { payload }: PayloadAction<string>) => adapter.removeOne(state, payload)
	},
	selectors: {
		selectEntries: adapter.getSelectors().selectAll,
		selectEntry: (state, id: string): OutboxEntry | undefined => state.entities[id]
	}
});

export const { entriesSet, entryRemoved } = outboxSlice.actions;
export const { selectEntries, selectEntry } = outboxSlice.selectors;

const selectOutgoing = createSelector([selectEntries], (entries) => entries.filter(({ isCancelled }) => !isCancelled).map(({ message }) => message));

/** Oldest first. */
export const selectOutgoingByConversation = createSelector([selectOutgoing], (messages) => groupBy(messages, ({ conversationId }) => conversationId));

export const selectUnsentCount = createSelector([selectOutgoing], (messages) => messages.filter(({ status }) => status !== 'sent').length);

export const selectUnsentMediaIds = createSelector([selectOutgoing], (messages) => messages.flatMap(({ body }) => body?.mediaId ?? []));
