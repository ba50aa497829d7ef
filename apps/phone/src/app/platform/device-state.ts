import type { Platform } from '@bim/state';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo probes a Google address. Whether our own server answers is known from Firestore.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork: Platform['watchNetwork'] = (onChange) => NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));

export const watchForeground: Platform['watchForeground'] = (onChange) => {
	// iOS is "inactive" under a permission or Face ID prompt, while the app is still in use.
	const report = () => onChange(AppState.currentState !== 'background');
	const subscription = AppState.addEventListener('change', report);
	report();
	return () => subscription.remove();
};
