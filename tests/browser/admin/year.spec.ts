import { range } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { newEmail } from '../../support/people';
import { expect, test } from '../support/fixtures';
import { inConsole, onPhone } from './admin-surface';
import { findTampering, keepRecords, managePeople, setTheScene, setUp } from './year-steps';

const NEWCOMERS = 2000;

async function chooseFile(admin, text) {
	await admin.goTo('Members');
	await admin.page.getByRole('link', { name: 'Import' }).click();
	await admin.page.getByLabel('Choose a CSV file').setInputFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function exported(admin) {
	const [download] = await Promise.all([admin.page.waitForEvent('download'), admin.press('Export CSV')]);
	return readFile(await download.path(), 'utf8');
}

async function importNewcomers(admin, { ada }) {
	await test.step('imports 2,000 people from a file whose columns need mapping', async () => {
		const newcomers = range(NEWCOMERS).map((number) => `Staff ${number};${newEmail('staff')};${newEmail('other')};Depot ${number % 5}`);
		const rows = ['Name;Mail A;Mail B;Department', ...newcomers, 'No Address;nobody;nobody;Sales', `Ada Okafor;${ada.email};${newEmail()};`];
		await chooseFile(admin, rows.join('\r\n'));
		await expect(admin.page.getByRole('main').getByRole('alert')).toContainText('Choose the one that holds it.');
		await admin.page.getByRole('combobox', { name: 'E-mail' }).selectOption('1');

		const tallies = admin.page.getByRole('group', { name: 'Show rows' }).getByRole('button');
		await expect(tallies).toHaveText(['All 2,002', 'Add 2,000', 'Update 0', 'Skip 1', 'Error 1']);
		await admin.page.getByRole('switch', { name: 'Send invitations now' }).click();
		await admin.press('Import 2,000 members');

		const report = admin.page.getByRole('region', { name: 'Latest import' });
		await expect(report).toContainText('Finished', { timeout: 300_000 });
		await expect(report.getByRole('definition')).toHaveText(['2,000', '0', '1', '1']);
		await expect(admin.row('No Address')).toContainText('Error');
	});

	await test.step('pages, selects and exports them all, in a file that changes nothing when imported', async () => {
		await admin.goTo('Members');
		await admin.press('Next');
		await admin.sees('Showing 51–100');
		await admin.page.getByRole('checkbox', { name: 'Select all on this page' }).check();
		await admin.press('Select all that match');
		await admin.sees('2,003 selected');
		await chooseFile(admin, await exported(admin));
		await admin.sees('This file would change nothing.');
		await expect(admin.button('Skip 2,003')).toBeVisible();
	});
}

test("an admin's year in the console", async ({ openConsole }) => {
	test.slow();
	const scene = await setTheScene();
	const admin = inConsole(await openConsole(scene.ada));
	await admin.sees('1 of 5 steps done');

	await setUp(admin, scene);
	await importNewcomers(admin, scene);
	await managePeople(admin, scene);
	await keepRecords(admin, scene);

	await test.step('exports the verified log, which notes the export', async () => {
		const entries = (await scene.org.collection('audit').count().get()).data().count;
		const lines = (await exported(admin)).trim().split('\r\n');
		expect(lines).toHaveLength(1 + entries);
		expect(lines.filter((line) => line.includes('"member.remove"'))).toEqual([expect.stringContaining('Cleo Marsh')]);
		await admin.sees('Ada Okafor exported the audit log');
	});
	await findTampering(admin, scene);

	await admin.goTo('Dashboard');
	await expect(admin.tile('Total users')).toHaveText('3');
	await expect(admin.shown('Set up your organisation')).toBeHidden();
});

test("an admin's year on a phone", async ({ openPhone }) => {
	const scene = await setTheScene();
	const admin = onPhone(await openPhone(scene.ada, { viewport: { width: 360, height: 640 } }));

	await setUp(admin, scene);
	await managePeople(admin, scene);
	await keepRecords(admin, scene);
	await findTampering(admin, scene);
});
