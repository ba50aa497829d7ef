import { DeviceMediaStore, ServerMediaStore } from '@bim/client';
import { Semaphore } from 'es-toolkit';
import { perSignIn } from '../chat/background/per-sign-in';

/** Leaves some of a browser's few connections to one host free for sending messages. */
const DOWNLOADS_AT_ONCE = 3;

export const mediaStoresOf = perSignIn(({ platform, connection, call, signal }) => {
	const device = new DeviceMediaStore(platform.media, platform.deviceKey.load, signal);
	return {
		device,
		server: new ServerMediaStore(connection, call, device),
		downloadTurns: new Semaphore(DOWNLOADS_AT_ONCE),
		/** So that the rows that show one file, such as an avatar, share its download. */
		openings: new Map<string, Promise<void>>()
	};
});
