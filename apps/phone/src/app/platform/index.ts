import type { Platform } from '@bim/state';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { cacheStorage } from './cache-storage';
import { deviceKeyIn } from './device-key';
import { deviceName } from './device-name';
import { watchForeground, watchNetwork } from './device-state';
import { importKey, keyVault } from './keys';
import { media } from './media';
import { notifier } from './notifier';

export const platform: Platform = {
	deviceName: deviceName(),
	randomId: randomUUID,
	importKey,
	deviceKey: deviceKeyIn(keyVault),
	settingsStorage: AsyncStorage,
	cacheStorage,
	watchNetwork,
	watchForeground,
	timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
	notifier,
	media
};
