import {
	loadMoreChats,
	selectAreChatsLoading,
	selectChatIds,
	selectHasMoreChats,
	selectIsOffline,
	useAppDispatch,
	useAppSelector,
	useChatSearch
} from '@bim/state';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView } from 'react-native';
import { ListCell } from '../../../components/ListCell';
import { EmptyState, SkeletonRows } from '../../../componentUI';
import { useToday } from '../../conversation/text/useToday';
import type { ChatRowActions } from './ChatRow';
import { ChatRow } from './ChatRow';
import { useStyles } from './styles';

// Otherwise a chat that moves to the top would land above the visible rows.
const STAY_AT_TOP = { disabled: true };

interface Props extends ChatRowActions {
	query: string;
	openId?: string;
	header?: ReactElement;
	whenEmpty?: ReactElement;
}

/** A member's conversations by last activity, or those whose name matches `query`. */
export function ChatList({ query, openId, header, whenEmpty, onPick, onOptions }: Props) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const dispatch = useAppDispatch();
	const today = useToday();
	const found = useChatSearch(query);
	const allIds = useAppSelector(selectChatIds);
	const isLoading = useAppSelector(selectAreChatsLoading);
	const isOffline = useAppSelector(selectIsOffline);
	const hasMore = useAppSelector(selectHasMoreChats) && !query && !isOffline;
	const ids = query ? found.ids : allIds;

	const renderChat = useCallback(
		({ item }: { item: string }) => (
			<ChatRow conversationId={item} isOpen={item === openId} today={today} onPick={onPick} onOptions={onOptions} />
		),
		[openId, today, onPick, onOptions]
	);

	function renderNoChats() {
		if (isLoading && isOffline)
			return <EmptyState icon="cloud-off-outline" title={t('conversation.unreachableTitle')} description={t('list.unreachable')} />;
		if (isLoading || (query && found.isSearching)) return <SkeletonRows count={query ? 2 : 10} />;
		return query ? <EmptyState icon="magnify-close" title={t('list.noMatchTitle')} description={t('list.noMatchDescription')} /> : whenEmpty;
	}

	if (ids.length === 0) {
		return (
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.noChats}>
				{header}
				{renderNoChats()}
			</ScrollView>
		);
	}

	return (
		<FlashList
			data={ids}
			renderItem={renderChat}
			CellRendererComponent={ListCell}
			keyExtractor={(id) => id}
			ListHeaderComponent={header}
			ListFooterComponent={hasMore ? <SkeletonRows count={1} /> : null}
			onEndReached={hasMore ? () => void dispatch(loadMoreChats()) : undefined}
			maintainVisibleContentPosition={STAY_AT_TOP}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
			contentContainerStyle={styles.chats}
		/>
	);
}
