import { PASSWORD, setPasswordFromMail } from '../../support/mail';
import { addColleague, newEmail, newOrganisation, signIn } from '../../support/people';
import { button, chatRow, goBack } from '../chat/chat-page';
import { expect, submitSignIn, test } from '../support/fixtures';
import { answerDialog, expectSignIn, openSetting, openTab } from './settings-page';

test('a member checks in, then looks after their profile, devices, lock and address', async ({ openPhone }) => {
	const { org, admin: ada } = await newOrganisation();
	const ben = await addColleague(ada);
	const lostPhone = await signIn(ben.email, { deviceName: 'Lost phone' });
	const page = await openPhone(ben);
	const moodQuestion = page.getByText('How are you feeling today?');

	await test.step('the mood check-in', async () => {
		await button(page, 'Good, 4 of 5').click();
		await expect(moodQuestion).toBeHidden();
		await expect.poll(async () => (await org.collection('moods').get()).docs.map((entry) => entry.get('score'))).toEqual([4]);
	});

	await test.step('a banner says that notifications are refused', async () => {
		await openTab(page, 'Settings');
		await expect(page.getByText('Notifications are refused for this site')).toBeVisible();
	});

	await test.step('a display name is checked, kept from being lost, and saved', async () => {
		await openSetting(page, 'Profile');
		await page.getByLabel('Display name').fill('x'.repeat(61));
		await button(page, 'Save').click();
		await expect(page.getByRole('alert')).toHaveText('Display name can have at most 60 characters.');
		await page.getByLabel('Display name').fill('Benjamin Itō');
		await goBack(page);
		await answerDialog(page, 'Keep editing');
		await button(page, 'Save').click();
		await expect(button(page, 'Profile: Benjamin Itō')).toBeVisible();
	});

	await test.step('one device is signed out, and then all the others', async () => {
		await openSetting(page, 'Devices');
		await button(page, 'Sign out Lost phone').click();
		await answerDialog(page, 'Sign out');
		await expect(button(page, 'Sign out Lost phone')).toBeHidden();
		await expect(lostPhone.call('device.checkIn', {})).rejects.toMatchObject({ reason: 'notActive' });
		await ben.call('device.checkIn', {});

		await button(page, 'Sign out all other devices').click();
		await answerDialog(page, 'Sign out');
		await expect(page.getByText('You are not signed in anywhere else')).toBeVisible();
		await expect(ben.call('device.checkIn', {})).rejects.toMatchObject({ reason: 'notActive' });
		await goBack(page);
	});

	await test.step('the policy turns the app lock on, and only the password opens it', async () => {
		await ada.call('policy.update', { requireAppLock: true });
		await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
		await expect(page.getByRole('switch', { name: 'App lock' })).toBeDisabled();
		await expect(async () => {
			await page.reload();
			await expect(page.getByText('Your messages are locked')).toBeVisible({ timeout: 10_000 });
		}).toPass();

		await page.getByLabel('Your password').fill('a guess');
		await button(page, 'Unlock').click();
		await expect(page.getByRole('alert')).toHaveText('This is not your password.');
		await expect(chatRow(page, 'Welcome bot')).toHaveCount(0);
		await page.getByLabel('Your password').fill(PASSWORD);
		await button(page, 'Unlock').click();
		await expect(chatRow(page, 'Welcome bot')).toBeVisible();
		await expect(moodQuestion).toBeHidden();
	});

	await test.step("an admin's change of address is declined, and another accepted", async () => {
		await openTab(page, 'Settings');
		await ada.call('member.changeEmail', { memberId: ben.memberId, email: newEmail('stranger') });
		await button(page, 'Decline').click();
		await expect(button(page, 'Decline')).toBeHidden();
		expect(await ada.call('member.get', { memberId: ben.memberId })).toMatchObject({ email: ben.email, pendingEmail: null });

		const email = newEmail('benjamin');
		await ada.call('member.changeEmail', { memberId: ben.memberId, email });
		await button(page, 'Accept').click();
		await answerDialog(page, 'Move my account');
		await expectSignIn(page);
		await expect(() => setPasswordFromMail(email)).toPass();
		await submitSignIn(page, { email });
		await expect(chatRow(page, 'Welcome bot')).toBeVisible();
	});
});
