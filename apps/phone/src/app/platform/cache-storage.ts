import type { DeviceStorage } from '@bim/client';
import { memoize } from 'es-toolkit';
import { Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';

// expo-sqlite's own key-value store lives among the documents, which iOS backs up. No backup takes the cache folder.
const database = memoize(() => {
	const opened = openDatabaseSync('history.db', undefined, Paths.cache.uri);
	opened.execSync('CREATE TABLE IF NOT EXISTS entries (name TEXT PRIMARY KEY, value TEXT NOT NULL)');
	return opened;
});

export const cacheStorage: DeviceStorage = {
	getItem: async (name) => (await database().getFirstAsync<{ value: string }>('SELECT value FROM entries WHERE name = ?', name))?.value ?? null,
	setItem: async (name, value) => void (await database().runAsync('REPLACE INTO entries (name, value) VALUES (?, ?)', name, value)),
	removeItem: async (name) => void (await database().runAsync('DELETE FROM entries WHERE name = ?', name)),
	getAllKeys: async () => (await database().getAllAsync<{ name: string }>('SELECT name FROM entries')).map(({ name }) => name),
	clear: async () => void (await database().runAsync('DELETE FROM entries'))
};
