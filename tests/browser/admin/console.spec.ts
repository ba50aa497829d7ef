import AxeBuilder from '@axe-core/playwright';
import { delay, sumBy } from 'es-toolkit';
import { gzipSync } from 'node:zlib';
import { addColleague, newEmail, newOrganisation } from '../../support/people';
import { expect, submitSignIn, test } from '../support/fixtures';
import { inConsole } from './admin-surface';

const FIRST_PAINT_BYTES = 300_000;

test('the first paint needs at most 300 kB of gzipped JavaScript, without Firestore or Recharts', async ({ openConsole }) => {
	const bodies = [];
	const noteScript = (response) => response.request().resourceType() === 'script' && bodies.push(response.body());
	const page = await openConsole(null, { prepare: (context) => context.on('response', noteScript) });
	await expect(page.getByLabel('Work e-mail')).toBeVisible();
	await page.waitForURL('**/#/dashboard');

	const scripts = await Promise.all(bodies);
	const gzipped = sumBy(scripts, (script) => gzipSync(script).length);
	test.info().annotations.push({ type: 'gzipped bytes', description: String(gzipped) });
	expect(gzipped).toBeGreaterThan(0);
	expect(gzipped).toBeLessThanOrEqual(FIRST_PAINT_BYTES);
	expect(['firestore.googleapis.com', 'recharts-wrapper'].filter((sign) => scripts.some((script) => script.includes(sign)))).toEqual([]);
});

test('axe finds no serious fault on any page, in either theme, and none overflows a phone', async ({ openConsole }) => {
	const { admin: ada } = await newOrganisation();
	const ben = await addColleague(ada, 'Benedikta-Maximiliane von Hohenzollern-Sigmaringen', { departmentName: 'Sales' });
	await ada.call('member.add', { email: newEmail(), displayName: 'Noor Haddad', role: 'member', invite: false });
	const room = await ada.call('room.create', { name: 'Launch', memberIds: [ben.memberId] });
	await ada.call('hold.place', { memberId: ben.memberId, reason: 'Case 41' });
	await ada.call('member.suspend', { memberId: ben.memberId });
	await ada.call('key.create', { label: 'Monitor' });

	const page = await openConsole(null);
	const admin = inConsole(page);
	const faults = [];

	async function inspect(place, words) {
		await admin.sees(words);
		await expect(page.getByRole('progressbar')).toHaveCount(0);
		for (const colorScheme of ['dark', 'light']) {
			await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
			await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
			const { violations } = await new AxeBuilder({ page })
				.options({ resultTypes: ['violations'] })
				.setLegacyMode()
				.analyze();
			const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
			faults.push(...serious.map(({ id, nodes }) => `${place}, ${colorScheme}: ${id} at ${nodes[0].html}`));
		}
		await page.setViewportSize({ width: 360, height: 640 });
		await expect.poll(() => page.locator('html').evaluate(({ scrollWidth }) => scrollWidth), { message: place }).toBeLessThanOrEqual(360);
		await page.setViewportSize({ width: 1280, height: 800 });
	}

	await inspect('sign-in', 'Welcome back');
	await submitSignIn(page, ada);
	await inspect('dashboard', 'Set up your organisation');
	const pages = {
		members: 'Noor Haddad',
		[`members/${ben.memberId}`]: 'Under legal hold',
		departments: '1 member',
		rooms: 'Launch',
		[`rooms/${room.id}`]: 'Add members',
		audit: 'created the API key Monitor',
		integrations: 'Never used',
		organisation: 'Allowed e-mail domains',
		security: 'Current key',
		'members/import': 'Choose a CSV file'
	};
	for (const [path, words] of Object.entries(pages)) {
		await page.goto(`/#/${path}`);
		await inspect(path, words);
	}

	const buffer = Buffer.from(`Name,E-mail\nZoë Berg,${newEmail()}\nNobody,nobody`);
	await page.getByLabel('Choose a CSV file').setInputFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
	await inspect('import preview', 'Zoë Berg');
	await admin.goTo('Members');
	await admin.press('Add member');
	await admin.press('Add and invite');
	await inspect('a form with faults', 'Display name is needed.');

	expect(faults).toEqual([]);
});

