import { selectPinnedMessageIds, useAppSelector, useMessage } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../../componentUI';
import { useAppNavigation } from '../../../navigation/routes';
import { useConversationScope } from '../conversation-scope';
import { summariseMessage } from '../text/summary';
import { useStyles } from './styles';

/** The latest pin, under the header. */
export function PinnedBar({ conversationId }: { conversationId: string }) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const navigation = useAppNavigation();
	const { jumpTo } = useConversationScope();
	const pinnedIds = useAppSelector((state) => selectPinnedMessageIds(state, conversationId));
	const latestId = pinnedIds.at(-1);
	const latest = useMessage(conversationId, latestId);
	if (!latestId) return null;

	return (
		<View style={styles.bar}>
			<Touchable onPress={() => jumpTo(latestId)} style={styles.latest}>
				<Icon name="pin" size={18} tone="accentText" />
				<View style={styles.texts}>
					<Text variant="caption" weight="700" tone="accentText" numberOfLines={1}>
						{t('pins.bar', { count: pinnedIds.length })}
					</Text>
					<Text variant="caption" tone="text" numberOfLines={1}>
						{summariseMessage(latest)}
					</Text>
				</View>
			</Touchable>
			<IconButton
				icon="format-list-bulleted"
				tone="muted"
				label={t('pins.title')}
				onPress={() => navigation.navigate('PinnedMessages', { conversationId })}
			/>
		</View>
	);
}
