import type { DeviceStorage } from '@bim/client';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const entries = createStore('bim-history', 'entries');

export const cacheStorage: DeviceStorage = {
	getItem: async (name) => (await get<string>(name, entries)) ?? null,
	setItem: (name, value) => set(name, value, entries),
	removeItem: (name) => del(name, entries),
	getAllKeys: () => keys<string>(entries),
	clear: () => clear(entries)
};
