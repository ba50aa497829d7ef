import type { Message } from '@bim/state';
import { createContext, use } from 'react';
import type { useMessageActions } from './actions/message-actions';

/** What every row of a conversation shares. It must keep its identity while messages come and go, or each row would render again. */
export interface ConversationScope extends ReturnType<typeof useMessageActions> {
	conversationId: string;
	myId: string;
	canWrite: boolean;
	reply: (message: Message) => void;
	edit: (message: Message) => void;
	forward: (message: Message) => void;
	showMenu: (message: Message) => void;
	showCard: (memberId: string) => void;
	jumpTo: (messageId: string) => void;
}

export const ConversationScopeContext = createContext<ConversationScope | null>(null);

export function useConversationScope(): ConversationScope {
	const scope = use(ConversationScopeContext);
	if (!scope) throw new Error('A message row needs a conversation around it.');
	return scope;
}
