import { defineConfig } from 'vitest/config';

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
					expect: { poll: { timeout: 30_000, interval: 100 } }
				}
			}
		]
	}
});
