import { useLayoutEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';

/** The cell for a FlashList that can shrink. A browser reports a cell's size a moment late, and FlashList throws if its row has gone by then. */
export function ListCell({ onLayout, ...rest }: ViewProps) {
	const report = useRef(onLayout);
	useLayoutEffect(() => {
		report.current = onLayout;
		return () => void (report.current = undefined);
	}, [onLayout]);
	return <View {...rest} onLayout={(event) => report.current?.(event)} />;
}
