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
import type { Ref } from 'react';
import { memo, useCallback, useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { RestWhileCovered } from '../../../components/RestWhileCovered';
import { JumpToLatest, JumpToUnread } from './JumpButtons';
import { PagingEdge } from './PagingEdge';
import { useStyles } from './styles';
import { SwipeToReply } from './SwipeToReply';
import type { TimelineEntry } from './timeline';
import { UNREAD_DIVIDER } from './timeline';
import { TimelineRow } from './TimelineRow';
import { useLanding } from './useLanding';
import { usePaging } from './usePaging';
import { useTimeline } from './useTimeline';

/** Within this share of a screen from the end, the list follows new messages. */
const NEAR_END = 0.15;
const HOLD_PLACE = { startRenderingFromBottom: true };
const FOLLOW_LATEST = { ...HOLD_PLACE, autoscrollToBottomThreshold: NEAR_END, animateAutoScrollToBottom: false };
const ROOM_ABOVE_LANDING = { viewOffset: -140 };
// In a browser any scroll counts as a drag, so an arriving message would take the focus from the composer.
const DISMISS_KEYBOARD = Platform.select({ ios: 'interactive', android: 'on-drag' } as const);

const keyOf = (entry: TimelineEntry) => entry.key;
const kindOf = (entry: TimelineEntry) => entry.kind;

function selectNewestUnsentId(state: AppState, conversationId: string) {
	const [newestId] = selectMessageIds(state, conversationId);
	return newestId && selectMessage(state, conversationId, newestId)?.status === 'sending' ? newestId : undefined;
}

/** A component of its own, so that what the hook follows does not render the list. */
const ReadMarker = memo(function ReadMarker({ conversationId, isAtLatest }: { conversationId: string; isAtLatest: boolean }) {
	useMarkRead(conversationId, useIsFocused() && isAtLatest);
	return null;
});

export interface MessageListHandle {
	jumpTo: (messageId: string) => void;
}

export const MessageList = memo(function MessageList({ conversationId, ref }: { conversationId: string; ref: Ref<MessageListHandle> }) {
	const styles = useStyles();
	const list = useRef<FlashListRef<TimelineEntry>>(null);
	const entries = useTimeline(conversationId);
	const hasOlder = useAppSelector((state) => selectHasOlderMessages(state, conversationId));
	const hasNewer = useAppSelector((state) => selectHasNewerMessages(state, conversationId));
	const newestUnsentId = useAppSelector((state) => selectNewestUnsentId(state, conversationId));
	const older = usePaging(conversationId, loadOlderMessages);
	const newer = usePaging(conversationId, loadNewerMessages);
	const { landing, landOn, jumpTo, jumpToLatest } = useLanding(conversationId);
	const [isNearEnd, setIsNearEnd] = useState(true);
	const [hasUnseenDivider, setHasUnseenDivider] = useState<boolean>();
	const isAtLatest = isNearEnd && !hasNewer;

	useImperativeHandle(ref, () => ({ jumpTo }), [jumpTo]);

	const showOwnMessage = useEffectEvent(() => void (isNearEnd || list.current?.scrollToEnd({ animated: false })));
	useEffect(() => void (newestUnsentId && showOwnMessage()), [newestUnsentId]);

	const notePosition = useCallback(() => {
		const view = list.current;
		if (!view) return;
		const { height } = view.getWindowSize();
		const below = view.getFirstItemOffset() + view.getChildContainerDimensions().height - view.getAbsoluteLastScrollOffset() - height;
		setIsNearEnd(below <= NEAR_END * height);
		const divider = hasUnseenDivider === false ? -1 : (view.props.data?.lastIndexOf(UNREAD_DIVIDER) ?? -1);
		if (divider >= 0) setHasUnseenDivider(divider < view.getFirstVisibleIndex());
	}, [hasUnseenDivider]);

	const renderEntry = useCallback(
		({ item }: { item: TimelineEntry }) => <TimelineRow entry={item} isSpotlit={item.key === landing.key} />,
		[landing.key]
	);
	const top = useMemo(
		() => <PagingEdge hasMore={hasOlder} hasFailed={older.hasFailed} onRetry={older.load} />,
		[hasOlder, older.hasFailed, older.load]
	);
	const landingIndex = landing.key ? entries.findIndex(({ key }) => key === landing.key) : -1;

	return (
		<View style={styles.area}>
			<SwipeToReply list={list}>
				<RestWhileCovered>
					<FlashList
						key={landing.serial}
						ref={list}
						testID="messages"
						role="region"
						aria-label={i18n.t('chat:conversation.messages')}
						data={entries}
						renderItem={renderEntry}
						keyExtractor={keyOf}
						getItemType={kindOf}
						drawDistance={250}
						maintainVisibleContentPosition={hasNewer ? HOLD_PLACE : FOLLOW_LATEST}
						{...(landingIndex >= 0 && { initialScrollIndex: landingIndex, initialScrollIndexParams: ROOM_ABOVE_LANDING })}
						ListHeaderComponent={top}
						ListFooterComponent={hasNewer ? <PagingEdge hasMore hasFailed={newer.hasFailed} onRetry={newer.load} /> : null}
						onStartReached={hasOlder ? older.load : undefined}
						onStartReachedThreshold={0.75}
						onEndReached={hasNewer ? newer.load : undefined}
						onLoad={notePosition}
						onScroll={notePosition}
						keyboardShouldPersistTaps="handled"
						keyboardDismissMode={DISMISS_KEYBOARD}
					/>
				</RestWhileCovered>
			</SwipeToReply>
			<ReadMarker conversationId={conversationId} isAtLatest={isAtLatest} />
			{hasUnseenDivider && <JumpToUnread onPress={() => landOn(UNREAD_DIVIDER.key)} />}
			{!isAtLatest && <JumpToLatest conversationId={conversationId} onPress={jumpToLatest} />}
		</View>
	);
});
