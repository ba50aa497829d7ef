import { LIMITS } from '@bim/domain';
import sharp from 'sharp';
import { downloadFile, samplePhoto, sampleVideo } from '../../support/media';
import { addColleague, newOrganisation } from '../../support/people';
import { button, goBack, messageRow, openChat, send } from '../chat/chat-page';
import { expect, test } from '../support/fixtures';
import { attach, pickFile } from './attaching';

const WAV_BYTES_PER_SECOND = 32_000;

/** Ada and Ben, each with the same room open on a device of their own. */
async function meetInRoom(openPhone, senderOptions = {}) {
	const { org, admin } = await newOrganisation();
	const ben = await addColleague(admin);
	await admin.call('room.create', { name: 'Site visit', memberIds: [ben.memberId] });
	const [sender, recipient] = await Promise.all([openPhone(admin, senderOptions), openPhone(ben)]);
	for (const page of [sender, recipient]) await openChat(page, 'Site visit');
	return { org, ben, sender, recipient };
}

const sizeOf = (picture) => picture.evaluate(({ naturalWidth, naturalHeight }) => [naturalWidth, naturalHeight]);
const hasRecordedSome = (page) => expect(page.getByRole('timer')).toHaveText(/[1-9]/);

test('acceptance check 6: a ten-second recording is a playable bubble showing 0:10 for the recipient', async ({ openPhone }) => {
	const { org, ben, sender, recipient } = await meetInRoom(openPhone);
	const microphone = button(sender, 'Record a voice message');

	await test.step('sliding left cancels, and so does the bin after a tap', async () => {
		const { x, y } = await microphone.boundingBox();
		await microphone.hover();
		await sender.mouse.down();
		await expect(sender.getByText('Slide to cancel')).toBeVisible();
		await hasRecordedSome(sender);
		await sender.mouse.move(x - 120, y, { steps: 4 });
		await sender.mouse.up();
		await expect(sender.getByRole('timer')).toBeHidden();

		await microphone.click();
		await hasRecordedSome(sender);
		await button(sender, 'Discard recording').click();
	});

	const bubbles = recipient.getByRole('button', { name: /^(Play|Pause) voice message/ });
	await test.step('releasing a hold sends', async () => {
		await microphone.hover();
		await sender.mouse.down();
		await hasRecordedSome(sender);
		await sender.mouse.up();
		await expect(bubbles).toHaveCount(1);
	});

	await microphone.click();
	// The page itself presses Send, since on a busy machine a second can pass on the way from the test to the browser.
	await button(sender, 'Send voice message').evaluate(async (sendButton) => {
		while (document.querySelector('[role=timer]').textContent < '0:10') await new Promise((resolve) => setTimeout(resolve, 20));
		sendButton.click();
	});

	await expect(bubbles).toHaveCount(2);
	const bubble = recipient.getByRole('button', { name: 'voice message, 0:10' });
	await expect(bubble).toContainText('0:10');
	await bubble.click();
	await expect(bubble).toContainText(/0:0[1-8]/);

	const { docs } = await org.collection('media').orderBy('createdAt', 'desc').get();
	expect(docs.map((file) => file.data().mime)).toEqual(['audio/wav', 'audio/wav']);
	const storedSeconds = (await downloadFile(ben, docs[0].id)).length / WAV_BYTES_PER_SECOND;
	expect(Math.abs(storedSeconds - 10)).toBeLessThan(1.5);
});

test('acceptance check 7: a shared location shows a pin at the same coordinates', async ({ openPhone }) => {
	const geolocation = { latitude: 51.50735, longitude: -0.12776 };
	const { sender, recipient } = await meetInRoom(openPhone, { geolocation, permissions: ['geolocation'] });

	await attach(sender, 'Current location');
	await recipient.getByRole('button', { name: /^Location/ }).click();
	await expect(recipient.getByRole('img', { name: 'Map pin at 51.50735, -0.12776' })).toBeVisible();

	await recipient.evaluate(() => (window.open = (url) => void (document.title = url)));
	await button(recipient, 'Open in maps').click();
	await expect(recipient).toHaveTitle(/mlat=51\.507350&mlon=-0\.127760/);
});

test('photos, videos and an avatar reach another device', async ({ openPhone }) => {
	const { sender, recipient } = await meetInRoom(openPhone);

	await test.step('a geotagged photo leaves the device without its location, and arrives upright', async () => {
		const upload = sender.waitForRequest((request) => request.method() === 'PUT');
		await pickFile(sender, () => attach(sender, 'Photo'), await samplePhoto());
		const { format, exif } = await sharp((await upload).postDataBuffer()).metadata();
		expect({ format, exif }).toEqual({ format: 'jpeg' });

		await expect.poll(() => sizeOf(button(recipient, 'Open photo').locator('img'))).toEqual([480, 640]);
		await button(recipient, 'Open photo').click();
		await expect.poll(() => sizeOf(recipient.getByRole('img', { name: 'Photo' }).last())).toEqual([900, 1200]);
		await goBack(recipient);
	});

	await test.step('a file that is no picture is refused', async () => {
		await pickFile(sender, () => attach(sender, 'Photo'), { mime: 'image/jpeg', bytes: Buffer.from('minutes of the meeting') });
		await expect(sender.getByRole('alert')).toContainText('not a picture');
	});

	await test.step('an upload shows its progress, lets text pass, and can be cancelled', async () => {
		await sender.route('**/media/*/1', () => {}, { times: 1 });
		await pickFile(sender, () => attach(sender, 'Video'), sampleVideo(LIMITS.mediaPartBytes + 1));
		await expect(sender.getByRole('progressbar', { name: 'Uploading' })).toHaveAttribute('aria-valuenow', '50');
		await send(sender, 'Wrong clip, sorry');
		await expect(messageRow(recipient, 'Wrong clip, sorry')).toBeVisible();
		await button(sender, 'Cancel upload').click();
		await expect(button(sender, 'Play video')).toBeHidden();
	});

	await test.step('a video plays', async () => {
		await pickFile(sender, () => attach(sender, 'Video'), sampleVideo());
		await expect(button(recipient, 'Play video')).toContainText('0:02');
		await button(recipient, 'Play video').click();
		await expect.poll(() => recipient.locator('video').evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0.2);
		await goBack(recipient);
	});

	await test.step('a video that the browser cannot play is offered as a download', async () => {
		const { mime, bytes } = sampleVideo();
		await pickFile(sender, () => attach(sender, 'Video'), { mime, bytes: bytes.fill(7, 32) });
		await button(recipient, 'Play video').filter({ hasNotText: '0:02' }).click();
		const [download] = await Promise.all([recipient.waitForEvent('download'), button(recipient, 'Open in another app').click()]);
		expect(download.suggestedFilename()).toMatch(/\.mp4$/);
		await goBack(recipient);
	});

	await test.step("a new avatar appears beside its owner's messages", async () => {
		const pictures = recipient.getByTestId('messages').locator('img');
		await expect(pictures).toHaveCount(1);
		await goBack(sender);
		await sender.getByRole('tab', { name: 'Settings' }).click();
		await sender.getByRole('button', { name: 'Ada Okafor' }).click();
		await pickFile(sender, () => button(sender, 'Add photo').click(), await samplePhoto());
		await expect.poll(async () => Promise.all((await pictures.all()).map(sizeOf))).toContainEqual([320, 320]);
	});
});
