import { isIntegrationSender } from '@bim/domain';
import { useMember } from '@bim/state';
import { i18n } from '@bim/text';

export interface Sender {
	name: string;
	avatarUrl: string | null;
	kind: 'person' | 'bot';
	hasCard: boolean;
	isLoading?: boolean;
}

/** Who a message is shown as coming from. `postedAs` counts only for an integration. */
export function useSender(senderId: string | undefined, postedAs?: string): Sender {
	const isIntegration = senderId !== undefined && isIntegrationSender(senderId);
	const member = useMember(isIntegration ? null : (senderId ?? null));
	if (isIntegration) return { name: postedAs ?? i18n.t('chat:people.integration'), avatarUrl: null, kind: 'bot', hasCard: false };
	if (!member || member.status === 'removed') {
		return {
			name: i18n.t(member ? 'chat:people.former' : 'chat:people.unknown'),
			avatarUrl: null,
			kind: 'person',
			hasCard: false,
			isLoading: !member
		};
	}
	const isBot = member.role === 'bot';
	return { name: member.displayName, avatarUrl: member.avatarUrl, kind: isBot ? 'bot' : 'person', hasCard: !isBot };
}
