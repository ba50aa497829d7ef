import { useMessage } from '@bim/state';
import { i18n } from '@bim/text';
import { Text, View } from 'react-native';
import { Avatar, Touchable } from '../../../componentUI';
import { useConversationScope } from '../conversation-scope';
import { useSender } from '../people/useSender';
import { summariseMessage } from '../text/summary';
import { useStyles } from './styles';

/** A quote holds only an id, so it follows the original through edits and deletion. */
export function ReplyLine({ messageId }: { messageId: string }) {
	const styles = useStyles();
	const { conversationId, jumpTo } = useConversationScope();
	const original = useMessage(conversationId, messageId);
	const { name, avatarUrl, kind } = useSender(original?.senderId, original?.body?.senderName);
	const text = summariseMessage(original);
	const summary = original ? i18n.t('chat:list.from', { name, text }) : text;
	return (
		<Touchable aria-label={i18n.t('chat:message.quote', { summary })} onPress={() => jumpTo(messageId)} style={styles.replyLine}>
			<View style={styles.connector} />
			{original && <Avatar name={name} avatarUrl={avatarUrl} kind={kind} size={18} />}
			{original && (
				<Text numberOfLines={1} style={styles.quotedName}>
					{name}
				</Text>
			)}
			<Text numberOfLines={1} style={styles.quotedText}>
				{text}
			</Text>
		</Touchable>
	);
}
