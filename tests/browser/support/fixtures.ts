import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { test as base, expect } from '@playwright/test';
import { localWebBuild } from '../../../tools/web/build';
import { serveWeb } from '../../../tools/web/serve';
import { backend } from '../../support/backend';
import { PASSWORD } from '../../support/mail';
import { watchForFaults } from './page-faults';
import { signInThroughForm, submitForm } from './sign-in';

export { expect };

const withUsualPassword = (person) => ({ password: PASSWORD, ...person });

export const submitSignIn = (page, person) => submitForm(page, withUsualPassword(person));

interface OpenOptions extends BrowserContextOptions {
	/** Runs before the page loads, for init scripts, routes and clocks. */
	prepare?: (context: BrowserContext) => unknown;
}

/** Opens an app in a browser context of its own, which is a new device. With `null` it stays on Sign-in. */
type Open = (person: { email: string; password?: string } | null, options?: OpenOptions) => Promise<Page>;

const BUILD = { scope: 'worker', timeout: 600_000 } as const;

async function serve(app, provide) {
	const server = await serveWeb(await localWebBuild(app), backend);
	await provide(server.url);
	server.close();
}

async function lendOpener(browser, faults, defaults, provide) {
	const contexts = [];
	await provide(async (person, { prepare, ...options }: OpenOptions = {}) => {
		const context = await browser.newContext({ ...defaults, ...options });
		contexts.push(context);
		watchForFaults(context, faults);
		await prepare?.(context);
		const page = await context.newPage();
		await page.goto('/');
		if (person) await signInThroughForm(page, withUsualPassword(person));
		return page;
	});
	await Promise.all(contexts.map((context) => context.close()));
}

export const test = base.extend<{ pageFaults: string[]; openPhone: Open; openConsole: Open }, { phoneUrl: string; consoleUrl: string }>({
	phoneUrl: [({}, provide) => serve('phone', provide), BUILD],
	consoleUrl: [({}, provide) => serve('console', provide), BUILD],
	pageFaults: async ({}, provide) => {
		const faults = [];
		await provide(faults);
		expect(faults, 'faults in the pages').toEqual([]);
	},
	openPhone: ({ browser, pageFaults, phoneUrl }, provide) =>
		lendOpener(browser, pageFaults, { baseURL: phoneUrl, viewport: { width: 390, height: 844 } }, provide),
	openConsole: ({ browser, pageFaults, consoleUrl }, provide) =>
		lendOpener(browser, pageFaults, { baseURL: consoleUrl, viewport: { width: 1280, height: 800 } }, provide)
});
