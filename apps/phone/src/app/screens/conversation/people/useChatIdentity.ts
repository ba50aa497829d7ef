import { selectConversation, selectPartnerId, useAppSelector, useMember, usePresence } from '@bim/state';
import { i18n } from '@bim/text';

/** What a conversation is called and pictured by: a room's own name, or the other person of a direct chat. */
export function useChatIdentity(conversationId: string) {
	const roomName = useAppSelector((state) => selectConversation(state, conversationId)?.name);
	const partnerId = useAppSelector((state) => selectPartnerId(state, conversationId));
	const partner = useMember(partnerId ?? null);
	const presence = usePresence(partner?.status === 'active' && partner.role !== 'bot' ? partner.id : null);

	const name = roomName ?? partner?.displayName ?? i18n.t('chat:conversation.title');
	const kind = roomName ? 'group' : partner?.role === 'bot' ? 'bot' : 'person';
	const isLoading = !!partnerId && !partner;
	return { name, isLoading, partner, presence, avatar: { name, kind, avatarUrl: partner?.avatarUrl, online: presence?.isOnline } as const };
}
