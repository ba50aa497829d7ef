import { noteUse, useAppDispatch } from '@bim/state';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Notes each touch, which is how an app in use is told from one that was left open. */
export function UseWatcher({ children }: { children: ReactNode }) {
	const dispatch = useAppDispatch();
	return (
		<View onTouchStart={() => dispatch(noteUse())} style={StyleSheet.absoluteFill}>
			{children}
		</View>
	);
}
