import { filterAsync } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { samplePhoto, sendFile, uploadFile } from '../../../support/media';
import { CALLERS, MEMBERS, NOBODY, OWNER, PARTICIPANTS, setScene } from './callers';
import { request } from './http';

let scene;
let photo;

beforeAll(async () => {
	[scene, photo] = await Promise.all([setScene(), samplePhoto({ width: 30, height: 40 })]);
});

/** Everyone else must get a 403, and the same one as for a file that does not exist. */
function whoIsServed(mediaId, part, options = {}) {
	async function isServed(caller) {
		const answer = await request(scene.tokens[caller], `media/${mediaId}/${part}`, options);
		if (answer.ok) return true;
		const forMissing = await request(scene.tokens[caller], `media/${randomUUID()}/${part}`, options);
		expect([answer.status, forMissing.status, await answer.text()], caller).toEqual([403, 403, await forMissing.text()]);
		return false;
	}
	return filterAsync(CALLERS, isServed, { concurrency: 1 });
}

describe('the media endpoint', () => {
	it("gives a message's file and thumbnail to participants, until the message is deleted", async () => {
		const { owner, admin, conversationId } = scene;
		const { id: messageId, mediaId } = await sendFile(owner, conversationId, photo);
		expect(await whoIsServed(mediaId, 0)).toEqual(PARTICIPANTS);
		expect(await whoIsServed(mediaId, 'thumbnail')).toEqual(PARTICIPANTS);

		await admin.call('hold.place', { memberId: owner.memberId, reason: 'Keeps the file' });
		await owner.call('message.delete', { conversationId, messageId });
		expect(await whoIsServed(mediaId, 0)).toEqual(NOBODY);
	});

	it('gives an upload to its owner alone, and an avatar to the organisation', async () => {
		const mediaId = await uploadFile(scene.owner, undefined, { ...photo, kind: 'avatar' });
		expect(await whoIsServed(mediaId, 0)).toEqual(OWNER);
		await scene.owner.call('profile.setAvatar', { mediaId });
		expect(await whoIsServed(mediaId, 0)).toEqual(MEMBERS);
	});

	it('takes parts from the uploader alone', async () => {
		const { kind, mime, bytes } = photo;
		const upload = { id: randomUUID(), conversationId: scene.conversationId, kind, mime, sizeBytes: bytes.length };
		await scene.owner.call('media.begin', upload);
		expect(await whoIsServed(upload.id, 0, { method: 'PUT', headers: { 'Content-Type': 'application/octet-stream' }, body: bytes })).toEqual(
			OWNER
		);
	});
});

describe('the posting endpoint', () => {
	it("takes its own organisation's API key, and nobody's sign-in", async () => {
		const post = (bearer) => request(bearer, `post/${scene.conversationId}`, { method: 'POST', body: '{"text":"hi"}' });
		const newKeyOf = async (admin) => (await admin.call('key.create', { label: 'Builds' })).key;

		for (const caller of CALLERS) expect((await post(scene.tokens[caller])).status, caller).toBe(403);
		expect((await post(await newKeyOf(scene.otherOrganisation))).status).toBe(404);
		expect((await post(await newKeyOf(scene.admin))).status).toBe(200);
	});
});

it('sends the security headers with every kind of answer', async () => {
	const { mediaId } = await sendFile(scene.owner, scene.conversationId, photo);
	const json = (value) => ({ method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(value) });
	const exchanges = [
		[200, 'api', json({ data: { action: 'device.list' } })],
		[403, 'api', json({ data: { action: 'key.list' } })],
		[400, 'api', json({})],
		[200, `media/${mediaId}/0`],
		[403, 'media/missing/0'],
		[403, 'post/room', json({})],
		[405, 'post/room']
	];
	for (const [status, path, options] of exchanges) {
		const answer = await request(scene.tokens.owner, path, options);
		expect({ status: answer.status, ...Object.fromEntries(answer.headers) }, path).toMatchObject({
			status,
			'strict-transport-security': 'max-age=63072000; includeSubDomains',
			'x-content-type-options': 'nosniff',
			'cache-control': 'no-store'
		});
	}
});
