import { advanceDueJobs, firestore } from '@bim/server';
import { sendMessage } from '@bim/state';
import { isPlainObject, range, uniq } from 'es-toolkit';
import { setTimeout as delay } from 'node:timers/promises';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { freshKeyring, KEY_CACHE_MS } from '../../../libs/server/src/keys/keyring';
import { stageNextVersion } from '../../../libs/server/src/keys/versions';
import { resealDocument } from '../../../libs/server/src/security/reseal-document';
import { OLD_KEY_LINGERS_MS, resealJob } from '../../../libs/server/src/security/reseal-job';
import { SEALED_KINDS } from '../../../libs/server/src/security/sealed-kinds';
import { collectionOf, dumpBelow } from '../../support/dump';
import { fullOrganisation } from '../../support/full-organisation';
import { downloadFile } from '../../support/media';
import { openMessenger, selectRows, selectTexts } from '../../support/messenger';
import { addColleague, newOrganisation, sendText } from '../../support/people';
import { readHistory } from '../../support/read-history';
import { startReceiver } from '../../support/receiver';

afterEach(() => vi.useRealTimers());

const usesVersion = (value, version) =>
	(isPlainObject(value) || Array.isArray(value)) &&
	(value.keyVersion === version || Object.values(value).some((inner) => usesVersion(inner, version)));

/** Searches a full dump, so it also finds a kind of sealed value that the job does not know. */
async function collectionsUsing(org, version) {
	const using = Object.entries(await dumpBelow(org.ref)).filter(([, data]) => usesVersion(data, version));
	return uniq(using.map(([path]) => collectionOf(path))).sort();
}

const versionsOf = async (admin) => (await admin.call('encryption.status', {})).versions.map(({ version }) => version);

async function startRotation(org, admin) {
	const { id: jobId } = await admin.call('encryption.rotate', {});
	const progress = () => admin.call('job.get', { jobId });
	let now = Date.now();
	return {
		progress,
		ref: org.collection('jobs').doc(jobId),
		async firstPass() {
			await expect.poll(progress).toMatchObject({ phase: 'waiting' });
			now = Date.now();
		},
		/** What the sweep does this much later. */
		async sweepAfter(ms, kind = resealJob) {
			vi.setSystemTime((now += ms));
			await advanceDueJobs([kind], org);
			vi.useRealTimers();
		}
	};
}

async function smallChat() {
	const { org, admin } = await newOrganisation();
	const ben = await addColleague(admin);
	const { id: conversationId } = await admin.call('direct.open', { memberId: ben.memberId });
	const send = async (text) =>
		org
			.messages(conversationId)
			.doc((await sendText(admin, conversationId, text)).id)
			.get();
	const texts = async () => (await readHistory(admin))[0].messages.map(({ body }) => body?.text);
	return { org, admin, conversationId, send, texts };
}

it('re-seals every kind of value while people work and a phone is offline, and then destroys the old key', { timeout: 240_000 }, async () => {
	const receiver = await startReceiver();
	onTestFinished(receiver.close);
	const { org, ada, ben, directId, mediaIds, content } = await fullOrganisation(receiver.url);
	const { id: busyId } = await ada.call('room.create', { name: 'Busy', memberIds: [ben.memberId] });
	const earlier = [];
	for (const number of range(12)) earlier.push({ conversationId: busyId, messageId: (await sendText(ada, busyId, `old ${number}`)).id });
	const everyKind = SEALED_KINDS.map(({ collection }) => collection).sort();
	expect(await collectionsUsing(org, 1)).toEqual(everyKind);
	const quietHistory = async () => (await readHistory(ben)).filter(({ id }) => id !== busyId);
	const historyBefore = await quietHistory();

	const phone = await openMessenger(ben);
	await phone.open(busyId);
	await phone.goOffline();
	await phone.dispatch(sendMessage({ conversationId: busyId, kind: 'text', text: 'written offline' }));

	const rotation = await startRotation(org, ada);
	const cachesExpired = delay(KEY_CACHE_MS);
	for (const number of range(6)) {
		await ada.call('message.edit', { ...earlier[number], text: `edited ${number}` });
		await ada.call('message.delete', earlier[6 + number]);
		await sendText(ada, busyId, `new ${number}`);
	}
	await expect(ada.call('encryption.rotate', {})).rejects.toMatchObject({ reason: 'conflict' });
	await Promise.all([rotation.firstPass(), cachesExpired]);
	expect(await versionsOf(ada)).toEqual([1, 2]);

	await rotation.sweepAfter(OLD_KEY_LINGERS_MS);
	await rotation.sweepAfter(OLD_KEY_LINGERS_MS);

	expect(await rotation.progress()).toMatchObject({ state: 'done', error: null });
	expect(await versionsOf(ada)).toEqual([2]);
	expect(await collectionsUsing(org, 1)).toEqual([]);
	expect(await collectionsUsing(org, 2)).toEqual(everyKind);
	expect(await quietHistory()).toEqual(historyBefore);
	expect(await downloadFile(ben, mediaIds.avatar)).toEqual(content.avatar);
	expect((await ada.call('webhook.get', {})).url).toContain(content.webhookPath);
	expect((await ada.call('audit.list', { action: 'encryption.destroy' })).items).toMatchObject([{ detail: { versions: [1] } }]);

	phone.goOnline();
	const numbered = (word) => range(6).map((number) => word && `${word} ${number}`);
	await phone.sees((state) => selectRows(state, busyId).at(-1).status).toBe('sent');
	await phone
		.sees(selectTexts, busyId)
		.toEqual([expect.any(String), ...numbered('edited'), ...numbered(null), ...numbered('new'), 'written offline']);
	await phone.open(directId);
	await phone.sees(selectTexts, directId).toContain(content.text);
});

