/// <reference lib="es2024.collection" />
import { defineConfig } from 'vitest/config';

// Vitest lists failures with this function, which Node 20 lacks.
Map.groupBy ??= <Key, Item>(items: Iterable<Item>, keyOf: (item: Item, index: number) => Key) =>
	[...items].reduce((groups, item, index) => {
		const key = keyOf(item, index);
		return groups.set(key, [...(groups.get(key) ?? []), item]);
	}, new Map<Key, Item[]>());

export default defineConfig({
	test: {
		maxWorkers: 2,
		projects: [
			{
				cacheDir: '.cache/vitest',
				test: {
					name: 'unit',
					include: ['{libs/*,apps/cli,apps/console,apps/functions}/src/**/*.test.{ts,tsx}', 'tools/**/*.test.ts'],
					testTimeout: 30_000
				}
			},
			{
				cacheDir: '.cache/vitest',
				test: {
					name: 'emulator',
					include: ['tests/emulator/**/*.test.ts'],
					testTimeout: 90_000,
					hookTimeout: 120_000,
					// On a busy machine the emulator now and then drops or garbles a listener's update. The report marks a retried test.
					retry: 1,
					expect: { poll: { timeout: 30_000, interval: 100 } }
				}
			}
		]
	}
});
