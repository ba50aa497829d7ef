import { defineConfig } from 'vitest/config';

export default defineConfig({
	cacheDir: '.cache/vitest',
	test: { include: ['tests/faults/*.test.ts'], testTimeout: 1_500_000, expect: { poll: { timeout: 120_000, interval: 250 } } }
});
