import type { Stop } from '@bim/client';
import { BackHandler } from 'react-native';

/** Android's Back button, or Escape in a browser. */
export function onDismissKey(dismiss: () => void): Stop {
	const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
		dismiss();
		return true;
	});
	return () => subscription.remove();
}
