import { DeviceMediaStore, ServerMediaStore } from '@bim/client';
import { Semaphore } from 'es-toolkit';
import type { Services } from '../messenger/types';

/** Leaves a browser's few connections to one host free for sending messages. */
const DOWNLOADS_AT_ONCE = 4;

function openStores({ platform, connection, call, signal }: Services) {
	const device = new DeviceMediaStore(platform.media, platform.deviceKey.load, signal);
	return {
		device,
		server: new ServerMediaStore(connection, call, device),
		downloadTurns: new Semaphore(DOWNLOADS_AT_ONCE),
		/** So that the rows that show one file, such as an avatar, share its download. */
		openings: new Map<string, Promise<void>>()
	};
}

const storesBySignIn = new WeakMap<Services, ReturnType<typeof openStores>>();

export function mediaStoresOf(services: Services) {
	const stores = storesBySignIn.get(services) ?? openStores(services);
	storesBySignIn.set(services, stores);
	return stores;
}
