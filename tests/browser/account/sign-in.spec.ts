import { mailsTo, setPasswordFromMail } from '../../support/mail';
import { addColleague, newEmail, newOrganisation, sendText } from '../../support/people';
import { button, chatRow, composer, goBack, messageRow, openChat, send } from '../chat/chat-page';
import { expect, submitSignIn, test } from '../support/fixtures';
import { answerDialog, expectSignIn, openTab, storedNames } from './settings-page';

const NOT_ACTIVE = 'Your account is not active in this organisation.';

test('acceptance check 3: an invited member signs in for the first time, becomes active and is welcomed by the bot', async ({ openPhone }) => {
	const { admin } = await newOrganisation();
	const email = newEmail('noor');
	const { id: memberId } = await admin.call('member.add', { email, displayName: 'Noor Haddad', role: 'member' });
	const page = await openPhone(null);

	await test.step('without a password yet, they ask for the link again', async () => {
		await submitSignIn(page, { email: email.toUpperCase(), password: 'a guess' });
		await expect(page.getByRole('alert')).toContainText('The password may be wrong');
		await button(page, 'Forgot password, or first time here?').click();
		await expect(page.getByRole('button', { name: /^Send the link again in \d+ s$/ })).toBeDisabled();
		expect(await mailsTo(email)).toHaveLength(2);
		expect(await admin.call('member.get', { memberId })).toMatchObject({ status: 'invited' });
	});

	await setPasswordFromMail(email, 'a password of my own');
	await page.getByLabel('Password', { exact: true }).fill('a password of my own');
	await page.keyboard.press('Enter');

	await expect(page.getByTestId('chat')).toHaveCount(1);
	await openChat(page, 'Welcome bot');
	await expect(messageRow(page, 'Welcome to Harbour Works')).toBeVisible();
	expect(await admin.call('member.get', { memberId })).toMatchObject({ status: 'active' });
});

test('acceptance check 4: a suspended member is wiped at once, and cannot sign in again', async ({ openPhone }) => {
	const { admin: ada } = await newOrganisation();
	const ben = await addColleague(ada);
	const room = await ada.call('room.create', { name: 'Launch', memberIds: [ben.memberId] });
	await sendText(ada, room.id, 'Before the suspension');
	const page = await openPhone(ben);
	await openChat(page, 'Launch');
	await expect(messageRow(page, 'Before the suspension')).toBeVisible();

	await test.step('the open app returns to Sign-in and keeps nothing', async () => {
		await ada.call('member.suspend', { memberId: ben.memberId });
		const suspendedAt = Date.now();
		const signInShown = page.waitForFunction(() => document.querySelector('[aria-label="Work e-mail"]') && Date.now());
		await sendText(ada, room.id, 'After the suspension');

		// Sign-in shows only once the wipe has finished.
		const wipeMs = (await (await signInShown).jsonValue()) - suspendedAt;
		expect(wipeMs).toBeLessThan(2000);
		expect(await storedNames(page)).toEqual([]);
	});

	await submitSignIn(page, ben);
	await expect(page.getByText(NOT_ACTIVE, { exact: true })).toBeVisible();
	await expect(page.getByTestId('chat')).toHaveCount(0);
	expect(await storedNames(page)).toEqual([]);
});

test('signing out asks about unsent messages, and the next person sees nothing of the last', async ({ openPhone }) => {
	const { admin: ada } = await newOrganisation();
	const ben = await addColleague(ada);
	const room = await ben.call('room.create', { name: 'Salaries', memberIds: [] });
	await sendText(ben, room.id, 'Only for Ben');
	const page = await openPhone(ben);
	await openChat(page, 'Salaries');
	await expect(messageRow(page, 'Only for Ben')).toBeVisible();

	await test.step('history is kept under a key that no script can export', async () => {
		await expect.poll(() => storedNames(page)).toEqual(expect.arrayContaining([expect.stringMatching(/^bim-history\/sealed\//)]));
		const isExtractable = await page.evaluate(async () => {
			const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
			const database = await resultOf(indexedDB.open('bim-keys'));
			return (await resultOf(database.transaction('keys').objectStore('keys').get('device-key'))).extractable;
		});
		expect(isExtractable).toBe(false);
	});

	await test.step('offline, with a message waiting and a draft', async () => {
		await page.context().setOffline(true);
		await expect(page.getByText('Offline — messages will send when connected')).toBeVisible();
		await send(page, 'Never sent');
		await composer(page).fill('Half a thought');
		await goBack(page);
		await openTab(page, 'Settings');
		await button(page, 'Sign out').click();
		await expect(page.getByRole('dialog')).toContainText('One message has not been sent');
		await answerDialog(page, 'Delete and sign out');
		await expectSignIn(page);
		expect(await storedNames(page)).toEqual([]);
	});

	await page.context().setOffline(false);
	await submitSignIn(page, ada);
	await expect(page.getByText('No conversations yet')).toBeVisible();
	await expect(page.locator('body')).not.toContainText(/Salaries|Only for Ben|Never sent|Half a thought/);

	await test.step('the new sign-in is live, and outlasts a restart', async () => {
		await sendText(ben, (await ben.call('direct.open', { memberId: ada.memberId })).id, 'Hello Ada');
		await expect(chatRow(page, 'Ben Ito')).toContainText('Hello Ada');
		await page.reload();
		await expect(chatRow(page, 'Ben Ito')).toContainText('Hello Ada');
		await expect(page.getByTestId('chat')).toHaveCount(1);
	});
});
