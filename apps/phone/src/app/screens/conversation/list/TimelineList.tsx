import type { AppState } from '@bim/state';
import {
	loadNewerMessages,
	loadOlderMessages,
	selectHasNewerMessages,
	selectHasOlderMessages,
	selectMessage,
	selectMessageIds,
	useAppSelector,
	useMarkRead
} from '@bim/state';
import { i18n } from '@bim/text';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { Platform, View } from 'react-native';
import { ListCell } from '../../../components/ListCell';
import { RestWhileCovered } from '../../../components/RestWhileCovered';
import { JumpToLatest, JumpToUnread } from './JumpButtons';
import { PagingEdge } from './PagingEdge';
import { SCROLLER_PROPS } from './scroller-props';
import { useStyles } from './styles';
import { SwipeToReply } from './SwipeToReply';
import type { TimelineEntry } from './timeline';
import { UNREAD_DIVIDER } from './timeline';
import { TimelineRow } from './TimelineRow';
import { usePaging } from './usePaging';
import { useReadingPosition } from './useReadingPosition';
import { useTimeline } from './useTimeline';

const HOLD_PLACE = { startRenderingFromBottom: true };
const ROOM_ABOVE_LANDING = { viewOffset: -140 };
// In a browser any scroll counts as a drag, so an arriving message would take the focus from the composer.
const DISMISS_KEYBOARD = Platform.select({ ios: 'interactive', android: 'on-drag' } as const);

const keyOf = (entry: TimelineEntry) => entry.key;
const kindOf = (entry: TimelineEntry) => entry.kind;

function selectNewestUnsentId(state: AppState, conversationId: string) {
	const [newestId] = selectMessageIds(state, conversationId);
	return newestId && selectMessage(state, conversationId, newestId)?.status === 'sending' ? newestId : undefined;
}

/** Calls back when the member sends something, from the composer or from a picker. */
function useOnSend(conversationId: string, onSend: () => void) {
	const unsentId = useAppSelector((state) => selectNewestUnsentId(state, conversationId));
	const lastId = useRef(unsentId);
	const report = useEffectEvent(onSend);
	useEffect(() => {
		if (unsentId && unsentId !== lastId.current) report();
		lastId.current = unsentId;
	}, [unsentId]);
}

/** A component of its own, so that what the hook follows does not render the list. */
const ReadMarker = memo(function ReadMarker({ conversationId, isAtLatest }: { conversationId: string; isAtLatest: boolean }) {
	useMarkRead(conversationId, useIsFocused() && isAtLatest);
	return null;
});

interface Props {
	conversationId: string;
	/** The entry to start at and to spotlight. Without one, the list starts at the newest message. */
	landingKey: string | undefined;
	onJump: (key?: string) => void;
}

export function TimelineList({ conversationId, landingKey, onJump }: Props) {
	const styles = useStyles();
	const list = useRef<FlashListRef<TimelineEntry>>(null);
	const entries = useTimeline(conversationId);
	const hasOlder = useAppSelector((state) => selectHasOlderMessages(state, conversationId));
	const hasNewer = useAppSelector((state) => selectHasNewerMessages(state, conversationId));
	const older = usePaging(conversationId, loadOlderMessages);
	const newer = usePaging(conversationId, loadNewerMessages);
	const { isAtLatest, isDividerAbove, notePosition, keepToEnd } = useReadingPosition(list, !landingKey, hasNewer);

	useOnSend(conversationId, () => void (isAtLatest || onJump()));

	const renderEntry = useCallback(
		({ item }: { item: TimelineEntry }) => <TimelineRow entry={item} isSpotlit={item.key === landingKey} />,
		[landingKey]
	);
	const top = useMemo(() => <PagingEdge hasMore={hasOlder} status={older.status} onRetry={older.load} />, [hasOlder, older.status, older.load]);
	const landingIndex = landingKey ? entries.findIndex(({ key }) => key === landingKey) : -1;

	return (
		<View style={styles.area}>
			<SwipeToReply list={list}>
				<RestWhileCovered>
					<FlashList
						{...SCROLLER_PROPS}
						ref={list}
						testID="messages"
						role="region"
						aria-label={i18n.t('chat:conversation.messages')}
						data={entries}
						renderItem={renderEntry}
						CellRendererComponent={ListCell}
						keyExtractor={keyOf}
						getItemType={kindOf}
						drawDistance={250}
						maintainVisibleContentPosition={HOLD_PLACE}
						{...(landingIndex >= 0 && { initialScrollIndex: landingIndex, initialScrollIndexParams: ROOM_ABOVE_LANDING })}
						ListHeaderComponent={top}
						ListFooterComponent={hasNewer ? <PagingEdge hasMore status={newer.status} onRetry={newer.load} /> : null}
						onStartReached={hasOlder ? older.load : undefined}
						onStartReachedThreshold={0.75}
						onEndReached={hasNewer ? newer.load : undefined}
						onLoad={notePosition}
						onScroll={notePosition}
						onLayout={keepToEnd}
						onContentSizeChange={keepToEnd}
						keyboardShouldPersistTaps="handled"
						keyboardDismissMode={DISMISS_KEYBOARD}
					/>
				</RestWhileCovered>
			</SwipeToReply>
			<ReadMarker conversationId={conversationId} isAtLatest={isAtLatest} />
			{isDividerAbove && <JumpToUnread onPress={() => onJump(UNREAD_DIVIDER.key)} />}
			{!isAtLatest && <JumpToLatest conversationId={conversationId} onPress={() => onJump()} />}
		</View>
	);
}
