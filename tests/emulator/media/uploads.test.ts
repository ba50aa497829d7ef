import { LIMITS } from '@bim/domain';
import { mediaRef, sweepOrg } from '@bim/server';
import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { downloadFile, encodedSample, requestMedia, samplePhoto, sampleVideo, sampleVoice, sendFile, uploadFile } from '../../support/media';
import { addColleague, newOrganisation } from '../../support/people';
import { chunkIds, chunksOf, isStored } from './stored-media';

let org, admin, ben, cho, conversationId;

beforeAll(async () => {
	({ org, admin } = await newOrganisation());
	[ben, cho] = await Promise.all([addColleague(admin), addColleague(admin, 'Cho Park')]);
	({ id: conversationId } = await ben.call('room.create', { name: 'Site visit', memberIds: [cho.memberId] }));
});

test('a geotagged portrait photo arrives upright, without its location, and with a thumbnail', async () => {
	const photo = await samplePhoto();
	expect(await sharp(photo.bytes).metadata()).toMatchObject({ width: 1200, orientation: 6, exif: expect.any(Buffer) });
	const { mediaId } = await sendFile(ben, conversationId, photo);

	for (const [rendition, size] of Object.entries({ full: { width: 900, height: 1200 }, thumbnail: { width: 480, height: 640 } })) {
		const picture = sharp(await downloadFile(cho, mediaId, rendition));
		const { width, height, exif, xmp, orientation } = await picture.metadata();
		expect({ width, height, exif, xmp, orientation }).toEqual(size);
		const [red, , blue] = await picture
			.extract({ left: width - 1, top: 0, width: 1, height: 1 })
			.raw()
			.toBuffer();
		expect(red - blue).toBeGreaterThan(200);
	}
	expect((await mediaRef(org, mediaId).get()).data()).toMatchObject({ orgId: org.id, mime: 'image/jpeg', uploadedBy: ben.memberId });
});

test('nothing is kept of a large photo as it was uploaded', async () => {
	const noise = sharp(randomBytes(1300 * 1300 * 3), { raw: { width: 1300, height: 1300, channels: 3 } });
	const bytes = await noise.png().toBuffer();
	expect(bytes.length).toBeGreaterThan(LIMITS.mediaPartBytes);

	const mediaId = await uploadFile(ben, conversationId, { kind: 'image', mime: 'image/png', bytes });
	expect(await sharp(await downloadFile(ben, mediaId)).metadata()).toMatchObject({ format: 'png', width: 1300 });
	expect(new Set((await chunkIds(org, mediaId)).map((id) => id.split('-')[0]))).toEqual(new Set(['full', 'thumbnail']));
	await ben.call('media.discard', { mediaId });
});

test("a phone's AAC recording is taken as it is", async () => {
	const bytes = encodedSample('tone.m4a');
	const { mediaId } = await sendFile(ben, conversationId, { kind: 'voice', mime: 'audio/mp4', bytes, details: { durationSec: 1 } });
	expect(await downloadFile(cho, mediaId)).toEqual(bytes);
});

test.each([
	['a video past the limit', { kind: 'video', mime: 'video/mp4', sizeBytes: LIMITS.videoBytes + 1 }, 'sizeBytes', 'at most 100 MB'],
	['an empty file', { kind: 'image', mime: 'image/png', sizeBytes: 0 }, 'sizeBytes', 'empty'],
	['a drawing that can hold scripts', { kind: 'image', mime: 'image/svg+xml', sizeBytes: 10 }, 'mime', 'JPEG, PNG or WebP'],
	['an avatar in a conversation', { kind: 'avatar', mime: 'image/png', sizeBytes: 10 }, 'conversationId', 'but an avatar']
])('%s is refused before its upload', async (_what, file, field, words) => {
	const refusal = { reason: 'invalid', field, message: expect.stringContaining(words) };
	await expect(ben.call('media.begin', { id: randomUUID(), conversationId, ...file })).rejects.toMatchObject(refusal);
});

test.each([
	['a page that claims to be a photo', async () => ({ ...(await samplePhoto()), bytes: Buffer.from('<html></html>') }), 'JPEG, PNG or WebP'],
	['a photo that claims to be a video', async () => ({ ...sampleVideo(), bytes: (await samplePhoto()).bytes }), 'MP4, QuickTime or WebM'],
	['the start of a photo', async () => ({ kind: 'image', mime: 'image/jpeg', bytes: (await samplePhoto()).bytes.subarray(0, 300) }), 'damaged'],
	['Opus, which iOS does not play', () => ({ kind: 'voice', mime: 'audio/mp4', bytes: encodedSample('tone-opus.mp4') }), 'AAC (M4A) or WAV'],
	['a recording past five minutes', () => sampleVoice(305), 'at most 5 minutes']
])('%s is refused for its content, and not kept', async (_what, makeSample, words) => {
	const countFiles = async () => (await org.collection('media').listDocuments()).length;
	const before = await countFiles();
	await expect(uploadFile(ben, conversationId, await makeSample())).rejects.toMatchObject({
		reason: 'invalid',
		message: expect.stringContaining(words)
	});
	expect(await countFiles()).toBe(before);
});

