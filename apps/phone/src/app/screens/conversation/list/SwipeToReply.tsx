import type { Message } from '@bim/state';
import { selectMessage, useAppStore } from '@bim/state';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode, RefObject } from 'react';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { PanGestureConfig } from 'react-native-gesture-handler';
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../componentUI';
import { isLive } from '../actions/message-actions';
import { useConversationScope } from '../conversation-scope';
import { useStyles } from './styles';
import type { TimelineEntry } from './timeline';
import { TimelineRow } from './TimelineRow';

const REPLY_DISTANCE = 56;
const FARTHEST = 88;
const RETURN = { duration: 140 };

interface Placed {
	entry: TimelineEntry;
	top: number;
	height: number;
}

function entryAt(list: FlashListRef<TimelineEntry>, y: number): Placed | undefined {
	// A history shorter than the screen stands at its bottom.
	const contentTop = Math.max(list.getFirstItemOffset(), list.getWindowSize().height - list.getChildContainerDimensions().height);
	const { startIndex, endIndex } = list.computeVisibleIndices();
	for (let index = startIndex; index <= endIndex; index++) {
		const entry = list.props.data?.[index];
		const layout = list.getLayout(index);
		if (!entry || !layout) continue;
		const top = contentTop + layout.y - list.getAbsoluteLastScrollOffset();
		if (y >= top && y < top + layout.height) return { entry, top, height: layout.height };
	}
}

function SlidingRow({ entry, top, height, shift }: Placed & { shift: SharedValue<number> }) {
	const styles = useStyles();
	const slide = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
	const grow = useAnimatedStyle(() => ({ transform: [{ scale: Math.min(1, -shift.get() / REPLY_DISTANCE) }] }));
	return (
		<View aria-hidden style={[styles.sliding, { top, height }]}>
			<Animated.View style={slide}>
				<TimelineRow entry={entry} />
			</Animated.View>
			<Animated.View style={[styles.replyCue, grow]}>
				<Icon name="reply" size={16} tone="onAccent" />
			</Animated.View>
		</View>
	);
}

/** One gesture serves the whole list and slides a copy of the row under the finger, so that rows carry no gesture or animation of their own. */
export function SwipeToReply({ list, children }: { list: RefObject<FlashListRef<TimelineEntry> | null>; children: ReactNode }) {
	const styles = useStyles();
	const store = useAppStore();
	const { conversationId, canWrite, reply } = useConversationScope();
	const [held, setHeld] = useState<Placed>();
	const shift = useSharedValue(0);
	const touchedAt = useSharedValue<number | null>(null);

	const config = useMemo((): PanGestureConfig => {
		function targetAt(y: number): (Placed & { message: Message }) | undefined {
			const placed = list.current && entryAt(list.current, y);
			const message = placed && placed.entry.kind !== 'notice' && selectMessage(store.getState(), conversationId, placed.entry.key);
			return message && isLive(message) ? { ...placed, message } : undefined;
		}
		const grab = (y: number) => setHeld(targetAt(y));
		const letGo = () => setHeld(undefined);
		const answer = (y: number) => {
			const target = targetAt(y);
			if (target) reply(target.message);
		};
		return {
			enabled: canWrite,
			activeOffsetX: -16,
			failOffsetX: 8,
			failOffsetY: [-10, 10],
			onBegin: ({ y, pointerType }) => {
				'worklet';
				// A mouse drags to select text.
				touchedAt.set(pointerType === PointerType.MOUSE ? null : y);
			},
			onActivate: () => {
				'worklet';
				const y = touchedAt.get();
				if (y !== null) scheduleOnRN(grab, y);
			},
			onUpdate: ({ translationX }) => {
				'worklet';
				shift.set(clamp(translationX, -FARTHEST, 0));
			},
			onDeactivate: ({ canceled }) => {
				'worklet';
				const y = touchedAt.get();
				if (y !== null && !canceled && shift.get() <= -REPLY_DISTANCE) scheduleOnRN(answer, y);
				shift.set(withTiming(0, RETURN, () => scheduleOnRN(letGo)));
			}
		};
	}, [list, store, conversationId, canWrite, reply, shift, touchedAt]);

	return (
		<GestureDetector gesture={usePanGesture(config)} touchAction="pan-y" userSelect="auto">
			<View collapsable={false} style={styles.area}>
				{children}
				{held && <SlidingRow {...held} shift={shift} />}
			</View>
		</GestureDetector>
	);
}
