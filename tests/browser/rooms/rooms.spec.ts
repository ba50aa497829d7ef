import { addColleague, newOrganisation } from '../../support/people';
import { button, chatRow, chooseInSheet, composer, messageRow, openChat, send, statusOf } from '../chat/chat-page';
import { expect, test } from '../support/fixtures';

const choose = (page, name) => page.getByRole('checkbox', { name }).click();
const openDetails = (page) => page.getByRole('button', { name: /room details$/ }).click();
const agree = (page, label) => button(page.getByRole('dialog'), label).click();

test('acceptance check 5: a room across departments gets text in real time, and its owner runs it', async ({ openPhone }) => {
	const { org, admin } = await newOrganisation();
	const ben = await addColleague(admin, 'Ben Ito', { departmentName: 'Engineering' });
	const cho = await addColleague(admin, 'Cho Park', { departmentName: 'Sales' });
	const [bens, chos, adas] = await Promise.all([ben, cho, admin].map((person) => openPhone(person)));

	await test.step('a room needs a name, and the refusal loses nothing', async () => {
		await button(bens, 'New chat').click();
		await chooseInSheet(bens, 'New room');
		await bens.getByLabel('Description').fill('Everything about the spring launch');
		await choose(bens, 'Cho Park');
		await choose(bens, 'Ada Okafor');
		await button(bens, 'Create').click();
		await expect(bens.getByText('Room name is needed.')).toBeVisible();
		await bens.getByLabel('Room name').fill('Launch');
		await button(bens, 'Create').click();
	});

	await test.step('every member sees the text, and its status becomes sent', async () => {
		for (const page of [chos, adas]) await openChat(page, 'Launch');
		await send(bens, 'Kick-off at ten');
		for (const page of [chos, adas]) await expect(messageRow(page, 'Kick-off at ten')).toContainText('Ben Ito');
		await expect(statusOf(messageRow(bens, 'Kick-off at ten'))).toHaveAccessibleName(/^Sent/);
	});

	await test.step('a plain member can mute the room, but not manage it', async () => {
		await openDetails(chos);
		await expect(chos.getByText('Everything about the spring launch').filter({ visible: true })).toBeVisible();
		await chos.getByRole('switch', { name: 'Mute' }).click();
		await expect(chos.getByRole('switch', { name: 'Mute' })).toBeChecked();
		await expect(chos.getByRole('button', { name: /^(Rename|Add members|Archive|Remove)/ })).toHaveCount(0);
	});

	await test.step('members are told when a webhook receives the room', async () => {
		await expect(chos.getByText(/webhook/)).toBeHidden();
		await org.ref.update({ webhookActive: true });
		await expect(chos.getByText(/webhook/)).toBeVisible();
		await org.ref.update({ webhookActive: false });
	});

	await test.step("a removed member's app drops the room, and it returns renamed with its history", async () => {
		await openDetails(bens);
		await button(bens, 'Remove Cho Park').click();
		await agree(bens, 'Remove');
		await button(chos, 'Back to Chats').click();
		await expect(chatRow(chos, 'Launch')).toBeHidden();

		await bens.getByRole('button', { name: 'Rename' }).click();
		await bens.getByLabel('Room name').fill('Spring launch');
		await button(bens, 'Save').click();
		await button(bens, 'Add members').click();
		await choose(bens, 'Cho Park');
		await button(bens, 'Add 1 member').click();
		await openChat(chos, 'Spring launch');
		await expect(messageRow(chos, 'Kick-off at ten')).toBeVisible();
		await expect(messageRow(chos, 'Ben Ito added Cho Park.')).toBeVisible();
	});

	await test.step('an archived room is read-only until it is unarchived', async () => {
		await button(bens, 'Archive room').click();
		await agree(bens, 'Archive');
		await expect(composer(chos)).toBeHidden();
		await button(bens, 'Unarchive room').click();
		await expect(composer(chos)).toBeVisible();
	});

	await test.step('the owner leaves, and the longest-standing member takes over', async () => {
		await button(bens, 'Leave room').click();
		await agree(bens, 'Leave');
		await expect(messageRow(chos, 'Ben Ito left. Ada Okafor now owns the room.')).toBeVisible();
		await expect(button(bens, 'New chat')).toBeVisible();
		await expect(chatRow(bens, 'Spring launch')).toBeHidden();
	});
});
