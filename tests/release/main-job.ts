import { expect, test } from '@playwright/test';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { button, chatRow, messageRow, openChat, send } from '../browser/chat/chat-page';
import { watchForFaults } from '../browser/support/page-faults';
import { signInThroughForm } from '../browser/support/sign-in';
import { npmStart, runScript } from './installation';

const COLLEAGUE = { name: 'Rhea Quill', email: 'rhea@example.com', password: 'a long password' };

/** From `npm start` in a folder to two people talking, and the same conversation after a restart and after a crash. */
export async function runMainJob(browser, folder) {
	const faults = [];
	async function open(url, person = null, width = 390) {
		const page = await browser.newPage({ viewport: { width, height: 844 } });
		watchForFaults(page.context(), faults);
		await page.goto(url);
		if (person) await signInThroughForm(page, person);
		return page;
	}
	const closePages = () => Promise.all(browser.contexts().map((context) => context.close()));
	let stack = await npmStart(folder);

	async function restartAfter(signal) {
		await closePages();
		await stack.signal(signal);
		stack = await npmStart(folder);
		const page = await open(stack.appUrl, stack.admin);
		await openChat(page, COLLEAGUE.name);
		return page;
	}

	await test.step('an admin adds a colleague, who sets a password at the printed link', async () => {
		const adminConsole = await open(stack.consoleUrl, stack.admin, 1280);
		await adminConsole.getByRole('navigation').getByRole('link', { name: 'Members' }).click();
		await button(adminConsole, 'Add member').click();
		await adminConsole.getByRole('textbox', { name: 'E-mail', exact: true }).fill(COLLEAGUE.email);
		await adminConsole.getByRole('textbox', { name: 'Display name' }).fill(COLLEAGUE.name);
		await button(adminConsole, 'Add and invite').click();

		const page = await open(await stack.linkMailedTo(COLLEAGUE.email));
		await page.getByLabel('New password').fill(COLLEAGUE.password);
		await button(page, 'Save password').click();
		await expect(page.getByRole('heading')).toHaveText('Password saved');
	});

	await test.step('the colleague is welcomed, and the two exchange messages live', async () => {
		const admin = await open(stack.appUrl, stack.admin);
		const colleague = await open(stack.appUrl, COLLEAGUE);
		await expect(chatRow(colleague, 'Welcome bot')).toBeVisible();
		await button(colleague, 'New chat').click();
		await button(colleague, 'New direct chat').click();
		await colleague.getByLabel('Search colleagues').fill(stack.admin.email);
		await colleague.getByRole('button', { name: stack.admin.email }).click();
		await send(colleague, 'First day today');

		await openChat(admin, COLLEAGUE.name);
		await expect(messageRow(admin, 'First day today')).toBeVisible();
		await send(admin, 'Glad to have you');
		await expect(messageRow(colleague, 'Glad to have you')).toBeVisible();
	});

	await test.step('Ctrl-C keeps everything, and a crash keeps what is a minute old', async () => {
		const page = await restartAfter('SIGINT');
		await expect(messageRow(page, 'Glad to have you')).toBeVisible();

		await runScript(folder, 'bim', 'org', 'create', '--name', 'Second Firm', '--admin-email', 'sam@example.com', '--admin-name', 'Sam');
		const lastSave = async () => Math.max(...(await readdir(path.join(folder, '.data/snapshots'))).map((name) => Number(name) || 0));
		// A save that was already under way may have missed the change.
		await expect.poll(lastSave, { timeout: 120_000 }).toBeGreaterThan((await lastSave()) + 1);

		await expect(messageRow(await restartAfter('SIGKILL'), 'First day today')).toBeVisible();
		expect((await runScript(folder, 'bim', 'org', 'list')).stdout).toContain('Second Firm');
		expect((await runScript(folder, 'bim', 'doctor')).stdout).toContain('ok     The API answers');
	});

	await closePages();
	await stack.signal('SIGINT');
	expect(faults).toEqual([]);
}
