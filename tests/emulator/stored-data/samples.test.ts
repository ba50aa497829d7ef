import { connectInMemory, requestPasswordReset } from '@bim/client';
import { functionsUrl } from '@bim/domain';
import { beginLegalExport, MASTER_SECRET_NAME, Org, restore } from '@bim/server';
import { selectChatIds, selectDraft, selectUnsentCount } from '@bim/state';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { backend } from '../../support/backend';
import { setPasswordFromMail } from '../../support/mail';
import { downloadFile } from '../../support/media';
import { openMessenger, selectTexts } from '../../support/messenger';
import { signIn } from '../../support/people';
import { readHistory } from '../../support/read-history';

const SAMPLES = new URL('samples/', import.meta.url);

async function signInAfterReset(email) {
	await requestPasswordReset(connectInMemory(backend), email);
	await setPasswordFromMail(email);
	return signIn(email);
}

describe.each(readdirSync(SAMPLES))('what release %s stored', (release) => {
	const read = (name) => readFileSync(new URL(`${release}/${name}`, SAMPLES), 'utf8');
	const { masterSecret, emails, directId, roomId, avatarId, content, history } = JSON.parse(read('expected.json'));
	let ada;
	let ben;
	let webhook;

	beforeAll(async () => {
		vi.stubEnv(MASTER_SECRET_NAME, `${process.env[MASTER_SECRET_NAME]},${masterSecret}`);
		await restore(() => Readable.from(read('server.backup').split('\n')).iterator(), { replace: true });
		[ada, ben] = await Promise.all([emails.ada, emails.ben].map(signInAfterReset));
		// Its receiver is long gone, and the port may be another program's by now.
		webhook = await ada.call('webhook.get', {});
		await ada.call('webhook.remove', {});
	});

	it('on the server opens whole', async () => {
		expect(await readHistory(ben)).toEqual(history);
		expect(hash('sha256', await downloadFile(ben, avatarId))).toBe(content.avatar);
		expect(webhook.url).toContain(content.webhookPath);
		expect(await ada.call('audit.verify', {})).toMatchObject({ fault: null, next: null });
		expect((await ada.call('member.list', { search: 'ben' })).items).toMatchObject([{ email: emails.ben, status: 'active' }]);

		const { records } = await beginLegalExport({ org: new Org(ada.orgId), actorId: 'operator' }, { memberId: ben.memberId, reason: 'Test' });
		const kept = (await Readable.from(records).toArray()).filter(({ version }) => version === 'kept');
		expect(kept.map(({ body }) => body.text)).toEqual([content.beforeEdit, content.deleted]);

		const posted = await fetch(`${functionsUrl(backend)}/post/${roomId}`, {
			method: 'POST',
			headers: { Authorization: `Bearer ${content.apiKey}` },
			body: '{"text":"The key still works"}'
		});
		expect(posted.status).toBe(200);
	});

	it('on a phone opens offline, and its outbox then goes out', async () => {
		const device = JSON.parse(read('device.json'));
		const phone = await openMessenger(ben);
		await phone.goOffline();
		phone.session.stop();

		const { platform } = phone;
		// The sample's device was signed out by the restore, so the new sign-in takes its place.
		const identity = await platform.settingsStorage.getItem('identity');
		await Promise.all([platform.settingsStorage.clear(), platform.cacheStorage.clear()]);
		for (const entry of Object.entries({ ...device.settings, identity })) await platform.settingsStorage.setItem(...entry);
		for (const entry of Object.entries(device.cache)) await platform.cacheStorage.setItem(...entry);
		for (const [name, sealed] of Object.entries(device.media)) await platform.media.write(name, Buffer.from(sealed, 'base64'));
		platform.deviceKey.load = () => platform.importKey(Buffer.from(device.key, 'base64'));
		await phone.crashAndRestart();

		const texts = history.find(({ id }) => id === directId).messages.map(({ body }) => body?.text ?? null);
		await phone.open(directId);
		await phone.sees(selectTexts, directId).toEqual([...texts, content.unsent, null]);
		expect(phone.select(selectChatIds).toSorted()).toEqual(history.map(({ id }) => id).sort());
		expect(phone.select(selectDraft, directId)).toMatchObject({ text: content.draft });

		phone.goOnline();
		await phone.sees(selectUnsentCount).toBe(0);
		const { messages } = (await readHistory(ada)).find(({ id }) => id === directId);
		expect(messages.slice(-2)).toMatchObject([{ body: { text: content.unsent } }, { file: expect.any(String) }]);
	});
});
