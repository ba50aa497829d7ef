import { selectConversation, useAppSelector } from '@bim/state';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HeaderProps } from '../../componentUI';
import { Avatar, Header, IconButton, Text, Touchable, useOverlay } from '../../componentUI';
import { useAppNavigation } from '../../navigation/routes';
import { useShowChats } from '../../navigation/useShowConversation';
import { ChatSheet } from './actions/ChatSheet';
import { standingOf } from './people/standing';
import { useChatIdentity } from './people/useChatIdentity';
import { useStyles } from './styles';
import { useToday } from './text/useToday';

export function ConversationHeader({ conversationId, onBack }: { conversationId: string } & Pick<HeaderProps, 'onBack'>) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const navigation = useAppNavigation();
	const showChats = useShowChats();
	const today = useToday();
	const subtitleId = useId();
	const { openSheet } = useOverlay();
	const { name, avatar, partner, presence } = useChatIdentity(conversationId);
	const memberCount = useAppSelector((state) => selectConversation(state, conversationId)?.memberIds.length);
	if (memberCount === undefined) return <Header title={name} onBack={onBack} />;

	const isRoom = avatar.kind === 'group';
	const subtitle = isRoom ? t('conversation.members', { count: memberCount }) : partner && standingOf(partner, presence, today);

	function showDetails() {
		if (isRoom) navigation.navigate('RoomDetails', { conversationId });
		else if (partner) navigation.navigate('Colleague', { memberId: partner.id });
	}

	const actions = (
		<>
			<IconButton icon="magnify" label={t('conversation.search')} onPress={() => navigation.navigate('MessageSearch', { conversationId })} />
			<IconButton
				icon="dots-vertical"
				label={t('conversation.options')}
				onPress={() => openSheet(<ChatSheet conversationId={conversationId} onMarkUnread={showChats} />)}
			/>
		</>
	);

	return (
		<Header onBack={onBack} actions={actions}>
			<Touchable
				aria-label={t(isRoom ? 'conversation.openDetails' : 'people.openCard', { name })}
				accessibilityHint={subtitle}
				aria-describedby={subtitleId}
				onPress={showDetails}
				style={styles.identity}
			>
				<Avatar {...avatar} size={34} />
				<View style={styles.titles}>
					<Text variant="header" numberOfLines={1} style={styles.title}>
						{name}
					</Text>
					{!!subtitle && (
						<Text id={subtitleId} aria-hidden variant="caption" tone={presence?.isOnline ? 'successText' : 'muted'} numberOfLines={1}>
							{subtitle}
						</Text>
					)}
				</View>
			</Touchable>
		</Header>
	);
}
