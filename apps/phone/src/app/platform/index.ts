import type { Platform } from '@bim/state';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { cacheStorage } from './cache-storage';
import { deviceKeyIn } from './device-key';
import { deviceName } from './device-name';
import { watchForeground, watchNetwork } from './device-state';
import { importKey, keyVault } from './keys';
import { media } from './media';
import { notifier } from './notifier';
import { settingsStorage } from './settings-storage';

export const platform: Platform = {
	deviceName: deviceName(),
	randomId: randomUUID,
	importKey,
	deviceKey: deviceKeyIn(keyVault),
	settingsStorage,
	cacheStorage,
	watchNetwork,
	watchForeground,
	timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
	notifier,
	media
};
