import { selectMessage, useAppSelector } from '@bim/state';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '../../../componentUI';
import { useConversationScope } from '../conversation-scope';
import { summariseMessage } from '../text/summary';
import { clockLabel } from '../text/time-labels';
import { useStyles } from './styles';

/** A change to a room, such as who joined. It holds people's names, so it is never read as markup. */
export const NoticeRow = memo(function NoticeRow({ messageId }: { messageId: string }) {
	const styles = useStyles();
	const { conversationId } = useConversationScope();
	const message = useAppSelector((state) => selectMessage(state, conversationId, messageId));
	if (!message) return null;
	return (
		<View testID="message" role="article" accessible style={styles.notice}>
			<View style={styles.noticeIcon}>
				<Icon name="information-outline" size={18} tone="timestamp" />
			</View>
			<Text style={styles.noticeText}>
				{message.body?.text ?? summariseMessage(message)}
				<Text style={styles.time}>{`  ${clockLabel(message.createdAt)}`}</Text>
			</Text>
		</View>
	);
});
