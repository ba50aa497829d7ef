import { addColleague, newOrganisation, sendText } from '../../support/people';
import { button, goBack, messageRow } from '../chat/chat-page';
import { expect, test } from '../support/fixtures';
import { expectSignIn, openSetting } from './settings-page';

/** Keeps each real notification in `window.shown`, from when the browser reports it as shown until it is closed. */
function recordNotifications() {
	window.shown = [];
	window.Notification = new Proxy(Notification, {
		construct(Real, details) {
			const notification = new Real(...details);
			notification.addEventListener('show', () => window.shown.push(notification));
			notification.addEventListener('close', () => (window.shown = window.shown.filter((other) => other !== notification)));
			return notification;
		}
	});
}

/** Under Playwright a tab stays in view even when its window is minimised, so the page is told as a browser would tell it. */
const setVisibility = (page, state) =>
	page.evaluate((value) => {
		Object.defineProperty(document, 'visibilityState', { value, configurable: true });
		document.dispatchEvent(new Event('visibilitychange'));
	}, state);

test('acceptance check 9: in the background with mentions and direct only, a room message shows no push and a direct one does', async ({
	openPhone
}) => {
	const { org, admin: ada } = await newOrganisation();
	const ben = await addColleague(ada);
	const room = await ada.call('room.create', { name: 'Launch', memberIds: [ben.memberId] });
	const direct = await ada.call('direct.open', { memberId: ben.memberId });
	const page = await openPhone(ben, { permissions: ['notifications'], prepare: (context) => context.addInitScript(recordNotifications) });

	const stored = (collection, field) => expect.poll(async () => (await org.collection(collection).doc(ben.memberId).get()).get(field));
	const shown = () => expect.poll(() => page.evaluate(() => window.shown.map(({ body, silent }) => ({ body, silent }))));
	const leaseCount = () =>
		expect.poll(async () => Object.keys((await org.collection('presence').doc(ben.memberId).get()).get('leases') ?? {}).length);

	async function leaveTheApp() {
		await leaseCount().toBe(1);
		await setVisibility(page, 'hidden');
		await leaseCount().toBe(0);
	}

	await openSetting(page, 'Notifications');
	await page.getByRole('radio', { name: 'Mentions and direct only' }).click();
	await stored('settings', 'notifyMode').toBe('mentionsDirect');
	await expect.poll(async () => (await org.devices.get()).docs.some((device) => device.get('pushToken'))).toBe(true);
	await leaveTheApp();

	await sendText(ada, room.id, 'Stand-up moves to ten');
	await sendText(ada, direct.id, 'Do you have a minute?');
	await shown().toEqual([{ body: 'Ada Okafor: Do you have a minute?', silent: false }]);

	await test.step('a tap opens the conversation', async () => {
		await page.evaluate(() => window.shown[0].dispatchEvent(new Event('click')));
		await setVisibility(page, 'visible');
		await expect(messageRow(page, 'Do you have a minute?')).toBeVisible();
		await goBack(page);
	});

	await test.step('a mention in quiet hours arrives silently', async () => {
		const inHours = (hours) => page.evaluate((ahead) => new Date(Date.now() + ahead).toTimeString().slice(0, 5), hours * 3_600_000);
		const [start, end] = [await inHours(-1), await inHours(1)];
		await openSetting(page, 'Notifications');
		await page.getByRole('switch', { name: 'Quiet hours' }).click();
		await page.getByLabel('Start', { exact: true }).fill(start);
		await page.getByLabel('End', { exact: true }).fill(end);
		await stored('settings', 'quietEnd').toBe(end);
		await leaveTheApp();

		await sendText(ada, room.id, '@Ben Ito over to you', { mentions: [{ memberId: ben.memberId, name: 'Ben Ito' }] });
		await shown().toEqual([{ body: 'Ada Okafor in Launch: @Ben Ito over to you', silent: true }]);
	});

	await test.step('signing out takes the notifications away', async () => {
		await setVisibility(page, 'visible');
		await goBack(page);
		await button(page, 'Sign out').click();
		await expectSignIn(page);
		await shown().toEqual([]);
	});
});
