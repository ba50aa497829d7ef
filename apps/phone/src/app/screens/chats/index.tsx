import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Header, IconButton, Screen } from '../../componentUI';
import type { TabRoutes } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/routes';
import { useShowConversation } from '../../navigation/useShowConversation';
import { useIsWide } from '../../theme/useIsWide';
import { ConversationBody } from '../conversation/ConversationBody';
import { ConversationHeader } from '../conversation/ConversationHeader';
import { ChatsHome } from './ChatsHome';
import { useStyles } from './styles';

export function ChatsScreen({ route: { params } }: BottomTabScreenProps<TabRoutes, 'Chats'>) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const navigation = useAppNavigation();
	const isWide = useIsWide();
	const showConversation = useShowConversation();
	const place = useMemo(
		() => (params?.conversationId ? { conversationId: params.conversationId, messageId: params.messageId } : undefined),
		[params]
	);

	// When the window shrinks, the conversation that stood beside the list gets a screen of its own.
	useFocusEffect(useCallback(() => void (!isWide && place && showConversation(place.conversationId)), [isWide, place, showConversation]));

	const header = (
		<Header
			tab
			title={t('list.title')}
			actions={
				<IconButton
					icon="text-search"
					label={t('search.title')}
					onPress={() => navigation.navigate('MessageSearch', {})}
					style={styles.headerAction}
				/>
			}
		/>
	);

	if (!isWide) {
		return (
			<Screen header={header}>
				<ChatsHome />
			</Screen>
		);
	}

	return (
		<Screen fullWidth header={null}>
			<View style={styles.panes}>
				<View style={styles.listPane}>
					{header}
					<ChatsHome openId={place?.conversationId} />
				</View>
				<View key={place?.conversationId} style={styles.fill}>
					{place ? (
						<>
							<ConversationHeader conversationId={place.conversationId} onBack={null} />
							<ConversationBody place={place} />
						</>
					) : (
						<EmptyState icon="forum-outline" title={t('list.pickTitle')} description={t('list.pickDescription')} />
					)}
				</View>
			</View>
		</Screen>
	);
}
