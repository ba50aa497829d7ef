import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { screenColumn } from '../../theme/shared-styles';
import type { HeaderProps } from '../Header';
import { Header } from '../Header';
import { OfflineBar } from './OfflineBar';
import { StorageWarning } from './StorageWarning';
import { useStyles } from './styles';
import { useBottomClearance } from './useBottomClearance';

export interface ScreenFrameProps extends HeaderProps {
	/** Replaces the standard header. */
	header?: ReactNode;
	/** The grey ground that cards stand on. */
	backdrop?: boolean;
	/** Lets the content leave the column that it keeps to on a wide window. */
	fullWidth?: boolean;
	/** Off for content that keeps clear of the home bar by itself. */
	bottomInset?: boolean;
	/** For a searched list, whose end and buttons the keyboard would cover: no phone shrinks the window for it. */
	aboveKeyboard?: boolean;
}

export function Screen({ header, backdrop, fullWidth, bottomInset = true, aboveKeyboard, children, ...headerProps }: ScreenFrameProps) {
	const styles = useStyles();
	const { top, right, left } = useSafeAreaInsets();
	const { homeBar } = useBottomClearance();
	const safeArea = { paddingTop: top, paddingRight: right, paddingBottom: bottomInset ? homeBar : 0, paddingLeft: left };
	const content = <View style={[styles.content, !fullWidth && screenColumn]}>{children}</View>;

	return (
		<View style={[styles.screen, backdrop && styles.backdrop, safeArea]}>
			{header === undefined ? <Header {...headerProps} /> : header}
			<OfflineBar />
			<StorageWarning />
			{aboveKeyboard ? (
				<KeyboardAvoidingView behavior="padding" automaticOffset style={styles.content}>
					{content}
				</KeyboardAvoidingView>
			) : (
				content
			)}
		</View>
	);
}
