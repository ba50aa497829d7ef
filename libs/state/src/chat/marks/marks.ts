import { takeWhile } from 'es-toolkit';
import type { AppState, AppThunk } from '../../messenger/types';
import type { Chat } from '../list/chat';
import { marksOf } from '../list/chat';
import { chatIdsWhere, isPinned } from '../list/chat-selectors';
import { marksChanged, selectChat } from '../list/chats.slice';

/** Other people's messages that were sent after the read mark. */
function unreadCountOf(chat: Chat | undefined): number {
	const marks = marksOf(chat);
	return chat && marks ? takeWhile(chat.tally.incomingTimes, (createdAt) => createdAt > marks.lastReadAt).length : 0;
}

const selectUnreadChatIds = chatIdsWhere((chat) => unreadCountOf(chat) > 0 && !marksOf(chat)?.muted);

export const selectUnreadCount = (state: AppState, id: string) => unreadCountOf(selectChat(state, id));
export const selectUnreadChatCount = (state: AppState) => selectUnreadChatIds(state).length;
export const selectIsMuted = (state: AppState, id: string) => marksOf(selectChat(state, id))?.muted ?? false;
export const selectIsChatPinned = (state: AppState, id: string) => isPinned(selectChat(state, id));

/** Undefined until the read mark that it would be compared with is known. */
export function selectNewestIncomingAt(state: AppState, id: string): number | undefined {
	const chat = selectChat(state, id);
	return chat?.participant ? chat.tally.incomingTimes[0] : undefined;
}

export const selectCanMarkUnread = (state: AppState, id: string) =>
	selectNewestIncomingAt(state, id) !== undefined && selectUnreadCount(state, id) === 0;

export const setChatMuted = (id: string, muted: boolean) => marksChanged({ id, changes: { muted } });
export const setChatPinned = (id: string, pinned: boolean) => marksChanged({ id, changes: { pinned } });

/** The mark takes a message's own time, never the device's, so that every device counts the same. */
export function markChatRead(id: string): AppThunk {
	return (dispatch, getState) => {
		const upTo = selectNewestIncomingAt(getState(), id);
		if (upTo && selectUnreadCount(getState(), id) > 0) dispatch(marksChanged({ id, changes: { read: { upTo, movesBack: false } } }));
	};
}

export function markChatUnread(id: string): AppThunk {
	return (dispatch, getState) => {
		const newestAt = selectNewestIncomingAt(getState(), id);
		if (newestAt && selectCanMarkUnread(getState(), id))
			dispatch(marksChanged({ id, changes: { read: { upTo: newestAt - 1, movesBack: true } } }));
	};
}
