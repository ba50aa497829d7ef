import type { Message } from '@bim/state';
import { selectMessage, selectPinnedMessageIds, useAppSelector } from '@bim/state';
import { i18n } from '@bim/text';
import { memo } from 'react';
import { Text, View } from 'react-native';
import type { IconName } from '../../../componentUI';
import { Icon } from '../../../componentUI';
import { useConversationScope } from '../conversation-scope';
import { Byline, GutterTime } from './Byline';
import { MessageContent } from './MessageContent';
import { Reactions } from './Reactions';
import { ReplyLine } from './ReplyLine';
import { RowFrame } from './RowFrame';
import { StatusMark } from './StatusMark';
import { useStyles } from './styles';

interface Props {
	messageId: string;
	/** The first of a sender's run carries the avatar and the name. */
	leadsGroup: boolean;
	isSpotlit?: boolean;
}

function Flag({ icon, label }: { icon: IconName; label: string }) {
	const styles = useStyles();
	return (
		<View style={styles.flag}>
			<Icon name={icon} size={13} tone="timestamp" />
			<Text style={styles.time}>{label}</Text>
		</View>
	);
}

function failureNote({ failure }: Message): string {
	const reason = failure && failure.reason !== 'unanswered' ? failure.message : i18n.t('chat:message.unanswered');
	return `${reason} ${i18n.t('chat:message.tapToRetry')}`;
}

export const MessageRow = memo(function MessageRow({ messageId, leadsGroup, isSpotlit }: Props) {
	const styles = useStyles();
	const { conversationId, myId } = useConversationScope();
	const message = useAppSelector((state) => selectMessage(state, conversationId, messageId));
	const isPinned = useAppSelector((state) => selectPinnedMessageIds(state, conversationId).includes(messageId));
	if (!message) return null;

	const { body, reactions } = message;
	const mentionsMe = body?.mentions?.some(({ memberId }) => memberId === myId);
	const status = message.senderId === myId && message.deletedAt === null && <StatusMark message={message} inByline={leadsGroup} />;
	return (
		<RowFrame message={message} style={[leadsGroup && styles.leading, mentionsMe && styles.mentioned, isSpotlit && styles.spotlit]}>
			{!!body?.replyToId && <ReplyLine messageId={body.replyToId} />}
			{leadsGroup ? <Byline message={message}>{status}</Byline> : <GutterTime message={message} />}
			{body?.forwarded && <Flag icon="share" label={i18n.t('chat:message.forwarded')} />}
			<MessageContent message={message} />
			{!leadsGroup && status}
			{message.status === 'failed' && <Text style={styles.failure}>{failureNote(message)}</Text>}
			{isPinned && <Flag icon="pin" label={i18n.t('chat:message.pinned')} />}
			{reactions.length > 0 && <Reactions message={message} />}
		</RowFrame>
	);
});
