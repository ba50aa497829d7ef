import { numbered, seedMessages, twoColleagues } from '../../emulator/messaging/scenes';
import { sendText } from '../../support/people';
import { expect, test } from '../support/fixtures';
import { button, chooseInSheet, composer, goBack, messageRow, openChat, send } from './chat-page';

const line = (page, text) => page.getByTestId('messages').getByText(text, { exact: true });

/** Where an element stands once it has not moved for a run of frames. */
function restingTop(locator) {
	return locator.evaluate(async (element) => {
		let top;
		for (let stillFrames = 0; stillFrames < 15; stillFrames++) {
			await new Promise(requestAnimationFrame);
			if (element.getBoundingClientRect().top !== top) stillFrames = 0;
			top = element.getBoundingClientRect().top;
		}
		return top;
	});
}

async function expectAt(locator, top) {
	expect(Math.abs((await restingTop(locator)) - top)).toBeLessThanOrEqual(2);
}

/** Puts a finger on an element, and gives the functions that move and lift it. */
async function touch(locator) {
	const session = await locator.page().context().newCDPSession(locator.page());
	const y = (await restingTop(locator)) + 8;
	const report = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
	await report('touchStart', [{ x: 320, y }]);
	return { moveTo: (x) => report('touchMove', [{ x, y }]), lift: () => report('touchEnd', []) };
}

test('a long history is read, searched and answered', async ({ openPhone }) => {
	const { org, ada, ben, directId } = await twoColleagues();
	const [, , cafeId] = await seedMessages(org, directId, ben, ['hello', '明天的会议取消了', 'Meet at the Café?', ...numbered(260)]);
	const page = await openPhone(ada, { hasTouch: true });
	await openChat(page, 'Ben Ito');
	const list = page.getByTestId('messages');

	await test.step('the list opens at the newest message and follows arrivals there', async () => {
		await expect(line(page, 'message 260')).toBeInViewport();
		await sendText(ben, directId, `${'a tall one\n'.repeat(12)}ends here`);
		await sendText(ben, directId, 'message 261');
		await expect(line(page, 'message 261')).toBeInViewport({ ratio: 1 });
		await restingTop(line(page, 'message 261'));
	});

	await test.step('further up, the view stays put when a message arrives, and after a visit to another screen', async () => {
		await list.evaluate((element) => (element.scrollTop -= 380));
		const top = await restingTop(line(page, 'message 245'));
		await sendText(ben, directId, 'message 262');
		await expect(button(page, '1 new message')).toBeVisible();
		await expectAt(line(page, 'message 245'), top);

		await button(page, 'Search this conversation').click();
		await expect(page.getByText('Find a message')).toBeVisible();
		await goBack(page);
		await expectAt(line(page, 'message 245'), top);
	});

	await test.step('the view stays put when the previous 50 load', async () => {
		const top = await restingTop(line(page, 'message 238'));
		const height = await list.evaluate((element) => ((element.scrollTop -= 400), element.scrollHeight));
		await expect.poll(() => list.evaluate((element) => element.scrollHeight)).toBeGreaterThan(height + 500);
		await expectAt(line(page, 'message 238'), top + 400);
		await button(page, '1 new message').click();
		await expect(line(page, 'message 262')).toBeInViewport();
		await expect(button(page, '1 new message')).toBeHidden();
	});

	await test.step('a quote leads to its original, far back, and sending returns to the newest', async () => {
		await sendText(ben, directId, 'Still on?', { replyToId: cafeId });
		await button(page, 'Replying to Ben Ito: Meet at the Café?').click();
		await expect(line(page, 'message 1')).toBeInViewport();
		await expect(button(page, 'Jump to latest')).toBeVisible();
		await send(page, 'Yes');
		await expect(line(page, 'Yes')).toBeInViewport();
		await expect(button(page, 'Jump to latest')).toBeHidden();
	});

	await test.step('a swipe to the left replies, and a long press opens the menu', async () => {
		const swipe = await touch(line(page, 'message 262'));
		for (let x = 305; x >= 170; x -= 15) await swipe.moveTo(x);
		await swipe.lift();
		await expect(button(page, 'Cancel reply')).toBeVisible();
		await send(page, 'Noted');
		await expect(button(page, 'Replying to Ben Ito: message 262')).toBeVisible();

		const press = await touch(line(page, 'Yes'));
		await expect(button(page, 'Edit message')).toBeVisible();
		await press.lift();
		await chooseInSheet(page, 'Edit message');
		await expect(composer(page)).toHaveValue('Yes');
		await button(page, 'Cancel editing').click();
	});

	await test.step('search in one conversation reaches older history, whatever the accents', async () => {
		await button(page, 'Search this conversation').click();
		await page.getByRole('searchbox').fill('cafe');
		await expect(page.getByTestId('match')).toHaveText(['Café']);
		await goBack(page);
		await goBack(page);
	});

	await test.step('search across conversations finds Chinese, and a hit leads to its place', async () => {
		await button(page, 'Search messages').click();
		await page.getByRole('searchbox').fill('会议');
		await expect(page.getByTestId('match')).toHaveText(['会议']);
		await page.getByRole('searchbox').fill('message 58');
		await page.getByRole('button', { name: /message 58$/ }).click();
		await restingTop(line(page, 'message 58'));
		await expect(line(page, 'message 58')).toBeInViewport();
		await goBack(page);
	});

	await test.step('a room has notices and mentions, and is read-only once archived', async () => {
		const { id } = await ben.call('room.create', { name: 'Launch', memberIds: [ada.memberId] });
		await openChat(page, 'Launch');
		await expect(messageRow(page, 'Ben Ito created')).toBeVisible();
		await composer(page).pressSequentially('Thanks @be');
		await page.getByRole('button', { name: 'Mention Ben Ito' }).click();
		await page.keyboard.type('for this');
		await page.keyboard.press('Enter');
		await expect(messageRow(page, 'Thanks @Ben Ito for this').getByText('@Ben Ito', { exact: true })).toHaveCSS('font-weight', '600');

		await ben.call('room.archive', { conversationId: id });
		await expect(page.getByText('This room is archived, so it is read-only.')).toBeVisible();
		await button(page, 'Launch, room details').click();
		await expect(page.getByRole('heading', { name: 'Room details' })).toBeVisible();
	});
});
