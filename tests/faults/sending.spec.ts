import { LIMITS } from '@bim/domain';
import { firestore } from '@bim/server';
import { expect } from '@playwright/test';
import { hash } from 'node:crypto';
import { button, composer, openChat, send, statusOf } from '../browser/chat/chat-page';
import { attach, pickFile } from '../browser/rooms/attaching';
import { numbered, twoColleagues } from '../emulator/messaging/scenes';
import { sampleVideo } from '../support/media';
import { readHistory } from '../support/read-history';
import { test } from './device';
import { countOf, untilThereAre } from './moments';
import { killWorkers } from './workers';

const TEXTS = numbered(12);
const CHUNKS_PER_PART = 8;
const PARTS = 6;

async function adaWritingToBen(installPhone) {
	const { org, ada, ben, directId } = await twoColleagues();
	const phone = await installPhone(ada);
	await openChat(phone.page, 'Ben Ito');
	const bensCopies = async () => (await readHistory(ben)).find(({ id }) => id === directId).messages;
	return { org, phone, messages: org.messages(directId), bensCopies };
}

/** Queued offline, they then go one straight after another, so a kill at any moment meets one on its way. */
async function sendInABurst({ context, page }) {
	await context.setOffline(true);
	for (const text of TEXTS) await send(page, text);
	await context.setOffline(false);
}

function unansweredRequestsOf(page, isWanted) {
	const unanswered = [];
	page.on('requestfailed', (request) => isWanted(request) && unanswered.push(request));
	page.on('response', (response) => response.status() >= 500 && isWanted(response.request()) && unanswered.push(response.request()));
	return unanswered;
}

async function expectEachOnceInOrder({ page }, bensCopies) {
	await expect(page.getByTestId('message').getByRole('img', { name: /^Sent/ })).toHaveCount(TEXTS.length);
	await expect(page.getByTestId('message')).toHaveCount(TEXTS.length);
	await expect(composer(page)).toHaveValue('');
	expect((await bensCopies()).map(({ body }) => body.text)).toEqual(TEXTS);
}

test('the functions are killed three times in the middle of sending', async ({ installPhone }) => {
	const { phone, messages, bensCopies } = await adaWritingToBen(installPhone);
	const cutShort = unansweredRequestsOf(phone.page, (request) => request.postData()?.includes('message.send'));
	await sendInABurst(phone);
	for (const count of [2, 5, 8]) {
		await untilThereAre(count, messages);
		killWorkers('api');
	}

	await expectEachOnceInOrder(phone, bensCopies);
	expect(cutShort.length).toBeGreaterThan(0);
});

test('the app is killed in the middle of sending', async ({ installPhone }) => {
	const { phone, messages, bensCopies } = await adaWritingToBen(installPhone);
	// The third message reaches the server, and the app dies before it hears so.
	await phone.page.route('**/api', (route) => (route.request().postData()?.includes(TEXTS[2]) ? route.fetch().catch(() => {}) : route.fallback()));
	await sendInABurst(phone);
	await untilThereAre(3, messages);
	await phone.kill();
	expect(await countOf(messages)).toBeLessThan(TEXTS.length);

	await phone.start();
	await openChat(phone.page, 'Ben Ito');
	await expectEachOnceInOrder(phone, bensCopies);
});

test('the functions, and then the app, are killed in the middle of an upload', async ({ installPhone }) => {
	const { org, phone, messages, bensCopies } = await adaWritingToBen(installPhone);
	const video = sampleVideo(PARTS * LIMITS.mediaPartBytes);
	const cutShort = unansweredRequestsOf(phone.page, (request) => request.method() === 'PUT');
	await pickFile(phone.page, () => attach(phone.page, 'Video'), video);
	await untilThereAre(1, org.collection('media'));
	const [{ ref: file }] = (await org.collection('media').get()).docs;
	const chunks = file.collection('chunks');

	await untilThereAre(CHUNKS_PER_PART + 1, chunks);
	// While the file's document is locked, the worker can store a part but cannot count it.
	await firestore().runTransaction(async (transaction) => {
		const { receivedParts } = (await transaction.get(file)).data();
		await untilThereAre(receivedParts * CHUNKS_PER_PART + 1, chunks);
		killWorkers('media');
	});
	await untilThereAre(3 * CHUNKS_PER_PART + 1, chunks);
	await phone.kill();
	expect(cutShort.length).toBeGreaterThan(0);
	expect(await countOf(messages)).toBe(0);

	await phone.start();
	await openChat(phone.page, 'Ben Ito');
	await expect(button(phone.page, 'Play video')).toHaveCount(1);
	await expect(statusOf(phone.page.getByTestId('message'))).toHaveAccessibleName(/^Sent/);
	expect(await bensCopies()).toMatchObject([{ file: hash('sha256', video.bytes) }]);
	expect([await countOf(org.collection('media')), await countOf(chunks)]).toEqual([1, PARTS * CHUNKS_PER_PART]);
});
