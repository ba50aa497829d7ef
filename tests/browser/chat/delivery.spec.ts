import { storedMessages, twoColleagues } from '../../emulator/messaging/scenes';
import { sendText } from '../../support/people';
import { storageOf } from '../security/browser-storage';
import { expect, test } from '../support/fixtures';
import { actOn, chatRow, composer, goBack, messageRow, openChat, send, statusOf } from './chat-page';

const OFFLINE_BAR = 'Offline — messages will send when connected';

test('messages and drafts outlast a poor signal and a killed app', async ({ openPhone, phoneUrl }) => {
	const { org, directId, ...people } = await twoColleagues();
	await sendText(people.ben, directId, 'Morning');
	const [ada, ben] = await Promise.all([openPhone(people.ada), openPhone(people.ben)]);
	await openChat(ada, 'Ben Ito');
	await openChat(ben, 'Ada Okafor');

	await test.step('acceptance check 8: a message sent offline goes exactly once', async () => {
		await ada.context().setOffline(true);
		await expect(ada.getByText(OFFLINE_BAR)).toBeVisible();
		await send(ada, 'hi');
		await send(ada, 'never mind');
		await expect(statusOf(messageRow(ada, 'hi'))).toHaveAccessibleName('Sending');
		await actOn(messageRow(ada, 'never mind'), 'Cancel sending');

		await ada.context().setOffline(false);
		await expect(statusOf(messageRow(ada, 'hi'))).toHaveAccessibleName(/^Sent/);
		await expect(messageRow(ben, 'hi')).toHaveCount(1);
		await expect(ada.getByTestId('message')).toHaveCount(2);
		expect(await storedMessages(org, directId)).toHaveLength(2);
	});

	await test.step('three unanswered attempts fail a message, and a tap retries it', async () => {
		let attempts = 0;
		await ada.route('**/api', (route) => {
			if (route.request().postData()?.includes('message.send')) attempts += 1;
			return route.abort();
		});
		await send(ada, 'are you there?');
		await expect(statusOf(messageRow(ada, 'are you there?'))).toHaveAccessibleName('Failed');
		expect(attempts).toBe(3);
		await ada.unroute('**/api');
		await messageRow(ada, 'are you there?').click();
		await expect(messageRow(ben, 'are you there?')).toHaveCount(1);
	});

	const laptop = await openPhone(people.ada);

	await test.step('acceptance check 10: a second device loads the conversations and their history', async () => {
		await openChat(laptop, 'Ben Ito');
		for (const text of ['Morning', 'hi', 'are you there?']) await expect(messageRow(laptop, text)).toBeVisible();
	});

	await test.step('what one device sends shows in Chats on the other, with no badge', async () => {
		await goBack(ada);
		await send(laptop, 'done');
		await expect(chatRow(ada, 'Ben Ito')).toHaveAccessibleName(/^Ben Ito, You: done/);
		await laptop.close();
	});

	await test.step('after a kill with no server in reach, the history and the draft are back', async () => {
		await openChat(ada, 'Ben Ito');
		const storedDrafts = async () => (await storageOf(ada))['bim-settings/entries']['sealed/persist:drafts'];
		const before = await storedDrafts();
		await composer(ada).fill('about Friday');
		await expect.poll(storedDrafts).not.toBe(before);

		const isBackend = (url) => url.origin !== new URL(phoneUrl).origin;
		await ada.route(isBackend, (route) => route.abort());
		await ada.reload();
		await openChat(ada, 'Ben Ito');
		await expect(messageRow(ada, 'Morning')).toBeVisible();
		await expect(composer(ada)).toHaveValue('about Friday');
		await expect(ada.getByText(OFFLINE_BAR)).toBeVisible();
		await ada.unroute(isBackend);
	});

	await test.step('a chat with a suspended colleague is read-only, with the reason', async () => {
		await people.ada.call('member.suspend', { memberId: people.ben.memberId });
		await expect(ada.getByText("This colleague's account is suspended, so the chat is read-only.")).toBeVisible();
		await expect(composer(ada)).toBeHidden();
	});

	await test.step('a removed colleague’s messages read "Former member"', async () => {
		await people.ada.call('member.remove', { memberId: people.ben.memberId });
		await expect(messageRow(ada, 'Morning')).toContainText('Former member');
		await expect(messageRow(ada, 'Morning')).not.toContainText('Ben Ito');
	});
});
