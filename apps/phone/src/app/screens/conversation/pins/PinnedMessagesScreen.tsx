import { selectPinnedMessageIds, selectReadOnlyReason, useAppSelector, useMessage, useOpenConversation } from '@bim/state';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCell } from '../../../components/ListCell';
import { EmptyState, IconButton, Screen, SkeletonRows, Text } from '../../../componentUI';
import type { ScreenProps } from '../../../navigation/routes';
import { useMessageActions } from '../actions/message-actions';
import { MessageLink } from '../search/MessageLink';
import { summariseMessage } from '../text/summary';
import { useStyles } from './styles';

function Pin({ conversationId, messageId }: { conversationId: string; messageId: string }) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const { setPinned } = useMessageActions();
	const message = useMessage(conversationId, messageId);
	const canUnpin = useAppSelector((state) => !selectReadOnlyReason(state, conversationId));
	if (message === undefined) return <SkeletonRows count={1} />;
	return (
		<View style={styles.pin}>
			<View style={styles.texts}>
				{message ? (
					<MessageLink message={message}>{summariseMessage(message)}</MessageLink>
				) : (
					<Text tone="muted" style={styles.missing}>
						{t('message.missing')}
					</Text>
				)}
			</View>
			{canUnpin && (
				<IconButton
					icon="pin-off-outline"
					tone="muted"
					label={t('actions.unpin')}
					onPress={() => setPinned({ conversationId, id: messageId }, false)}
				/>
			)}
		</View>
	);
}

export function PinnedMessagesScreen({ route }: ScreenProps<'PinnedMessages'>) {
	const { conversationId } = route.params;
	const { t } = useTranslation('chat');
	const isLoading = useOpenConversation(conversationId) === 'loading';
	const pinnedIds = useAppSelector((state) => selectPinnedMessageIds(state, conversationId));
	const latestFirst = useMemo(() => [...pinnedIds].reverse(), [pinnedIds]);

	function renderPins() {
		if (isLoading) return <SkeletonRows count={3} />;
		if (pinnedIds.length === 0) return <EmptyState icon="pin-outline" title={t('pins.emptyTitle')} description={t('pins.emptyDescription')} />;
		return (
			<FlashList
				data={latestFirst}
				CellRendererComponent={ListCell}
				keyExtractor={(id) => id}
				renderItem={({ item }) => <Pin conversationId={conversationId} messageId={item} />}
			/>
		);
	}

	return (
		<Screen title={t('pins.title')} backdrop>
			{renderPins()}
		</Screen>
	);
}
