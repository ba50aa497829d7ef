import { defineConfig } from '@playwright/test';
import { browserLaunchOptions } from './tools/web/browser';

export default defineConfig({
	testDir: 'tests/browser',
	testMatch: '**/*.spec.ts',
	workers: 1,
	retries: process.env.CI ? 1 : 0,
	timeout: 240_000,
	expect: { timeout: 30_000 },
	reporter: 'list',
	use: {
		launchOptions: browserLaunchOptions(),
		actionTimeout: 30_000,
		locale: 'en-GB',
		timezoneId: 'UTC',
		screenshot: 'only-on-failure'
	}
});
