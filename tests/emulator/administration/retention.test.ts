import { DAY_MS } from '@bim/domain';
import { beginLegalExport, readMedia, sweepOrg } from '@bim/server';
import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, expect, test } from 'vitest';
import { retentionJob } from '../../../libs/server/src/retention/purge';
import { downloadFile, sampleVoice, sendFile } from '../../support/media';
import { addColleague, newOrganisation, sendText } from '../../support/people';
import { auditTrail, endedJob, expectRefusal } from './scene';

let org, admin, ben, conversationId;
beforeEach(async () => {
	({ org, admin } = await newOrganisation());
	ben = await addColleague(admin);
	({ id: conversationId } = await admin.call('direct.open', ben.identity));
});

const daysAgo = (days) => Timestamp.fromMillis(Date.now() - days * DAY_MS);
const age = ({ id }, days, inConversation = conversationId) =>
	org
		.messages(inConversation)
		.doc(id)
		.update({ createdAt: daysAgo(days) });
const messageIds = async () => (await org.messages(conversationId).get()).docs.map(({ id }) => id);
const keepFor = async (days) => endedJob(admin, (await admin.call('retention.set', { days })).jobId);

async function exported({ memberId }) {
	const found = [];
	for await (const { kind, version, body } of (await beginLegalExport({ org, actorId: 'operator' }, { memberId, reason: 'Test' })).records) {
		if (kind !== 'system') found.push(`${version}: ${body?.text ?? kind}`);
	}
	return found.sort();
}

test('retention is off until it is set, and then deletes what the preview said', async () => {
	const recent = await sendText(admin, conversationId, 'recent');
	const voice = await sendFile(ben, conversationId, sampleVoice());
	await admin.call('message.pin', { conversationId, messageId: voice.id, pinned: true });
	await Promise.all([age(recent, 29), age(voice, 31)]);
	const backlog = org.ref.firestore.batch();
	for (const index of range(120))
		backlog.create(org.messages(conversationId).doc(`old${index}`), { createdAt: daysAgo(40), deletedAt: daysAgo(39) });
	await backlog.commit();

	await sweepOrg(org);
	expect(await admin.call('retention.preview', { days: 30 })).toEqual({ messages: 121, media: 1, held: 0, isPartial: false });
	expect(await messageIds()).toHaveLength(122);

	expect(await keepFor(30)).toMatchObject({ state: 'done', counts: { messages: 121, media: 1 } });
	expect(await messageIds()).toEqual([recent.id]);
	expect(await org.collection('media').listDocuments()).toEqual([]);
	expect((await org.conversations.doc(conversationId).get()).data()).toMatchObject({ preview: null, pinnedMessageIds: [] });
	expect((await org.ref.get()).data().purgedBefore.toMillis() / DAY_MS).toBeCloseTo(daysAgo(30).toMillis() / DAY_MS, 1);
	expect(await auditTrail(admin, { action: 'retention.purge' })).toMatchObject([{ actorName: 'System', detail: { messages: 121, media: 1 } }]);

	await age(recent, 31);
	await sweepOrg(org);
	const { job } = await admin.call('job.latest', { kind: 'retention' });
	expect(job.counts).toMatchObject({ messages: 121 });

	await org
		.collection('jobs')
		.doc(job.id)
		.update({ createdAt: daysAgo(1) });
	await sweepOrg(org);
	await expect.poll(messageIds).toEqual([]);
});

test('switching retention off stops a purge that is under way, and audits what had gone', async () => {
	const old = await sendText(admin, conversationId, 'old');
	await age(old, 31);
	expect(await admin.call('retention.set', { days: null })).toEqual({ jobId: null });

	const cursor = { startedAt: Date.now(), days: 30, conversations: null };
	expect(await retentionJob.step({ id: 'running', org, actorId: admin.memberId, counts: { messages: 7 }, cursor })).toMatchObject({
		state: 'done'
	});
	expect(await auditTrail(admin, { action: 'retention.purge' })).toMatchObject([{ detail: { messages: 7 } }]);
	expect((await org.ref.get()).data().purgedBefore).toBeNull();
	expect(await messageIds()).toEqual([old.id]);
});

test("a hold beats edits, deletion and retention, out of the participants' reach, until it is released", async () => {
	const [edited, expired] = [await sendText(ben, conversationId, 'first draft'), await sendText(admin, conversationId, 'long ago')];
	const voice = await sendFile(ben, conversationId, sampleVoice());
	await age(expired, 31);
	await admin.call('hold.place', { memberId: ben.memberId, reason: 'Case 12' });
	expect(await admin.call('member.get', ben.identity)).toMatchObject({ hold: { reason: 'Case 12' } });

	for (const text of ['second draft', 'final']) await ben.call('message.edit', { conversationId, messageId: edited.id, text });
	await ben.call('message.delete', { conversationId, messageId: voice.id });
	expect(await admin.call('retention.preview', { days: 30 })).toMatchObject({ messages: 0, held: 1 });
	expect(await keepFor(30)).toMatchObject({ counts: { messages: 0, held: 1 } });
	await sweepOrg(org);

	const kept = ['kept: first draft', 'kept: long ago', 'kept: second draft', 'kept: voice'];
	expect(await exported(ben)).toEqual(['current: final', 'deleted: voice', ...kept]);
	expect(await messageIds()).not.toContain(expired.id);
	expect(await readMedia(org, voice.mediaId)).not.toBeNull();
	await expectRefusal(downloadFile(ben, voice.mediaId), 'forbidden');

	await admin.call('hold.release', ben.identity);
	await expect.poll(async () => (await org.collection('originals').get()).size).toBe(0);
	expect(await readMedia(org, voice.mediaId)).toBeNull();
});

test("a leaver's hold covers the rooms they wrote in, and outlasts another member's", async () => {
	const { id: roomId } = await admin.call('room.create', { name: 'Crew', memberIds: [ben.memberId] });
	const said = [await sendText(ben, roomId, 'mine'), await sendText(admin, roomId, 'theirs')];
	await admin.call('member.remove', ben.identity);
	await admin.call('hold.place', { memberId: ben.memberId, reason: 'Case 12' });
	await Promise.all(said.map((message) => age(message, 31, roomId)));
	expect(await keepFor(30)).toMatchObject({ counts: { messages: 0, held: 2 } });

	await admin.call('hold.place', { memberId: admin.memberId, reason: 'Case 13' });
	await admin.call('hold.release', admin.identity);
	await endedJob(admin, (await org.collection('jobs').where('kind', '==', 'holdRelease').get()).docs[0].id);
	expect(await exported(admin)).toEqual(['kept: mine', 'kept: theirs']);
	expect(await exported(ben)).toEqual(['kept: mine']);
});

test('an export marks a moved body, and one that names a lost key, as unverified and goes on', async () => {
	const { id: roomId } = await admin.call('room.create', { name: 'Board', memberIds: [] });
	const elsewhere = await sendText(admin, roomId, 'said elsewhere');
	await org
		.messages(conversationId)
		.doc(elsewhere.id)
		.set((await org.messages(roomId).doc(elsewhere.id).get()).data());
	await org
		.messages(conversationId)
		.doc((await sendText(ben, conversationId, 'damaged')).id)
		.update({ 'body.keyVersion': 9 });
	await sendText(ben, conversationId, 'whole');

	expect(await exported(ben)).toEqual(['current: whole', 'unverified: text', 'unverified: text']);
});
