import {
	markChatRead,
	markChatUnread,
	selectCanMarkUnread,
	selectIsChatPinned,
	selectIsMuted,
	selectUnreadCount,
	setChatMuted,
	setChatPinned,
	useAppStore
} from '@bim/state';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, MenuGroup, Text } from '../../../componentUI';
import { useAppNavigation } from '../../../navigation/routes';
import { useChatIdentity } from '../people/useChatIdentity';
import { SheetAction } from './SheetAction';
import { useStyles } from './styles';

interface Props {
	conversationId: string;
	/** Lets an open conversation close itself, since looking at it is what marks it read. */
	onMarkUnread?: () => void;
}

export function ChatSheet({ conversationId, onMarkUnread }: Props) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const navigation = useAppNavigation();
	const { dispatch, getState } = useAppStore();
	const { name, avatar } = useChatIdentity(conversationId);
	// As it was on opening, so that the rows do not change under the finger.
	const [state] = useState(getState);
	const isPinned = selectIsChatPinned(state, conversationId);
	const isMuted = selectIsMuted(state, conversationId);
	const hasUnread = selectUnreadCount(state, conversationId) > 0;

	function markUnread() {
		onMarkUnread?.();
		void dispatch(markChatUnread(conversationId));
	}

	return (
		<>
			<View style={styles.chat}>
				<Avatar {...avatar} online={false} size={32} />
				<Text variant="header" numberOfLines={2} style={styles.chatName}>
					{name}
				</Text>
			</View>
			<MenuGroup>
				{hasUnread && <SheetAction icon="message-check" title={t('list.markRead')} onPress={() => dispatch(markChatRead(conversationId))} />}
				{!hasUnread && selectCanMarkUnread(state, conversationId) && (
					<SheetAction icon="message-badge" title={t('list.markUnread')} onPress={markUnread} />
				)}
				<SheetAction
					icon={isPinned ? 'pin-off' : 'pin'}
					title={t(isPinned ? 'list.unpin' : 'list.pin')}
					onPress={() => dispatch(setChatPinned(conversationId, !isPinned))}
				/>
				<SheetAction
					icon={isMuted ? 'bell' : 'bell-off'}
					title={t(isMuted ? 'list.unmute' : 'list.mute')}
					onPress={() => dispatch(setChatMuted(conversationId, !isMuted))}
				/>
			</MenuGroup>
			<MenuGroup>
				<SheetAction
					icon="message-bookmark"
					title={t('pins.title')}
					onPress={() => navigation.navigate('PinnedMessages', { conversationId })}
				/>
			</MenuGroup>
		</>
	);
}
