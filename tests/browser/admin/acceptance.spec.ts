import { deviceToken } from '@bim/client';
import { functionsUrl } from '@bim/domain';
import { backend } from '../../support/backend';
import { setPasswordFromMail } from '../../support/mail';
import { samplePhoto, sendFile } from '../../support/media';
import { addColleague, newEmail, newOrganisation, sendText } from '../../support/people';
import { chatRow, chooseInSheet, messageRow, openChat, send } from '../chat/chat-page';
import { expect, test } from '../support/fixtures';
import { addMember, inConsole, onPhone } from './admin-surface';

test('acceptance check 2: an added member is invited, and member.add is audited', async ({ openPhone }) => {
	const { admin: ada } = await newOrganisation();
	const admin = onPhone(await openPhone(ada));

	await addMember(admin, { email: 'noor.example.com', displayName: 'Noor Haddad' });
	await admin.sees('Enter a valid e-mail address.');
	await expect(admin.field('Display name')).toHaveValue('Noor Haddad');
	await admin.choose('Department', 'New department…');
	await admin.type({ 'E-mail': newEmail('noor'), 'Department name': 'Legal' });
	await admin.press('Add and invite');

	await expect(admin.row('Noor Haddad')).toContainText(/Legal.*Invited/);
	await admin.goTo('Audit log');
	await expect(admin.row('Ada Okafor added Noor Haddad')).toContainText('member.add');
});

test('acceptance check 11: the dashboard counts messages and media, and hides the mood of too few', async ({ openPhone, openConsole }) => {
	const { admin: ada } = await newOrganisation();
	const room = await ada.call('room.create', { name: 'Launch', memberIds: [] });
	for (const text of ['one', 'two', 'three', 'four', 'five']) await sendText(ada, room.id, text);
	await sendFile(ada, room.id, await samplePhoto());
	await expect.poll(() => ada.call('dashboard.get', { days: 7 })).toMatchObject({ messages: 6 });

	for (const admin of [onPhone(await openPhone(ada)), inConsole(await openConsole(ada))]) {
		await admin.goTo('Dashboard');
		await admin.shown(/^7 days$/).click();
		const figures = { 'Total users': '1', 'Messages sent': '6', 'Media files sent': '1', 'Active rooms': '1', 'Average mood': '—' };
		for (const [label, figure] of Object.entries(figures)) await expect(admin.tile(label)).toHaveText(figure);
		await admin.sees(/The busiest day was .*, with 6 messages/);
	}
});

test('acceptance check 12: a plain member sees no Admin area, and the API answers 403', async ({ openPhone, openConsole }) => {
	const { admin: ada } = await newOrganisation();
	const ben = await addColleague(ada);
	const [phone, desktop] = await Promise.all([openPhone(ben), openConsole(ben)]);
	const adminTab = phone.getByRole('tab', { name: 'Admin' });

	async function expectShutOut() {
		await expect(phone.getByRole('tab', { name: 'Settings' })).toBeVisible();
		await expect(adminTab).toBeHidden();
		await expect(desktop.getByText('This console is for administrators')).toBeVisible();
		await expect(desktop.getByRole('link')).toHaveCount(0);
		const response = await fetch(`${functionsUrl(backend)}/api`, {
			method: 'POST',
			headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${await deviceToken(ben.connection)}` },
			body: JSON.stringify({ data: { action: 'member.list', input: {} } })
		});
		expect(response.status).toBe(403);
	}

	await expect(chatRow(phone, 'Welcome bot')).toBeVisible();
	await expectShutOut();

	await test.step('a promotion and a demotion take effect at once, open forms included', async () => {
		await ada.call('member.update', { memberId: ben.memberId, role: 'admin' });
		for (const admin of [onPhone(phone), inConsole(desktop)]) {
			await admin.goTo('Members');
			await admin.press('Add member');
			await admin.type({ 'Display name': 'Half typed' });
		}
		await ada.call('member.update', { memberId: ben.memberId, role: 'member' });
		await expectShutOut();
		for (const page of [phone, desktop]) await expect(page.getByLabel('Display name')).toHaveCount(0);
	});
});

test('a colleague added in the console sets a password, is welcomed, and chats with the admin', async ({ openPhone, openConsole }) => {
	const { admin: ada } = await newOrganisation();
	const admin = inConsole(await openConsole(ada));
	const email = newEmail('noor');

	await addMember(admin, { email: ` ${email.toUpperCase()} `, displayName: 'Noor Haddad' });
	await expect(admin.row('Noor Haddad')).toContainText('Invited');

	await setPasswordFromMail(email);
	const [noor, adaOnPhone] = await Promise.all([openPhone({ email }), openPhone(ada)]);
	await expect(chatRow(noor, 'Welcome bot')).toContainText('Welcome to Harbour Works, Noor Haddad!');
	await admin.page.reload();
	await expect(admin.row('Noor Haddad')).toContainText('Active');

	await noor.getByRole('button', { name: 'New chat' }).click();
	await chooseInSheet(noor, 'New direct chat');
	await noor.getByRole('button', { name: 'Ada Okafor' }).click();
	await send(noor, 'Glad to be here');
	await openChat(adaOnPhone, 'Noor Haddad');
	await expect(messageRow(adaOnPhone, 'Glad to be here')).toBeVisible();
	await send(adaOnPhone, 'Welcome aboard');
	await expect(messageRow(noor, 'Welcome aboard')).toBeVisible();
});
