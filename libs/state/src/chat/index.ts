export type { Conversation, Member } from '@bim/client';
export { draftChanged, selectDraft } from './drafts/drafts.slice';
export type { Draft } from './drafts/drafts.slice';
export * from './history/change-message';
export type { Message, MessageStatus, Reaction } from './history/message';
export type { ChatPreview } from './list/chat';
export {
	selectChatIds,
	selectChatPreview,
	selectLastActivityAt,
	selectPartnerId,
	selectPinnedMessageIds,
	selectReadOnlyReason
} from './list/chat-selectors';
export { selectAreChatsLoading, selectConversation, selectHasMoreChats } from './list/chats.slice';
export { loadMoreChats } from './list/load-chats';
export * from './list/open-direct-chat';
export * from './list/use-chat-search';
export * from './marks/marks';
export { loadMembers } from './members/load-members';
export { selectMember } from './members/members.slice';
export * from './members/use-directory';
export * from './members/use-members';
export * from './members/use-mention-candidates';
export { selectUnsentCount } from './outbox/outbox.slice';
export * from './outbox/send';
export { noteUse } from './presence/lease';
export { presenceShown, selectPresence } from './presence/presence.slice';
export type { Presence } from './presence/presence.slice';
export { noteTyping } from './presence/signals';
export * from './presence/use-presence';
export * from './search/search-messages';
export * from './search/use-message-search';
export * from './view/paging';
export * from './view/use-conversation';
export * from './view/view-selectors';
export { conversationClosed, conversationOpened, selectPartnerReadAt, selectTypingIds, selectViewIds } from './view/views.slice';
