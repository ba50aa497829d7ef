import {
	selectConversation,
	selectFirstUnreadId,
	selectHasOlderMessages,
	selectMessageIds,
	selectMessages,
	useAppSelector,
	useAppStore
} from '@bim/state';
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
		const messages = selectMessages(store.getState(), conversationId, newestFirst).reverse();
		return layOut({ messages, hasOlder, isRoom, firstUnreadId });
	}, [store, layOut, conversationId, newestFirst, hasOlder, isRoom, firstUnreadId]);
}
