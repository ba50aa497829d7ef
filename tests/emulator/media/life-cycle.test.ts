import { DAY_MS } from '@bim/domain';
import { execa } from 'execa';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { downloadFile, samplePhoto, sampleVideo, sampleVoice, sendFile } from '../../support/media';
import { addColleague, newOrganisation } from '../../support/people';
import { isStored } from './stored-media';

let org, admin, ben, conversationId;

beforeEach(async () => {
	({ org, admin } = await newOrganisation());
	ben = await addColleague(admin);
	({ id: conversationId } = await admin.call('direct.open', { memberId: ben.memberId }));
});

const backdate = ({ id }) =>
	org
		.messages(conversationId)
		.doc(id)
		.update({ createdAt: new Date(Date.now() - 40 * DAY_MS) });

async function keepThirtyDays() {
	const { jobId } = await admin.call('retention.set', { days: 30 });
	await expect.poll(() => admin.call('job.get', { jobId })).toMatchObject({ state: 'done' });
}

test('a forwarded photo is a copy, which outlives the original', async () => {
	const original = await sendFile(admin, conversationId, await samplePhoto());
	const renditionsOf = (mediaId) => Promise.all([downloadFile(ben, mediaId), downloadFile(ben, mediaId, 'thumbnail')]);
	const renditions = await renditionsOf(original.mediaId);

	const { id: roomId } = await ben.call('room.create', { name: 'Scrapbook', memberIds: [] });
	const { id } = await ben.call('message.forward', { id: randomUUID(), conversationId: roomId, from: { conversationId, messageId: original.id } });
	const { mediaId: copyId } = (await org.messages(roomId).doc(id).get()).data();
	await admin.call('message.delete', { conversationId, messageId: original.id });

	expect(await isStored(org, original.mediaId)).toBe(false);
	expect(await renditionsOf(copyId)).toEqual(renditions);
	await expect(downloadFile(admin, copyId)).rejects.toMatchObject({ reason: 'forbidden' });
});

test('retention deletes the files of expired messages, and no others', async () => {
	const [old, recent] = [await sendFile(ben, conversationId, sampleVoice()), await sendFile(ben, conversationId, sampleVoice())];
	await backdate(old);
	await keepThirtyDays();
	expect([await isStored(org, old.mediaId), await isStored(org, recent.mediaId)]).toEqual([false, true]);
});

test("a legal hold keeps deleted and expired files for the export, out of the participants' reach, until it is released", async () => {
	const [voice, video] = [sampleVoice(), sampleVideo()];
	const [deleted, expired] = [await sendFile(ben, conversationId, voice), await sendFile(ben, conversationId, video)];
	await admin.call('hold.place', { memberId: ben.memberId, reason: 'Case 12' });
	await ben.call('message.delete', { conversationId, messageId: deleted.id });
	await backdate(expired);
	await keepThirtyDays();

	for (const { mediaId } of [deleted, expired]) {
		for (const person of [admin, ben]) await expect(downloadFile(person, mediaId)).rejects.toMatchObject({ reason: 'forbidden' });
		await expect(ben.call('media.discard', { mediaId })).rejects.toMatchObject({ reason: 'forbidden' });
	}

	const folder = await mkdtemp(path.join(tmpdir(), 'bim-media-'));
	onTestFinished(() => rm(folder, { recursive: true }));
	const out = path.join(folder, 'export');
	await execa`npm run -s bim -- export --org ${org.id} --member ${ben.email} --reason ${'Case 12'} --out ${out}`;
	expect(voice.bytes.equals(await readFile(path.join(out, 'media', `${deleted.mediaId}.wav`)))).toBe(true);
	expect(video.bytes.equals(await readFile(path.join(out, 'media', `${expired.mediaId}.mp4`)))).toBe(true);

	await admin.call('hold.release', { memberId: ben.memberId });
	await expect.poll(() => Promise.all([isStored(org, deleted.mediaId), isStored(org, expired.mediaId)])).toEqual([false, false]);
});
