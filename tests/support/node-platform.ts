import { nodeCipherKey } from '@bim/server';
import { randomBytes, randomUUID } from 'node:crypto';
import { memoryMediaDisk } from './media-disk';

function memoryStorage() {
	const entries = new Map();
	return {
		entries,
		isFull: false,
		getItem: async (name) => entries.get(name) ?? null,
		async setItem(name, value) {
			if (this.isFull) throw new Error('The disk is full.');
			entries.set(name, value);
		},
		removeItem: async (name) => void entries.delete(name),
		getAllKeys: async () => [...entries.keys()],
		clear: async () => entries.clear()
	};
}

function watchable(value) {
	const watchers = new Set();
	return {
		get: () => value,
		set(next) {
			value = next;
			for (const watcher of watchers) watcher(next);
		},
		watch(watcher) {
			watchers.add(watcher);
			watcher(value);
			return () => watchers.delete(watcher);
		}
	};
}

/** A phone's `Platform` in memory. Its storage outlasts a session, as a phone's outlasts the app. */
export function nodePlatform(overrides = {}) {
	const network = watchable(true);
	const foreground = watchable(true);
	let deviceKey;
	return {
		deviceName: 'Test phone',
		randomId: randomUUID,
		timeZone: () => 'UTC',
		importKey: async (rawKey) => nodeCipherKey(rawKey),
		deviceKey: { load: async () => (deviceKey ??= nodeCipherKey(randomBytes(32))), destroy: async () => void (deviceKey = undefined) },
		settingsStorage: memoryStorage(),
		cacheStorage: memoryStorage(),
		media: memoryMediaDisk(),
		notifier: { permission: async () => 'denied', askPermission: async () => 'denied', show: async () => {}, dismissAll: async () => {} },
		network,
		foreground,
		watchNetwork: network.watch,
		watchForeground: foreground.watch,
		...overrides
	};
}
