import { flushSync } from 'react-dom';
import type { ScrollViewProps } from 'react-native';
import { ScrollView } from 'react-native';

/**
 * Draws the rows that a scroll uncovers within the same frame. FlashList corrects its offset after measuring them, and a correction
 * that came a frame later would undo that frame's scrolling.
 */
function Scroller({ onScroll, ...rest }: ScrollViewProps) {
	return <ScrollView {...rest} scrollEventThrottle={1} onScroll={(event) => flushSync(() => onScroll?.(event))} />;
}

export const SCROLLER_PROPS = { renderScrollComponent: Scroller };
