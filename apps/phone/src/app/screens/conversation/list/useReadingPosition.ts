import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import { useMemo, useRef, useState } from 'react';
import type { TimelineEntry } from './timeline';
import { UNREAD_DIVIDER } from './timeline';

const NEAR_END = 32;

const contentHeightOf = (view: FlashListRef<TimelineEntry>) => view.getFirstItemOffset() + view.getChildContainerDimensions().height;

/**
 * Knows whether the reader is at the end of the list, and keeps them there as rows arrive or grow and as the keyboard opens.
 * FlashList's own following goes by distance alone, and so lets go after a tall message. Here only a scroll upwards does.
 */
export function useReadingPosition(list: RefObject<FlashListRef<TimelineEntry> | null>, startsAtEnd: boolean, hasNewer: boolean) {
	const [isAtEnd, setIsAtEnd] = useState(startsAtEnd);
	const [isDividerAbove, setIsDividerAbove] = useState(false);
	const last = useRef({ offset: 0, isAtEnd: startsAtEnd, hasReachedDivider: false });

	const handlers = useMemo(() => {
		function noteAtEnd(value: boolean) {
			last.current.isAtEnd = value;
			setIsAtEnd(value);
		}

		function noteDivider(view: FlashListRef<TimelineEntry>) {
			const index = view.props.data?.lastIndexOf(UNREAD_DIVIDER) ?? -1;
			last.current.hasReachedDivider = index >= 0 && index >= view.getFirstVisibleIndex();
			setIsDividerAbove(index >= 0 && !last.current.hasReachedDivider);
		}

		return {
			notePosition() {
				const view = list.current;
				if (!view) return;
				const offset = view.getAbsoluteLastScrollOffset();
				const below = contentHeightOf(view) - offset - view.getWindowSize().height;
				if (below <= NEAR_END) noteAtEnd(!hasNewer);
				else if (offset < last.current.offset) noteAtEnd(false);
				last.current.offset = offset;
				if (!last.current.hasReachedDivider) noteDivider(view);
			},
			keepToEnd() {
				const view = list.current;
				if (view && last.current.isAtEnd && !hasNewer) view.scrollToOffset({ offset: contentHeightOf(view), animated: false });
			}
		};
	}, [list, hasNewer]);

	return { isAtLatest: isAtEnd && !hasNewer, isDividerAbove, ...handlers };
}
