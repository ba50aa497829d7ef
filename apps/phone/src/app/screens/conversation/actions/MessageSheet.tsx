import type { Message } from '@bim/state';
import { selectPinnedMessageIds, useAppSelector, useMembers } from '@bim/state';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../../componentUI';
import { MenuGroup, MenuRow, Text, useOverlay } from '../../../componentUI';
import type { ConversationScope } from '../conversation-scope';
import { useSender } from '../people/useSender';
import { summariseMessage } from '../text/summary';
import { fullTimeLabel } from '../text/time-labels';
import { useToday } from '../text/useToday';
import { EmojiPicker } from './EmojiPicker';
import { hasReacted, isLive } from './message-actions';
import { SheetAction } from './SheetAction';
import { useStyles } from './styles';

const NAMED_REACTORS = 8;

function Reactors({ emoji, memberIds }: Message['reactions'][number]) {
	const { t } = useTranslation('chat');
	const members = useMembers(useMemo(() => memberIds.slice(0, NAMED_REACTORS), [memberIds]));
	const names = members.map(({ displayName, status }) => (status === 'removed' ? t('people.former') : displayName)).join(', ');
	const count = memberIds.length - NAMED_REACTORS;
	return <MenuRow leading={<Text variant="title">{emoji}</Text>} title={count > 0 ? t('actions.andMore', { names, count }) : names} />;
}

export function MessageSheet({ message, scope }: { message: Message; scope: Omit<ConversationScope, 'showMenu'> }) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const today = useToday();
	const { closeSheet } = useOverlay();
	const sender = useSender(message.senderId, message.body?.senderName);
	const isPinned = useAppSelector((state) => selectPinnedMessageIds(state, message.conversationId).includes(message.id));

	const canAnswer = isLive(message) && scope.canWrite;
	const isOwn = message.senderId === scope.myId && message.kind !== 'system';

	function react(emoji: string) {
		closeSheet();
		scope.toggleReaction(message, emoji);
	}
	const row = (icon: IconName, title: string, action: (message: Message) => unknown, destructive = false) => (
		<SheetAction icon={icon} title={title} destructive={destructive} onPress={() => action(message)} />
	);

	return (
		<>
			<View style={styles.subject}>
				<Text variant="caption" tone="muted" numberOfLines={2}>
					{sender.name} · {fullTimeLabel(message.createdAt, today)}
				</Text>
				<Text numberOfLines={1}>{summariseMessage(message)}</Text>
			</View>
			{canAnswer && <EmojiPicker isChosen={(emoji) => hasReacted(message, emoji, scope.myId)} onPick={react} />}
			<MenuGroup>
				{message.status === 'failed' && row('refresh', t('actions.retry'), scope.retry)}
				{canAnswer && row('reply', t('actions.reply'), scope.reply)}
				{canAnswer && isOwn && message.kind === 'text' && !message.body?.forwarded && row('pencil', t('actions.edit'), scope.edit)}
				{!!message.body?.text && row('content-copy', t('actions.copy'), scope.copy)}
				{isLive(message) && message.kind !== 'system' && row('share', t('actions.forward'), scope.forward)}
				{canAnswer &&
					row(isPinned ? 'pin-off' : 'pin', t(isPinned ? 'actions.unpin' : 'actions.pin'), () => scope.setPinned(message, !isPinned))}
			</MenuGroup>
			{isOwn && (scope.canWrite || message.status !== 'sent') && (
				<MenuGroup>
					{message.status === 'sent'
						? row('delete', t('actions.delete'), scope.remove, true)
						: row('close-circle', t('actions.cancel'), scope.cancel, true)}
				</MenuGroup>
			)}
			{message.reactions.length > 0 && (
				<MenuGroup title={t('actions.reactions')}>
					{message.reactions.map((reaction) => (
						<Reactors key={reaction.emoji} {...reaction} />
					))}
				</MenuGroup>
			)}
		</>
	);
}
