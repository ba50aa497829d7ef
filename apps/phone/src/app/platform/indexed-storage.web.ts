import type { DeviceStorage } from '@bim/client';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';

export function indexedStorage(database: string): DeviceStorage {
	const entries = createStore(database, 'entries');
	return {
		getItem: async (name) => (await get<string>(name, entries)) ?? null,
		setItem: (name, value) => set(name, value, entries),
		removeItem: (name) => del(name, entries),
		getAllKeys: () => keys<string>(entries),
		clear: () => clear(entries)
	};
}
