import { blobAsMediaFile, DeviceMediaStore, ServerMediaStore } from '@bim/client';
import { LIMITS } from '@bim/domain';
import { nodeCipherKey } from '@bim/server';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { downloadFile, sampleVideo } from '../../support/media';
import { memoryMediaDisk } from '../../support/media-disk';
import { addColleague, newOrganisation } from '../../support/people';
import { isStored } from './stored-media';

let org, admin, ben, purpose;

beforeAll(async () => {
	({ org, admin } = await newOrganisation());
	ben = await addColleague(admin);
	const { id: conversationId } = await admin.call('direct.open', { memberId: ben.memberId });
	purpose = { kind: 'video', conversationId };
});

afterEach(() => vi.restoreAllMocks());

function deviceStore(disk = memoryMediaDisk()) {
	const key = nodeCipherKey(randomBytes(32));
	return new DeviceMediaStore(disk, async () => key);
}

const serverStore = ({ connection, call }, disk = undefined) => new ServerMediaStore(connection, call, deviceStore(disk));
const fileOf = ({ bytes }) => blobAsMediaFile(new Blob([bytes]));
const digest = (bytes) => createHash('sha256').update(bytes).digest('hex');
const digestAt = async (url) => digest(Buffer.from(await (await fetch(url)).arrayBuffer()));

describe.each([
	['the device store', deviceStore],
	['the server store', (disk) => serverStore(admin, disk)]
])('%s', (_name, openStore) => {
	const video = sampleVideo(LIMITS.mediaPartBytes + 1);

	test('gives back what it was given, keeps it only sealed, and forgets it when told to', async () => {
		const disk = memoryMediaDisk();
		const store = openStore(disk);
		const fractions = [];
		const mediaId = await store.upload(fileOf(video), video.mime, { id: randomUUID(), purpose, onProgress: (done) => fractions.push(done) });
		expect(fractions).toEqual([0, 0.5, 1]);

		const url = await store.url(mediaId);
		expect(await digestAt(url)).toBe(digest(video.bytes));
		expect((await fetch(url)).headers.get('Content-Type')).toBe(video.mime);
		const onDisk = Buffer.concat([...disk.sealed.values()]);
		expect(onDisk.length).toBeGreaterThan(video.bytes.length);
		expect(onDisk.includes(video.bytes.subarray(0, 16))).toBe(false);

		await store.remove(mediaId);
		await expect(store.url(mediaId)).rejects.toMatchObject({ name: 'Refusal' });
		expect([disk.sealed.size, disk.openUrls.size, await isStored(org, mediaId)]).toEqual([0, 0, false]);
	});

	test('never gives half of a cancelled upload', async () => {
		const store = openStore(memoryMediaDisk());
		const id = randomUUID();
		const upload = new AbortController();
		const onProgress = (done) => done > 0 && upload.abort();
		await expect(store.upload(fileOf(video), video.mime, { id, purpose, signal: upload.signal, onProgress })).rejects.toThrow();
		await expect(store.url(id)).rejects.toMatchObject({ name: 'Refusal' });
		await store.remove(id);
	});
});

test('an upload whose connection drops half way resumes after the last part that arrived', async () => {
	const video = sampleVideo(3 * LIMITS.mediaPartBytes);
	const upload = { id: randomUUID(), purpose };
	const sentParts = [];
	const realFetch = fetch;
	vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
		const response = await realFetch(url, init);
		if (init?.method === 'PUT' && sentParts.push(String(url).at(-1)) === 2) throw new TypeError('The answer was lost.');
		return response;
	});

	await expect(serverStore(admin).upload(fileOf(video), video.mime, upload)).rejects.toMatchObject({ name: 'UnansweredError' });
	await serverStore(admin).upload(fileOf(video), video.mime, upload);

	expect(sentParts).toEqual(['0', '1', '2']);
	expect(digest(await downloadFile(admin, upload.id))).toBe(digest(video.bytes));
	await serverStore(admin).remove(upload.id);
});

test('a 100 MB video reaches the recipient byte for byte', { timeout: 240_000 }, async () => {
	const video = sampleVideo(LIMITS.videoBytes);
	const mediaId = await serverStore(admin).upload(fileOf(video), video.mime, { id: randomUUID(), purpose });
	const { id: messageId } = await admin.call('message.send', { id: randomUUID(), ...purpose, mediaId });

	expect(await digestAt(await serverStore(ben).url(mediaId))).toBe(digest(video.bytes));

	await admin.call('message.delete', { conversationId: purpose.conversationId, messageId });
	expect(await isStored(org, mediaId)).toBe(false);
});
