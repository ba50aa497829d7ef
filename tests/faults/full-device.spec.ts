import { expect } from '@playwright/test';
import { chatRow, composer, goBack, messageRow, openChat, send, statusOf } from '../browser/chat/chat-page';
import { attach, pickFile } from '../browser/rooms/attaching';
import { storageOf } from '../browser/security/browser-storage';
import { twoColleagues } from '../emulator/messaging/scenes';
import { sampleVideo } from '../support/media';
import { sendText } from '../support/people';
import { readHistory } from '../support/read-history';
import { test } from './device';

test('a full device still opens, sends and receives, says that it is full, and saves everything once there is room', async ({ installPhone }) => {
	const { ada, ben, directId } = await twoColleagues();
	await sendText(ben, directId, 'Morning');
	const phone = await installPhone(ada);
	const warning = () => phone.page.getByText(/^This device is out of space/).filter({ visible: true });
	await expect.poll(async () => Object.keys((await storageOf(phone.page))['bim-history/entries'])).toContain(`sealed/history/${directId}`);
	await phone.kill();

	await test.step('it starts with no room at all', async () => {
		await phone.start({ isFull: true });
		await openChat(phone.page, 'Ben Ito');
		await expect(messageRow(phone.page, 'Morning')).toBeVisible();
	});

	await test.step('text goes both ways, under a warning', async () => {
		await send(phone.page, 'No room here');
		await expect(statusOf(messageRow(phone.page, 'No room here'))).toHaveAccessibleName(/^Sent/);
		await expect(warning()).toBeVisible();
		await sendText(ben, directId, 'Delete some videos');
		await expect(messageRow(phone.page, 'Delete some videos')).toBeVisible();
	});

	await test.step('a file is refused with the reason', async () => {
		await pickFile(phone.page, () => attach(phone.page, 'Video'), sampleVideo());
		await expect(phone.page.getByText('This device has no room for the file.')).toBeVisible();
	});

	await test.step('a message and a draft that were only in memory outlast a kill once the warning has gone', async () => {
		await phone.context.setOffline(true);
		await send(phone.page, 'Written in a tunnel');
		await composer(phone.page).fill('about Friday');
		await goBack(phone.page);
		await expect(chatRow(phone.page, 'Ben Ito')).toContainText('about Friday');
		await expect(warning()).toBeVisible();
		await phone.limitStorage();
		await expect(warning()).toBeHidden();
		await phone.kill();

		await phone.start();
		await openChat(phone.page, 'Ben Ito');
		await expect(composer(phone.page)).toHaveValue('about Friday');
		await expect(statusOf(messageRow(phone.page, 'Written in a tunnel'))).toHaveAccessibleName(/^Sent/);
	});

	const { messages } = (await readHistory(ben)).find(({ id }) => id === directId);
	expect(messages.map(({ body }) => body.text)).toEqual(['Morning', 'No room here', 'Delete some videos', 'Written in a tunnel']);
});