test('parts come from their uploader, in order and whole, and a finished file cannot be changed', async () => {
	const { bytes, kind, mime } = sampleVideo();
	const begin = { id: randomUUID(), conversationId, kind, mime, sizeBytes: bytes.length };
	const { id } = await ben.call('media.begin', begin);
	const put = async (person, part, body) => (await requestMedia(person, `${id}/${part}`, { method: 'PUT', body })).status;

	expect([await put(cho, 0, bytes), await put(ben, 1, bytes), await put(ben, 0, bytes.subarray(1)), await put(ben, 'x', bytes)]).toEqual([
		403, 400, 400, 400
	]);
	await expect(cho.call('media.begin', begin)).rejects.toMatchObject({ reason: 'forbidden' });
	await expect(ben.call('media.begin', { ...begin, sizeBytes: 5 })).rejects.toMatchObject({ reason: 'conflict', field: 'id' });
	await expect(ben.call('message.send', { id: randomUUID(), conversationId, kind, mediaId: id })).rejects.toMatchObject({ field: 'mediaId' });

	expect([await put(ben, 0, bytes), await put(ben, 0, Buffer.alloc(bytes.length)), await put(ben, 1, bytes)]).toEqual([204, 204, 400]);
	expect(await downloadFile(ben, id)).toEqual(bytes);
});

test('a file serves one message of its own uploader, conversation and kind', async () => {
	const mediaId = await uploadFile(ben, conversationId, sampleVideo());
	const { id: elsewhere } = await ben.call('direct.open', { memberId: cho.memberId });
	const message = { id: randomUUID(), conversationId, kind: 'video', mediaId };
	const refusal = { reason: 'invalid', field: 'mediaId' };

	await expect(downloadFile(cho, mediaId)).rejects.toMatchObject({ reason: 'forbidden' });
	await expect(cho.call('message.send', message)).rejects.toMatchObject(refusal);
	await expect(ben.call('message.send', { ...message, conversationId: elsewhere })).rejects.toMatchObject(refusal);
	await expect(ben.call('message.send', { ...message, kind: 'image' })).rejects.toMatchObject(refusal);

	const [first, repeat] = await Promise.all([ben.call('message.send', message), ben.call('message.send', message)]);
	expect(repeat).toEqual(first);
	await expect(ben.call('message.send', { ...message, id: randomUUID() })).rejects.toMatchObject(refusal);
	await expect(ben.call('media.discard', { mediaId })).rejects.toMatchObject({ reason: 'forbidden' });
});

test('only present participants can fetch a file, and no browser will render or keep it', async () => {
	const { id: roomId } = await ben.call('room.create', { name: 'Tender', memberIds: [cho.memberId] });
	const { mediaId } = await sendFile(ben, roomId, await samplePhoto());
	const statusesFor = (person) => Promise.all(['0', 'thumbnail'].map(async (part) => (await requestMedia(person, `${mediaId}/${part}`)).status));

	expect(Object.fromEntries((await requestMedia(cho, `${mediaId}/0`)).headers)).toMatchObject({
		'content-type': 'application/octet-stream',
		'content-disposition': 'attachment',
		'x-content-type-options': 'nosniff',
		'cache-control': 'no-store'
	});
	await cho.call('room.leave', { conversationId: roomId });
	expect(await statusesFor(ben)).toEqual([200, 200]);
	for (const outsider of [null, admin, cho]) expect(await statusesFor(outsider)).toEqual([403, 403]);
});

test('chunks that were swapped or cut short in the database are not served', async () => {
	const sendTwoChunks = async () => (await sendFile(ben, conversationId, sampleVideo(1024 * 1024))).mediaId;
	const [swapped, shortened] = [await sendTwoChunks(), await sendTwoChunks()];

	const chunks = chunksOf(org, swapped);
	await chunks.doc('full-0').set((await chunks.doc('full-1').get()).data());
	await mediaRef(org, shortened).update({ sizeBytes: 512 * 1024 });

	for (const mediaId of [swapped, shortened]) expect((await requestMedia(cho, `${mediaId}/0`)).status).toBe(500);
});

test('the sweep deletes an abandoned upload, and leaves fresh and sent ones', async () => {
	const [abandoned, fresh] = [await uploadFile(ben, conversationId, sampleVoice()), await uploadFile(ben, conversationId, sampleVoice())];
	const { mediaId: sent } = await sendFile(ben, conversationId, sampleVoice());
	await mediaRef(org, abandoned).update({ expiresAt: new Date(Date.now() - 1000) });

	await sweepOrg(org);
	expect(await Promise.all([abandoned, fresh, sent].map((mediaId) => isStored(org, mediaId)))).toEqual([false, true, true]);
});

test('an avatar is a small square that the whole organisation sees, until it is replaced', async () => {
	const upload = async () => uploadFile(ben, undefined, { ...(await samplePhoto()), kind: 'avatar' });
	const avatarUrl = async () => (await org.members.doc(ben.memberId).get()).data().avatarUrl;
	const [first, second] = [await upload(), await upload()];

	await expect(cho.call('profile.setAvatar', { mediaId: first })).rejects.toMatchObject({ field: 'mediaId' });
	await ben.call('profile.setAvatar', { mediaId: first });
	expect(await sharp(await downloadFile(admin, first)).metadata()).toMatchObject({ width: 320, height: 320 });

	await ben.call('profile.setAvatar', { mediaId: second });
	expect(await avatarUrl()).toBe(`media:${second}`);
	await expect(downloadFile(admin, first)).rejects.toMatchObject({ reason: 'forbidden' });

	await ben.call('profile.setAvatar', { mediaId: null });
	await sweepOrg(org);
	expect([await avatarUrl(), await isStored(org, first), await isStored(org, second)]).toEqual([null, false, false]);
});
