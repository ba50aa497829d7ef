import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import type { ScreenFrameProps } from '../Screen';
import { Screen } from '../Screen';
import { useBottomClearance } from '../Screen/useBottomClearance';
import { styles } from './styles';

/** Room under the focused field for its error and for the footer. */
const FIELD_CLEARANCE = 112;

interface Props extends ScreenFrameProps {
	/** Stays in view under the content, and rides on the keyboard. */
	footer?: ReactNode;
}

/** A scrolling screen of fields or menu groups, which keeps the focused field above the keyboard. */
export function FormScreen({ footer, children, ...screenProps }: Props) {
	const { homeBar, tabBar } = useBottomClearance();
	return (
		<Screen backdrop fullWidth {...screenProps}>
			<KeyboardAwareScrollView bottomOffset={FIELD_CLEARANCE} keyboardShouldPersistTaps="handled">
				<View style={styles.content}>{children}</View>
			</KeyboardAwareScrollView>
			{!!footer && (
				<KeyboardStickyView offset={{ opened: homeBar + tabBar }}>
					<View style={styles.footer}>{footer}</View>
				</KeyboardStickyView>
			)}
		</Screen>
	);
}
