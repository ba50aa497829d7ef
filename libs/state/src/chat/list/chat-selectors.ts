import { partnerIdOf, readOnlyReasonOf } from '@bim/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { orderBy, partition } from 'es-toolkit';
import { selectMyId } from '../../core/reducers';
import type { AppState } from '../../messenger/types';
import { createListSelector, NO_IDS } from '../background/selectors';
import type { Message } from '../history/message';
import { selectMember } from '../members/members.slice';
import { selectOutgoingByConversation } from '../outbox/outbox.slice';
import type { Chat, ChatPreview } from './chat';
import { marksOf } from './chat';
import { selectChat, selectChatsById, selectConversation, selectWindow } from './chats.slice';

/** The member's own message that is ahead of what the server has listed. */
function leadingOutgoing({ conversation, preview }: Chat, outgoing: Message[] | undefined): Message | undefined {
	const last = outgoing?.at(-1);
	if (!last || last.id === preview?.messageId) return undefined;
	return last.status === 'sending' || last.createdAt >= conversation.lastMessageAt ? last : undefined;
}

const lastActivityOf = (chat: Chat, outgoing: Message[] | undefined) =>
	Math.max(chat.conversation.lastMessageAt, leadingOutgoing(chat, outgoing)?.createdAt ?? 0);

export const selectChatsByActivity = createListSelector([selectChatsById, selectOutgoingByConversation], (chats, outgoing) =>
	orderBy(Object.values(chats), [(chat) => lastActivityOf(chat, outgoing[chat.id]), 'id'], ['desc'])
);

/** A selector of the ids of the chats that pass a test, most recently active first. */
export const chatIdsWhere = (test: (chat: Chat, rank: number) => boolean) =>
	createListSelector([selectChatsByActivity], (chats) => chats.filter(test).map(({ id }) => id));

export const isPinned = (chat: Chat | undefined) => marksOf(chat)?.pinned ?? false;

/** The rows of the list: pinned chats first, then the rest of the window. */
export const selectChatIds = createListSelector([selectChatsByActivity, selectWindow], (chats, { size }) => {
	const listed = chats.filter((chat, rank) => rank < size || isPinned(chat));
	return partition(listed, isPinned).flatMap((group) => group.map(({ id }) => id));
});

export function selectLastActivityAt(state: AppState, id: string): number {
	const chat = selectChat(state, id);
	return chat ? lastActivityOf(chat, selectOutgoingByConversation(state)[id]) : 0;
}

export const previewOf = weakMapMemoize(({ id, senderId, kind, body, status }: Message): ChatPreview => {
	return { messageId: id, senderId, kind, text: body?.text, isDeleted: false, isUnverified: false, status };
});

export function selectChatPreview(state: AppState, id: string): ChatPreview | null {
	const chat = selectChat(state, id);
	const outgoing = chat && leadingOutgoing(chat, selectOutgoingByConversation(state)[id]);
	return outgoing ? previewOf(outgoing) : (chat?.preview ?? null);
}

export function selectPartnerId(state: AppState, id: string): string | undefined {
	const conversation = selectConversation(state, id);
	return conversation && partnerIdOf(conversation, selectMyId(state));
}

export function selectReadOnlyReason(state: AppState, id: string) {
	const conversation = selectConversation(state, id);
	return conversation ? readOnlyReasonOf(conversation, selectMember(state, selectPartnerId(state, id))?.status) : null;
}

export const selectPinnedMessageIds = (state: AppState, id: string) => selectConversation(state, id)?.pinnedMessageIds ?? NO_IDS;
