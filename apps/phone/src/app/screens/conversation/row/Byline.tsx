import type { Message } from '@bim/state';
import { i18n } from '@bim/text';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { Avatar, Touchable } from '../../../componentUI';
import { useConversationScope } from '../conversation-scope';
import { useSender } from '../people/useSender';
import { clockLabel, shortClockLabel } from '../text/time-labels';
import { AVATAR_SIZE, useStyles } from './styles';

// Memoised apart from the time, so that a recycled row with the same sender skips the avatar.
const SenderFace = memo(function SenderFace({ senderId, postedAs }: { senderId: string; postedAs?: string }) {
	const styles = useStyles();
	const { showCard } = useConversationScope();
	const { name, avatarUrl, kind, hasCard } = useSender(senderId, postedAs);
	const avatar = <Avatar name={name} avatarUrl={avatarUrl} kind={kind} size={AVATAR_SIZE} />;
	return (
		<>
			{hasCard ? (
				<Touchable aria-label={i18n.t('chat:people.openCard', { name })} onPress={() => showCard(senderId)} style={styles.avatar}>
					{avatar}
				</Touchable>
			) : (
				<View style={styles.avatar}>{avatar}</View>
			)}
			<Text numberOfLines={1} style={styles.sender}>
				{name}
			</Text>
			{kind === 'bot' && <Text style={styles.botTag}>{i18n.t('chat:people.bot')}</Text>}
		</>
	);
});

export function Byline({ message, children }: { message: Message; children: ReactNode }) {
	const styles = useStyles();
	return (
		<View style={styles.byline}>
			<SenderFace senderId={message.senderId} postedAs={message.body?.senderName} />
			<Text style={styles.bylineTime}>{clockLabel(message.createdAt)}</Text>
			{children}
		</View>
	);
}

/** A grouped row shows its time where the avatar would be, and still tells a screen reader who wrote it. */
export function GutterTime({ message }: { message: Message }) {
	const styles = useStyles();
	const { name } = useSender(message.senderId, message.body?.senderName);
	const time = shortClockLabel(message.createdAt);
	return (
		<Text role="note" aria-label={`${name}, ${time}`} maxFontSizeMultiplier={1.5} style={styles.gutterTime}>
			{time}
		</Text>
	);
}
