import type { CSSProperties, ReactNode, RefObject } from 'react';
import { useEffectEvent, useLayoutEffect } from 'react';

interface Props {
	ref: RefObject<HTMLDivElement | null>;
	style: CSSProperties;
	onLayout: (event: { nativeEvent: { layout: DOMRectReadOnly } }) => void;
	children: ReactNode;
}

/**
 * Every cell moves whenever a row above it is measured, so a cell is a bare element. A `View` would also report its size a moment
 * late, and FlashList throws if its row has gone by then.
 */
export function ListCell({ ref, style, onLayout, children }: Props) {
	const report = useEffectEvent(({ contentRect }: ResizeObserverEntry) => onLayout({ nativeEvent: { layout: contentRect } }));
	useLayoutEffect(() => {
		const observer = new ResizeObserver((entries) => entries.forEach((entry) => report(entry)));
		if (ref.current) observer.observe(ref.current);
		return () => observer.disconnect();
	}, [ref]);

	return (
		<div ref={ref} style={{ ...style, display: 'flex', contain: 'layout style' }}>
			{children}
		</div>
	);
}
