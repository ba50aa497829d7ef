import { canariesIn } from '../../support/canary';
import { fullOrganisation, uniqueText } from '../../support/full-organisation';
import { PASSWORD } from '../../support/mail';
import { addColleague, newOrganisation, sendText } from '../../support/people';
import { startReceiver } from '../../support/receiver';
import { button, composer, goBack, messageRow, openChat, send } from '../chat/chat-page';
import { expect, test } from '../support/fixtures';
import { storageOf } from './browser-storage';

const FILES = ['avatar', 'image', 'voice', 'video', 'thumbnail'];
const KEPT_ON_A_DEVICE = ['text', 'edit', 'reply', 'forwarded', 'preview', 'post', 'reaction', 'lat', 'lng', ...FILES, 'draft', 'unsent'];

const storedFiles = async (page) => Object.keys((await storageOf(page))['bim-media/parts']).filter((name) => name.endsWith('.label'));

/** Makes the page store things as they are. What the server sealed still opens. */
function bypassCipher() {
	if (!isSecureContext) return;
	const decrypt = crypto.subtle.decrypt.bind(crypto.subtle);
	const unchanged = async (_algorithm, _key, bytes) => bytes.slice().buffer;
	crypto.subtle.encrypt = unchanged;
	crypto.subtle.decrypt = (...args) => decrypt(...args).catch(() => unchanged(...args));
}

async function lookAtEverything(page, { reply, draft, unsent }) {
	await openChat(page, 'Launch');
	await page.getByRole('button', { name: /^Play voice message/ }).click();
	await expect(button(page, 'Open photo').locator('img')).toBeVisible();
	await button(page, 'Open photo').click();
	await expect(page.getByRole('img', { name: 'Photo' }).last()).toBeVisible();
	await goBack(page);
	await button(page, 'Play video').click();
	await expect(page.locator('video')).toBeVisible();
	await goBack(page);
	await goBack(page);

	await openChat(page, 'Ada Okafor');
	await expect(messageRow(page, reply)).toBeVisible();
	await expect.poll(() => storedFiles(page)).toHaveLength(FILES.length);
	await page.context().setOffline(true);
	await send(page, unsent);
	await expect(messageRow(page, unsent)).toBeVisible();
	await composer(page).fill(draft);
	await goBack(page);
}

test("a browser's storage and console give no content away, and would if the cipher were bypassed", async ({ openPhone }) => {
	const receiver = await startReceiver();
	const { ben, directId, content } = await fullOrganisation(receiver.url, { videoBytes: 100_000 });
	const { keys } = await ben.call('conversation.keys', { conversationIds: [directId] });
	const typed = { draft: uniqueText('draft'), unsent: uniqueText('unsent'), password: PASSWORD };
	const canaries = { ...content, ...typed, conversationKey: Buffer.from(keys[directId][1], 'base64') };

	const logged = [];
	const sealed = await openPhone(ben, { prepare: (context) => context.on('console', (message) => logged.push(message.text())) });
	await lookAtEverything(sealed, canaries);
	const bypassed = await openPhone(ben, { prepare: (context) => context.addInitScript(bypassCipher) });
	await lookAtEverything(bypassed, canaries);

	await expect.poll(async () => canariesIn(await storageOf(bypassed), canaries)).toEqual(KEPT_ON_A_DEVICE);
	expect(canariesIn([await storageOf(sealed), logged], { ...canaries, roomName: 'Launch', colleague: 'Okafor' })).toEqual([]);
	receiver.close();
});

test('a tampered, moved or re-attributed body is one "could not be verified" row, and the rest works', async ({ openPhone }) => {
	const { org, admin } = await newOrganisation();
	const ben = await addColleague(admin);
	const { id: directId } = await admin.call('direct.open', { memberId: ben.memberId });
	const { id: roomId } = await admin.call('room.create', { name: 'Launch', memberIds: [ben.memberId] });
	const stored = async (text, conversationId = directId) =>
		org
			.messages(conversationId)
			.doc((await sendText(admin, conversationId, text)).id)
			.get();

	const first = await stored('Pay 100');
	const tampered = await stored('tampered');
	await tampered.ref.update({ 'body.data': `AAAAAAAA${tampered.get('body.data').slice(8)}` });
	await (await stored('re-attributed')).ref.update({ senderId: ben.memberId });
	await (await stored('overwritten')).ref.update({ body: first.get('body') });
	await (await stored('replaced')).ref.update({ body: { text: 'Pay 900' } });
	const moved = await stored('from the room', roomId);
	await org.messages(directId).doc(moved.id).set(moved.data());
	const last = await stored('Thanks');

	const page = await openPhone(ben);
	await openChat(page, 'Ada Okafor');
	const unverified = /This message could not be verified/;
	await expect(messageRow(page, unverified)).toHaveCount(5);
	await expect(messageRow(page, /Pay|Thanks|tampered|attributed|from the room/)).toHaveCount(2);

	await last.ref.update({ kind: 'system', updatedAt: new Date() });
	await expect(page.getByTestId('messages').getByText(unverified)).toHaveCount(6);
	await sendText(admin, directId, 'Still there?');
	await expect(messageRow(page, 'Still there?')).toBeVisible();
});
