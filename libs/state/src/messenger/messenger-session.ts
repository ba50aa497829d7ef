import type { Connection } from '@bim/client';
import { DAY_MS, SECOND_MS } from '@bim/domain';
import type { Reducer } from '@reduxjs/toolkit';
import { combineReducers } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, persistStore } from 'redux-persist';
import { accountSync } from '../account/account-sync';
import { accountSlice } from '../account/account.slice';
import { deviceChanged, selectIsForeground } from '../account/device.slice';
import { CHAT_SYNCS } from '../chat/syncs';
import { createStore } from '../core/create-store';
import type { Keep } from '../core/reducers';
import type { CoreServices } from '../core/services';
import { startSync } from '../core/sync';
import { mediaSync } from '../media/media-sync';
import { PERSONAL_SYNCS } from '../personal/syncs';
import { Session } from '../session/session';
import { storageRecoverySync } from '../storage/recovery-sync';
import { SealedStorage } from '../storage/sealed-storage';
import type { Platform } from './platform';
import { messengerReducers } from './reducers';
import type { AppState, AppStore, AppSync, Services } from './types';

const SAVE_EVERY_MS = { settings: 0, cache: SECOND_MS / 2 };

const platformSync: AppSync = ({ services: { platform }, dispatch, onStop }) => {
	onStop(platform.watchNetwork((hasNetwork) => dispatch(deviceChanged({ hasNetwork }))));
	onStop(platform.watchForeground((isForeground) => dispatch(deviceChanged({ isForeground }))));
};

/** Applies the policy on devices that never reconnect, before any history is read. Unsent messages stay. */
async function dropOverdueHistory({ settings, platform }: Services): Promise<void> {
	const account = (await getStoredState({ key: accountSlice.name, storage: settings.asTextStorage() })) as AppState['account'] | undefined;
	const days = account?.organisation?.policies.offlineWipeDays;
	if (days && account.checkedInAt && Date.now() - account.checkedInAt > days * DAY_MS) await platform.cacheStorage.clear();
}

async function openStore(core: CoreServices, platform: Platform): Promise<AppStore> {
	const services: Services = {
		...core,
		platform,
		settings: new SealedStorage(platform.settingsStorage, platform.deviceKey.load, core.signal),
		cache: new SealedStorage(platform.cacheStorage, platform.deviceKey.load, core.signal)
	};
	await dropOverdueHistory(services);

	const keep: Keep = <State>({ name, reducer }: { name: string; reducer: Reducer<State> }, place: 'settings' | 'cache', transient?: string[]) =>
		persistReducer(
			{
				key: name,
				storage: services[place].asTextStorage(),
				blacklist: transient,
				throttle: SAVE_EVERY_MS[place],
				// By default a slow read is given up after 5 s, and the empty state then overwrites what was stored.
				timeout: 0,
				writeFailHandler: () => store.dispatch(deviceChanged({ storageFailed: true }))
			},
			reducer
		) as Reducer<State>;
	const store: AppStore = createStore(combineReducers(messengerReducers(core.identity, keep)), services);

	await new Promise<void>((rehydrated) => {
		const persistor = persistStore(store, null, rehydrated);
		startSync(store, ({ onChange }) => onChange(selectIsForeground, (isForeground) => void (isForeground || persistor.flush())));
	});
	for (const sync of [platformSync, storageRecoverySync, accountSync, ...CHAT_SYNCS, mediaSync, ...PERSONAL_SYNCS]) startSync(store, sync);
	return store;
}

export function createMessengerSession(connection: Connection, platform: Platform) {
	return new Session<AppStore>({
		connection,
		deviceName: platform.deviceName,
		storage: platform.settingsStorage,
		openStore: (core) => openStore(core, platform),
		async wipe() {
			await Promise.all([platform.deviceKey.destroy(), platform.settingsStorage.clear(), platform.cacheStorage.clear(), platform.media.wipe()]);
		}
	});
}
