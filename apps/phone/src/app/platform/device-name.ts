import { i18n } from '@bim/text';
import { modelName, osName } from 'expo-device';
import { Platform } from 'react-native';

/** Admins see this too, so it is the model and not the name that its owner gave the phone. */
export function deviceName(): string {
	const t = i18n.getFixedT(null, 'settings');
	if (Platform.OS !== 'web') return modelName ?? t('devices.phone');
	return osName ? t('devices.browserOn', { system: osName }) : t('devices.browser');
}
