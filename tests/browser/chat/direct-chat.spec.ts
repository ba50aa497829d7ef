import { addColleague, newOrganisation } from '../../support/people';
import { expect, test } from '../support/fixtures';
import { actOn, button, chatRow, chooseInSheet, composer, goBack, messageRow, openChat, send, statusOf } from './chat-page';

test('two colleagues talk, each in a browser of their own', async ({ openPhone }) => {
	const { admin } = await newOrganisation();
	const ada = await openPhone(admin, { permissions: ['clipboard-read', 'clipboard-write'] });

	await test.step('acceptance check 1: a new organisation has no conversations', async () => {
		await expect(ada.getByText('No conversations yet')).toBeVisible();
		await expect(button(ada, 'Start a chat')).toBeVisible();
	});

	const engineer = await addColleague(admin, 'Ben Ito', { departmentName: 'Engineering' });
	await addColleague(admin, 'Zoë Park', { departmentName: 'Sales' });
	const ben = await openPhone(engineer, { viewport: { width: 1280, height: 800 } });

	await test.step('the directory is grouped by department and searched without accents', async () => {
		await button(ada, 'Start a chat').click();
		await expect(ada.getByRole('heading', { name: 'Engineering' })).toBeVisible();
		await ada.getByRole('searchbox', { name: 'Search colleagues' }).fill('ZOE');
		await expect(ada.getByRole('heading', { level: 2 })).toHaveText(['Sales']);
		await ada.getByRole('searchbox', { name: 'Search colleagues' }).fill('ito');
		await button(ada, `Ben Ito, ${engineer.email}`).click();
		await expect(ada.getByText('Online', { exact: true })).toBeVisible();
	});

	await test.step('a message is sent, badged, and read beside Chats on a wide window', async () => {
		await send(ada, 'Is the report ready?');
		await expect(statusOf(messageRow(ada, 'Is the report ready?'))).toHaveAccessibleName('Sent');
		await expect(chatRow(ben, 'Ada Okafor')).toHaveAccessibleName(/1 unread, Is the report ready\?/);
		await openChat(ben, 'Ada Okafor');
		await expect(ben.getByRole('heading', { level: 2 })).toHaveText([/Today|New messages/, /Today|New messages/]);
		await expect(chatRow(ben, 'Ada Okafor')).toHaveAccessibleName(/^Ada Okafor, Is the report/);
		await expect(statusOf(messageRow(ada, 'Is the report ready?'))).toHaveAccessibleName('Sent · Read');
	});

	await test.step('typing shows; Shift+Enter breaks the line and Enter sends a quoted reply', async () => {
		await messageRow(ben, 'Is the report ready?').hover();
		await button(ben, 'Reply').click();
		await ben.keyboard.type('Nearly');
		await expect(ada.getByText('Ben Ito is typing…')).toBeVisible();
		await ben.keyboard.press('Shift+Enter');
		await ben.keyboard.type('by noon');
		await ben.keyboard.press('Enter');
		await expect(composer(ben)).toHaveValue('');
		await expect(messageRow(ada, 'Nearly')).toContainText(/Nearly\nby noon/);
		await expect(button(ada, 'Replying to Ada Okafor: Is the report ready?')).toBeVisible();
		await expect(ada.getByText('Ben Ito is typing…')).toBeHidden();
	});

	const question = (page) => messageRow(page, /Is the \w+ ready/).filter({ hasNotText: 'Nearly' });

	await test.step('an edit is marked, and reaches the quote', async () => {
		await actOn(question(ada), 'Edit message');
		await composer(ada).fill('Is the budget ready?');
		await button(ada, 'Save changes').click();
		await expect(question(ben)).toContainText('Is the budget ready? (edited)');
		await expect(button(ben, 'Replying to Ada Okafor: Is the budget ready?')).toBeVisible();
	});

	await test.step('reactions, from the keyboard and from a chip', async () => {
		await question(ben).press('Enter');
		await chooseInSheet(ben, 'React with 👍');
		await ada.getByRole('checkbox', { name: '👍, 1 reaction', checked: false }).click();
		await ben.getByRole('checkbox', { name: '👍, 2 reactions', checked: true }).click();
		await expect(ada.getByRole('checkbox', { name: '👍, 1 reaction' })).toBeChecked();
	});

	await test.step('copy and pin', async () => {
		await actOn(messageRow(ada, 'Nearly'), 'Pin message');
		await button(ben, 'Pinned messages').click();
		await expect(ben.getByRole('button', { name: /Nearly by noon/ })).toBeVisible();
		await button(ben, 'Unpin message').click();
		await expect(ben.getByText('Nothing is pinned')).toBeVisible();
		await goBack(ben);
		await actOn(messageRow(ada, 'Nearly'), 'Copy text');
		expect(await ada.evaluate(() => navigator.clipboard.readText())).toBe('Nearly\nby noon');
	});

	await test.step('a deleted message leaves a marker, also in its quote', async () => {
		await actOn(question(ada), 'Delete message');
		await button(ada, 'Delete').click();
		await expect(button(ben, 'Replying to Ada Okafor: Message deleted')).toBeVisible();
		await expect(ben.getByText('budget')).toHaveCount(0);
	});

	await test.step('markup is drawn, and only safe links are links', async () => {
		await send(ada, '**Agenda** at https://example.com/a <b>raw</b> [x](javascript:alert(1))');
		const row = messageRow(ben, 'Agenda');
		await expect(row.getByText('Agenda', { exact: true })).toHaveCSS('font-weight', '700');
		await expect(row.getByRole('link')).toHaveAttribute('href', 'https://example.com/a');
		await expect(row).toContainText('<b>raw</b> [x](javascript:alert(1))');
	});

	await test.step('Arabic runs right to left in the composer and in the row', async () => {
		await composer(ben).fill('مرحبا PDF جاهز!');
		await expect(composer(ben)).toHaveCSS('direction', 'rtl');
		await composer(ben).press('Enter');
		await expect(messageRow(ada, 'PDF').getByText('مرحبا PDF جاهز!')).toHaveCSS('direction', 'rtl');
	});

	await test.step('past 4,000 characters there is a counter and a refusal, and the text stays', async () => {
		const tooLong = 'word '.repeat(800) + '!';
		await composer(ben).fill(tooLong);
		await composer(ben).press('Enter');
		await expect(ben.getByText('4,001 / 4,000')).toBeVisible();
		await expect(ben.getByText('A message can have at most 4,000 characters.')).toBeVisible();
		await expect(composer(ben)).toHaveValue(tooLong);
	});

	await test.step('a narrowed window keeps the conversation and its draft', async () => {
		await composer(ben).fill('one more thing');
		await ben.setViewportSize({ width: 390, height: 844 });
		await expect(button(ben, 'Back')).toBeVisible();
		await expect(composer(ben)).toHaveValue('one more thing');
	});

	await test.step('mark unread, pin and mute a chat', async () => {
		await button(ben, 'Chat options').click();
		await chooseInSheet(ben, 'Mark as unread');
		await actOn(chatRow(ben, 'Ada Okafor'), 'Pin chat');
		await actOn(chatRow(ben, 'Ada Okafor'), 'Mute');
		await expect(chatRow(ben, 'Ada Okafor')).toHaveAccessibleName(/1 unread, Pinned, Muted, Draft: one more thing/);
	});

	await test.step("the colleague's card", async () => {
		await button(ada, "Ben Ito, colleague's card").first().click();
		await expect(ada.getByText('Engineering')).toBeVisible();
		await expect(ada.getByText(engineer.email)).toBeVisible();
		await goBack(ada);
	});

	await test.step('forward to a colleague with whom there is no chat yet', async () => {
		await actOn(messageRow(ada, 'Nearly'), 'Forward');
		await ada.getByRole('radio', { name: 'Colleagues' }).click();
		await ada.getByRole('button', { name: 'Zoë Park' }).click();
		await button(ada, 'Forward').click();
		await expect(messageRow(ada, 'Forwarded')).toContainText('Nearly');
		await expect(statusOf(messageRow(ada, 'Forwarded'))).toHaveAccessibleName('Sent');
		await goBack(ada);
		await expect(ada.getByTestId('chat')).toHaveCount(2);
		await ada.getByRole('searchbox', { name: 'Search chats' }).fill('zoe');
		await expect(ada.getByTestId('chat')).toHaveText([/Zoë Park/]);
	});
});
