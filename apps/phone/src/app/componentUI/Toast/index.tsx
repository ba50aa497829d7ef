import { SECOND_MS } from '@bim/domain';
import { failureOf } from '@bim/state';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastConfig } from 'react-native-toast-message';
import Toast from 'react-native-toast-message';
import { Banner } from '../Banner';
import { styles } from './styles';

type Kind = 'success' | 'error' | 'info';

/** Leaves the header's buttons free. */
const HEADER_CLEARANCE = 60;

// The library parks a finished toast off the screen, where a screen reader would still find it.
const layoutOf = (kind: Kind): ToastConfig[string] =>
	function Layout({ text1 = '', isVisible }) {
		return isVisible && <Banner kind={kind} message={text1} style={styles.toast} />;
	};

const LAYOUTS: ToastConfig = { success: layoutOf('success'), error: layoutOf('error'), info: layoutOf('info') };

function show(type: Kind, text: string) {
	Toast.show({ type, text1: text, visibilityTime: (type === 'error' ? 6 : 3) * SECOND_MS });
	AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
	success: (text: string) => show('success', text),
	info: (text: string) => show('info', text),
	error: (text: string) => show('error', text),
	/** Says why an action failed. */
	failure: (error: unknown) => show('error', failureOf(error).message)
};

export function ToastHost() {
	return <Toast config={LAYOUTS} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
}
