import { chromium } from '@playwright/test';
import { browserLaunchOptions } from '../../tools/web/browser';
import { test as base } from '../browser/support/fixtures';
import { watchForFaults } from '../browser/support/page-faults';
import { signInThroughForm } from '../browser/support/sign-in';
import { PASSWORD } from '../support/mail';

/** A whole browser with its profile on disk, so that what it keeps through a kill is what had really been written. */
class Device {
	constructor({ url, viewport }, profile, pageFaults) {
		Object.assign(this, { url, viewport, profile, pageFaults });
	}

	async start({ isFull = false } = {}) {
		this.context = await chromium.launchPersistentContext(this.profile, { ...browserLaunchOptions(), viewport: this.viewport });
		watchForFaults(this.context, this.pageFaults);
		[this.page] = this.context.pages();
		this.devTools = await this.context.newCDPSession(this.page);
		// Chromium remembers for a while that there was room, so the quota must come before the page.
		if (isFull) await this.limitStorage(1);
		await this.page.goto(this.url);
	}

	/** With no size, the limit is lifted. */
	limitStorage(quotaSize = undefined) {
		return this.devTools.send('Storage.overrideQuotaForOrigin', { origin: new URL(this.url).origin, quotaSize });
	}

	/** Sends SIGKILL to the browser's process group, which Playwright made for it alone. */
	async kill() {
		const { processInfo } = await (await this.context.browser().newBrowserCDPSession()).send('SystemInfo.getProcessInfo');
		const closed = this.context.waitForEvent('close');
		this.url = this.page.url();
		process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
		await closed;
	}
}

async function lendDevice(app, pageFaults, provide, testInfo) {
	const device = new Device(app, testInfo.outputPath('profile'), pageFaults);
	await provide(async ({ email }) => {
		await device.start();
		await signInThroughForm(device.page, { email, password: PASSWORD });
		return device;
	});
	await device.context?.close();
}

export const test = base.extend({
	installPhone: ({ phoneUrl, pageFaults }, provide, testInfo) =>
		lendDevice({ url: phoneUrl, viewport: { width: 360, height: 640 } }, pageFaults, provide, testInfo),
	installConsole: ({ consoleUrl, pageFaults }, provide, testInfo) => lendDevice({ url: consoleUrl }, pageFaults, provide, testInfo)
});