it('never undoes an edit or a deletion made after it read the message', async () => {
	const { org, admin, conversationId, send, texts } = await smallChat();
	const read = [await send('to edit'), await send('to delete'), await send('to keep')];
	await firestore().runTransaction((transaction) => stageNextVersion(transaction, org));
	await admin.call('message.edit', { conversationId, messageId: read[0].id, text: 'edited' });
	await admin.call('message.delete', { conversationId, messageId: read[1].id });

	const keyring = await freshKeyring(org);
	const kind = SEALED_KINDS.find(({ collection }) => collection === 'messages');
	expect(await Promise.all(read.map((stale) => resealDocument(org, keyring, kind, stale)))).toEqual(['overtaken', 'overtaken', 'resealed']);
	expect(await texts()).toEqual(['edited', undefined, 'to keep']);
});

it('keeps the old key after a late write under it, and outlives a runner that is killed half way', async () => {
	const { org, admin, send, texts } = await smallChat();
	const message = await send('late');
	const conversation = await message.ref.parent.parent.get();
	const rotation = await startRotation(org, admin);
	await rotation.firstPass();

	await rotation.ref.update({ dueAt: new Date(0) });
	await rotation.sweepAfter(OLD_KEY_LINGERS_MS / 2);
	expect(await versionsOf(admin), 'after a clean pass that began too early').toEqual([1, 2]);

	for (const underOldKey of [message, conversation]) await underOldKey.ref.set(underOldKey.data());
	await new Promise((killed) => {
		async function step(job) {
			const result = await resealJob.step(job);
			return job.cursor.collection === 'messages' ? new Promise(() => killed()) : result;
		}
		void rotation.sweepAfter(OLD_KEY_LINGERS_MS, { ...resealJob, step });
	});
	expect(await collectionsUsing(org, 1)).toEqual(['conversations']);

	await rotation.sweepAfter(OLD_KEY_LINGERS_MS);
	expect(await versionsOf(admin), 'after a pass that found something').toEqual([1, 2]);
	await rotation.sweepAfter(OLD_KEY_LINGERS_MS);
	expect(await versionsOf(admin)).toEqual([2]);
	expect(await texts()).toEqual(['late']);
});

it('keeps the old key for a message that does not verify, so that it can still be repaired', async () => {
	const { org, admin, send, texts } = await smallChat();
	const { ref } = await send('damaged');
	await ref.update({ senderId: 'someoneElse' });

	const failed = await startRotation(org, admin);
	await failed.firstPass();
	await failed.sweepAfter(OLD_KEY_LINGERS_MS);
	expect(await failed.progress()).toMatchObject({ state: 'failed', error: expect.stringContaining('could not be verified (1)') });
	expect(await versionsOf(admin)).toEqual([1, 2]);

	await ref.update({ senderId: admin.memberId });
	const repeated = await startRotation(org, admin);
	await repeated.firstPass();
	await repeated.sweepAfter(OLD_KEY_LINGERS_MS);
	expect(await versionsOf(admin)).toEqual([3]);
	expect(await texts()).toEqual(['damaged']);
});
