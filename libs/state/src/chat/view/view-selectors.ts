import { createSelector } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit';
import { selectIsOffline } from '../../account/device.slice';
import { selectMyId } from '../../core/reducers';
import type { AppState } from '../../messenger/types';
import { createListSelector, haveSameItems } from '../background/selectors';
import { selectHistories, selectHistory } from '../history/histories.slice';
import { messageIn, shownCountOf } from '../history/history';
import type { Message } from '../history/message';
import { selectChat, selectChatsById } from '../list/chats.slice';
import { selectEntry, selectOutgoingByConversation } from '../outbox/outbox.slice';
import { selectView, selectViewIds } from './views.slice';

export type ConversationStatus = 'loading' | 'ready' | 'unreachable' | 'gone';

/** The conversations on screen whose chat has loaded. */
export const selectOpenChatIds = createListSelector([selectViewIds, selectChatsById], (ids, chats) => ids.filter((id) => id in chats));

export function selectConversationStatus(state: AppState, id: string): ConversationStatus {
	const view = selectView(state, id);
	const history = selectHistories(state)[id];
	if (!selectChat(state, id) && view?.isGone) return 'gone';
	if (history && history.syncedAt !== null) return 'ready';
	return view?.hasFailed || (history && selectIsOffline(state)) ? 'unreachable' : 'loading';
}

const selectOutgoing = (state: AppState, conversationId: string) => selectOutgoingByConversation(state)[conversationId];

/** The rows of a conversation, newest first. A change within a row leaves the list as it was. */
export const selectMessageIds = createSelector(
	[selectHistory, selectOutgoing],
	(history, outgoing) => {
		if (history.excerpt) return history.excerpt.ids;
		const waitingIds = (outgoing ?? []).map(({ id }) => id).filter((id) => !messageIn(history, id));
		return waitingIds.reverse().concat(history.latest.ids.slice(0, shownCountOf(history)));
	},
	{ memoizeOptions: { resultEqualityCheck: haveSameItems } }
);

export function selectMessage(state: AppState, conversationId: string, messageId: string): Message | undefined {
	const held = messageIn(selectHistory(state, conversationId), messageId);
	const foreseen = selectView(state, conversationId)?.foreseen;
	if (foreseen?.id === messageId && foreseen.updatedAt === held?.updatedAt) return foreseen;
	return held ?? selectEntry(state, messageId)?.message;
}

/** Many rows at once, without the reactions that `selectMessage` foresees. */
export function selectMessages(state: AppState, conversationId: string, messageIds: string[]): Message[] {
	const history = selectHistory(state, conversationId);
	return compact(messageIds.map((id) => messageIn(history, id) ?? selectEntry(state, id)?.message));
}

export function selectHasOlderMessages(state: AppState, conversationId: string): boolean {
	const { excerpt, latest, hiddenCount, syncedAt } = selectHistory(state, conversationId);
	return excerpt ? !excerpt.reachesStart : syncedAt !== null && (hiddenCount > 0 || !latest.reachesStart);
}

export const selectHasNewerMessages = (state: AppState, conversationId: string) => selectHistory(state, conversationId).excerpt !== null;

const selectUnreadSpan = (state: AppState, conversationId: string) => selectView(state, conversationId)?.unreadSpan;

export const selectFirstUnreadId = createSelector([selectHistory, selectUnreadSpan, selectMyId], (history, span, myId) => {
	let firstUnreadId: string | undefined;
	for (const id of history.latest.ids) {
		const message = messageIn(history, id);
		if (!span || !message || message.createdAt <= span.after) break;
		if (message.senderId !== myId && message.createdAt <= span.upTo) firstUnreadId = id;
	}
	return firstUnreadId;
});
