import { selectConversation, selectOrganisation, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Text } from '../../../componentUI';
import { useConversationScope } from '../conversation-scope';
import { useChatIdentity } from '../people/useChatIdentity';
import { useStyles } from './styles';

export function ConversationStart() {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const { conversationId } = useConversationScope();
	const { name, avatar } = useChatIdentity(conversationId);
	const description = useAppSelector((state) => selectConversation(state, conversationId)?.description);
	const retentionDays = useAppSelector((state) => selectOrganisation(state)?.retentionDays);
	return (
		<View style={styles.start}>
			<Avatar {...avatar} online={false} size={72} />
			<Text variant="hero" style={styles.startName}>
				{name}
			</Text>
			{!!description && <Text>{description}</Text>}
			<Text tone="muted">{avatar.kind === 'group' ? t('conversation.startRoom') : t('conversation.startDirect', { name })}</Text>
			{!!retentionDays && <Text tone="muted">{t('conversation.retention', { count: retentionDays })}</Text>}
		</View>
	);
}
