import { noop } from 'es-toolkit';
import { useEffect, useLayoutEffect, useState } from 'react';
import { selectIsForeground, selectIsOffline } from '../../account/device.slice';
import { useAppDispatch, useAppSelector } from '../../messenger/hooks';
import type { Message } from '../history/message';
import { markChatRead, selectNewestIncomingAt } from '../marks/marks';
import { loadMessage } from './paging';
import type { ConversationStatus } from './view-selectors';
import { selectConversationStatus, selectMessage } from './view-selectors';
import { conversationClosed, conversationOpened } from './views.slice';

/** Keeps a conversation loaded and live while the component is mounted. */
export function useOpenConversation(conversationId: string): ConversationStatus {
	const dispatch = useAppDispatch();
	// Before any effect can mark the conversation read, which would leave the unread divider no place.
	useLayoutEffect(() => {
		dispatch(conversationOpened(conversationId));
		return () => void dispatch(conversationClosed(conversationId));
	}, [dispatch, conversationId]);
	return useAppSelector((state) => selectConversationStatus(state, conversationId));
}

/** Marks messages read as they come before the reader's eyes. "Mark unread" holds until the next arrival or visit. */
export function useMarkRead(conversationId: string, isLooking: boolean): void {
	const dispatch = useAppDispatch();
	const seenAt = useAppSelector((state) => isLooking && selectIsForeground(state) && selectNewestIncomingAt(state, conversationId));
	useEffect(() => {
		if (seenAt) dispatch(markChatRead(conversationId));
	}, [dispatch, conversationId, seenAt]);
}

/** A quoted or pinned message of an open conversation: undefined while it loads, and null when it no longer exists. */
export function useMessage(conversationId: string, messageId: string | null | undefined): Message | null | undefined {
	const dispatch = useAppDispatch();
	const message = useAppSelector((state) => (messageId ? selectMessage(state, conversationId, messageId) : undefined));
	const wantedId = useAppSelector((state) => (message || selectIsOffline(state) ? undefined : messageId));
	const [goneId, setGoneId] = useState<string>();

	useEffect(() => {
		if (wantedId) dispatch(loadMessage(conversationId, wantedId)).then((exists) => exists || setGoneId(wantedId), noop);
	}, [dispatch, conversationId, wantedId]);

	return message ?? (messageId && messageId === goneId ? null : undefined);
}
