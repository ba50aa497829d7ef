import {
	selectConversation,
	selectFirstUnreadId,
	selectHasOlderMessages,
	selectMessage,
	selectMessageIds,
	useAppSelector,
	useAppStore
} from '@bim/state';
import { compact } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { createTimeline } from './timeline';

export function useTimeline(conversationId: string) {
	const store = useAppStore();
	const [layOut] = useState(createTimeline);
	const newestFirst = useAppSelector((state) => selectMessageIds(state, conversationId));
	const hasOlder = useAppSelector((state) => selectHasOlderMessages(state, conversationId));
	const firstUnreadId = useAppSelector((state) => selectFirstUnreadId(state, conversationId));
	const isRoom = useAppSelector((state) => selectConversation(state, conversationId)?.type === 'room');

	// The messages are read without subscribing to them: a change inside one concerns only its own row.
	return useMemo(() => {
		const state = store.getState();
		const messages = compact(newestFirst.map((id) => selectMessage(state, conversationId, id))).reverse();
		return layOut({ messages, hasOlder, isRoom, firstUnreadId });
	}, [store, layOut, conversationId, newestFirst, hasOlder, isRoom, firstUnreadId]);
}
