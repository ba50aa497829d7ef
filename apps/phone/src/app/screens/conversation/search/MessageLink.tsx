import type { Message } from '@bim/state';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Text, Touchable } from '../../../componentUI';
import { useShowConversation } from '../../../navigation/useShowConversation';
import { useChatIdentity } from '../people/useChatIdentity';
import { useSender } from '../people/useSender';
import { listTimeLabel } from '../text/time-labels';
import { useToday } from '../text/useToday';
import { useStyles } from './styles';

interface Props {
	message: Message;
	namesConversation?: boolean;
	children: ReactNode;
}

/** A message shown away from its conversation, which leads back to its place there. */
export function MessageLink({ message, namesConversation, children }: Props) {
	const styles = useStyles();
	const today = useToday();
	const showConversation = useShowConversation();
	const { name, avatarUrl, kind } = useSender(message.senderId, message.body?.senderName);
	const chat = useChatIdentity(message.conversationId);
	return (
		<Touchable feedback="fill" onPress={() => showConversation(message.conversationId, message.id)} style={styles.link}>
			<Avatar name={name} avatarUrl={avatarUrl} kind={kind} />
			<View style={styles.grow}>
				<View style={styles.linkHeading}>
					<Text variant="label" numberOfLines={1} style={styles.linkNames}>
						{name}
						{namesConversation && chat.partner?.id !== message.senderId && <Text tone="muted" weight="400">{` › ${chat.name}`}</Text>}
					</Text>
					<Text variant="caption" tone="timestamp">
						{listTimeLabel(message.createdAt, today)}
					</Text>
				</View>
				<Text numberOfLines={3}>{children}</Text>
			</View>
		</Touchable>
	);
}
