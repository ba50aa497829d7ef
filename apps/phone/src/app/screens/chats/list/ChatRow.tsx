import { selectIsChatPinned, selectIsMuted, selectIsOffline, selectLastActivityAt, selectUnreadCount, useAppSelector } from '@bim/state';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, badgeText, Icon, SkeletonRows, Text, Touchable } from '../../../componentUI';
import { useChatIdentity } from '../../conversation/people/useChatIdentity';
import { menuTriggers } from '../../conversation/row/menu-triggers';
import { listTimeLabel } from '../../conversation/text/time-labels';
import { useStyles } from './styles';
import { usePreviewLine } from './usePreviewLine';

export interface ChatRowActions {
	onPick: (conversationId: string, name: string) => void;
	onOptions?: (conversationId: string) => void;
}

interface Props extends ChatRowActions {
	conversationId: string;
	isOpen: boolean;
	today: number;
}

export const ChatRow = memo(function ChatRow({ conversationId, isOpen, today, onPick, onOptions }: Props) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const { name, avatar, isLoading } = useChatIdentity(conversationId);
	const { flag, text } = usePreviewLine(conversationId, avatar.kind === 'group', isOpen);
	const activeAt = useAppSelector((state) => selectLastActivityAt(state, conversationId));
	const unread = useAppSelector((state) => selectUnreadCount(state, conversationId));
	const isMuted = useAppSelector((state) => selectIsMuted(state, conversationId));
	const isPinned = useAppSelector((state) => selectIsChatPinned(state, conversationId));
	const isOffline = useAppSelector(selectIsOffline);
	if (isLoading && !isOffline) return <SkeletonRows count={1} />;

	const time = listTimeLabel(activeAt, today);
	const prefix = flag ? t(`list.flags.${flag}`) : '';
	const standsOut = unread > 0 && !isMuted;
	const marks = [unread > 0 && t('list.unread', { badge: badgeText(unread) }), isPinned && t('list.pinned'), isMuted && t('list.muted')];

	return (
		<Touchable
			testID="chat"
			feedback="fill"
			aria-label={compact([name, ...marks, prefix + text, time, avatar.online && t('presence.online')]).join(', ')}
			onPress={() => onPick(conversationId, name)}
			{...(onOptions && menuTriggers(t('conversation.options'), () => onOptions(conversationId)))}
			style={[styles.row, isOpen && styles.open]}
		>
			<Avatar {...avatar} size={44} />
			<View style={styles.lines}>
				<View style={styles.line}>
					<Text weight={standsOut ? '700' : '500'} tone={standsOut ? 'strong' : 'text'} numberOfLines={1} style={styles.name}>
						{name}
					</Text>
					<Text variant="caption" tone={standsOut ? 'strong' : 'muted'}>
						{time}
					</Text>
				</View>
				<View style={styles.line}>
					<Text tone={standsOut ? 'strong' : 'muted'} numberOfLines={1} style={styles.preview}>
						{flag && (
							<Text tone={flag === 'sending' ? 'muted' : 'dangerText'} weight="600" style={styles.flag}>
								{prefix}
							</Text>
						)}
						{text}
					</Text>
					{isMuted && <Icon name="bell-off" size={15} tone="timestamp" />}
					{isPinned && <Icon name="pin" size={15} tone="timestamp" />}
					<Badge count={unread} muted={isMuted} />
				</View>
			</View>
		</Touchable>
	);
});
