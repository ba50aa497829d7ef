import { deviceToken } from '@bim/client';
import { auth, firestore, runAction } from '@bim/server';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { freshKeyring, keyBinding, Keyring, storedKeyring } from '../../../libs/server/src/keys/keyring';
import { unwrapKey } from '../../../libs/server/src/keys/master-secret';
import { canariesIn } from '../../support/canary';
import { dumpBelow } from '../../support/dump';
import { fullOrganisation, uniqueText } from '../../support/full-organisation';
import { PASSWORD } from '../../support/mail';
import { sendText } from '../../support/people';
import { startReceiver } from '../../support/receiver';

let receiver;
let scene;
let canaries;

beforeAll(async () => {
	// It turns the location's event down, so that one delivery is still waiting, or has failed, when the database is searched.
	receiver = await startReceiver(async ({ data }) => (data.kind === 'location' ? 503 : 200));
	scene = await fullOrganisation(receiver.url);
	const { org, ada, directId, content } = scene;
	const { keys } = await ada.call('conversation.keys', { conversationIds: [directId] });
	canaries = {
		...content,
		refusedText: uniqueText('refused'),
		password: PASSWORD,
		deviceToken: await deviceToken(ada.connection),
		conversationKey: Buffer.from(keys[directId][1], 'base64'),
		organisationKey: await unwrapKey(keyBinding(org, 1), (await storedKeyring(org)).versions[1].wrapped),
		auditKey: (await freshKeyring(org)).auditKey,
		masterSecret: Buffer.from(process.env.BIM_MASTER_SECRET, 'base64url')
	};
});

afterAll(() => receiver.close());

async function database() {
	const roots = await firestore().listCollections();
	expect(roots.map(({ id }) => id)).toEqual(['accounts', 'orgs']);
	const accounts = await firestore().collection('accounts').where('email', 'in', [scene.ada.email, scene.ben.email]).get();
	return [await dumpBelow(scene.org.ref), accounts.docs.map((account) => account.data())];
}

it('finds no content, key or token in the database', async () => {
	await expect.poll(() => canariesIn(receiver.deliveries, canaries)).toEqual(['forwarded', 'lat', 'lng']);
	expect(canariesIn(await database(), { ...canaries, roomName: 'Launch', address: scene.ben.email })).toEqual(['roomName', 'address']);
});

it('finds none in the logs either, also after a refusal and a fault', async () => {
	const { org, ada, roomId } = scene;
	await expect(sendText(ada, roomId, canaries.refusedText.repeat(200))).rejects.toMatchObject({ reason: 'invalid' });
	await org.conversations.doc('broken').set({ type: 'room' });
	await expect(sendText(ada, 'broken', canaries.refusedText)).rejects.toMatchObject({ name: 'UnansweredError' });

	const readLog = () => readFile(process.env.BIM_EMULATOR_LOG, 'utf8');
	await expect.poll(readLog).toContain('An action failed with TypeError');
	expect(canariesIn(await readLog(), canaries)).toEqual([]);
});

it('finds what is sent while the cipher is bypassed', async () => {
	const unchanged = async (bytes) => bytes;
	const bypass = vi.spyOn(Keyring.prototype, 'keysFor').mockReturnValue({ current: 1, at: () => ({ encrypt: unchanged, decrypt: unchanged }) });
	const token = await auth().verifyIdToken(canaries.deviceToken);
	const send = (input) => runAction(token, { action: 'message.send', input: { id: randomUUID(), conversationId: scene.directId, ...input } });
	await send({ kind: 'text', text: canaries.text });
	await send({ kind: 'location', lat: Number(canaries.lat), lng: Number(canaries.lng) });
	bypass.mockRestore();

	expect(canariesIn(await database(), canaries)).toEqual(['text', 'lat', 'lng']);
});

it.each(['base64', 'base64url', 'hex'])('would find every canary in %s, wherever it starts', (encoding) => {
	for (const prefix of ['', '"', '{"']) {
		const encoded = Object.values(canaries).map((canary) => `x${Buffer.concat([Buffer.from(prefix), Buffer.from(canary)]).toString(encoding)}`);
		expect(canariesIn(encoded, canaries)).toEqual(Object.keys(canaries));
	}
});