test('the member list keeps its filters in the address, and works by keyboard and at phone width', async ({ openConsole }) => {
	const { admin: ada } = await newOrganisation();
	await Promise.all([addColleague(ada, 'Ben Ito'), addColleague(ada, 'Bea Lund')]);
	const page = await openConsole(ada);
	const admin = inConsole(page);
	const names = page.getByRole('table').getByRole('link');

	async function tabTo(target) {
		await expect(target).toBeVisible();
		await expect(async () => {
			await page.keyboard.press('Tab');
			expect(await target.evaluate((element) => element.matches(':focus'))).toBe(true);
		}).toPass({ intervals: [0], timeout: 30_000 });
	}
	async function keyOn(target, key = 'Enter') {
		await tabTo(target);
		await page.keyboard.press(key);
	}

	await test.step('search, filter and sort survive a reload, and nonsense in the address is ignored', async () => {
		await page.goto('/#/members?status=nonsense');
		await expect(names).toHaveText(['Ada Okafor', 'Bea Lund', 'Ben Ito']);
		await keyOn(admin.button('Name'));
		await admin.choose('Role', 'Member');
		await page.getByRole('searchbox').pressSequentially('be');
		await expect(page).toHaveURL(/direction=desc.*role=member.*search=be/);
		await page.reload();
		await expect(names).toHaveText(['Ben Ito', 'Bea Lund']);
		await expect(page.getByRole('searchbox')).toHaveValue('be');
	});

	await test.step('a member clicked in the middle of a search opens, even if their page is slow to load', async () => {
		await page.route('**/MemberPage-*.js', (route) => delay(600).then(() => route.continue()));
		await page.getByRole('searchbox').fill('ben');
		await names.first().click();
		await admin.sees('Audit trail');
	});

	await test.step('suspending everyone spares the last admin, and says so', async () => {
		await admin.goTo('Members');
		await expect(names).toHaveCount(3);
		await keyOn(page.getByRole('checkbox', { name: 'Select all on this page' }), 'Space');
		await keyOn(admin.button('Suspend'));
		await admin.sees('Suspend 3 members?');
		await keyOn(admin.button('Suspend'));
		await expect(page.getByRole('alertdialog')).toContainText(/1 member was left unchanged.*Ada Okafor: .*admin/);
		await page.keyboard.press('Escape');
		await expect(admin.row('Ben Ito')).toContainText('Suspended');

		await keyOn(admin.button('Actions for Ben Ito'));
		await keyOn(admin.button('Reactivate'));
		await expect(admin.row('Ben Ito')).toContainText('Active');
	});

	await test.step('typed text is not lost without a question, and the focus comes back', async () => {
		await keyOn(admin.button('Add member'));
		await expect(admin.field('E-mail')).toBeFocused();
		await page.keyboard.type('half@');
		await page.keyboard.press('Escape');
		await admin.answer('Discard changes?', 'Cancel');
		await expect(admin.field('E-mail')).toHaveValue('half@');
		await keyOn(admin.button('Cancel'));
		await expect(admin.button('Add member')).toBeFocused();

		await admin.goTo('Organisation');
		await admin.type({ 'Welcome text': 'Hello there' });
		await admin.goTo('Rooms');
		await admin.answer('Discard changes?', 'Discard');
		await admin.sees('No rooms found');
	});

	await test.step('the menu becomes a drawer, and a failed read can be tried again', async () => {
		await page.setViewportSize({ width: 360, height: 640 });
		await page.route('**/api', (route) => route.abort());
		await page.getByRole('button', { name: 'Open the menu' }).click();
		await admin.goTo('Departments');
		await admin.sees('The server did not answer.');
		await page.unroute('**/api');
		await admin.press('Try again');
		await admin.sees('No departments yet');
	});

	await page.getByRole('button', { name: 'Account: Ada Okafor' }).click();
	await page.getByRole('button', { name: 'Sign out' }).click();
	await expect(page.getByLabel('Work e-mail')).toBeVisible();
});
