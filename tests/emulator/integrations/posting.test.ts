import { functionsUrl, toLoaded } from '@bim/domain';
import { openMessage } from '@bim/server';
import { IncomingWebhook } from '@slack/webhook';
import { beforeAll, expect, it } from 'vitest';
import { backend } from '../../support/backend';
import { addColleague, newOrganisation } from '../../support/people';

const FORM = 'application/x-www-form-urlencoded';
let org, admin, key;

beforeAll(async () => {
	({ org, admin } = await newOrganisation());
	({ key } = await admin.call('key.create', { label: 'Monitoring' }));
});

const newRoom = async (owner = admin) => (await owner.call('room.create', { name: 'Alerts', memberIds: [] })).id;

function request(roomId, body, { bearer = key, type = 'application/json' } = {}) {
	return fetch(`${functionsUrl(backend)}/post/${roomId}`, {
		method: 'POST',
		body,
		headers: { Authorization: `Bearer ${bearer}`, 'Content-Type': type }
	});
}

async function post(...parts) {
	const response = await request(...parts);
	return `${response.status} ${await response.text()}`;
}

async function postsIn(roomId) {
	const { docs } = await org.messages(roomId).get();
	const messages = docs.map((snapshot) => toLoaded(snapshot.id, snapshot.data())).filter(({ kind }) => kind === 'text');
	return Promise.all(messages.map((message) => openMessage(org, message)));
}

it("takes a post from Slack's own client, under the key's name", async () => {
	const roomId = await newRoom();

	const result = await new IncomingWebhook(`${functionsUrl(backend)}/post/${roomId}/${key}`).send({ text: 'Build 7 passed' });

	expect(result.text).toBe('ok');
	expect(await postsIn(roomId)).toEqual([{ text: 'Build 7 passed', senderName: 'Monitoring' }]);
});

it('takes JSON, JSON under a form content type, and a payload field', async () => {
	const roomId = await newRoom();
	const json = '{"text":"disk full: 100% & rising"}';

	expect(await post(roomId, json)).toBe('200 ok');
	expect(await post(roomId, json, { type: FORM })).toBe('200 ok');
	expect(await post(roomId, `payload=${encodeURIComponent(json)}`, { type: FORM })).toBe('200 ok');

	expect((await postsIn(roomId)).map(({ text }) => text)).toEqual(Array(3).fill('disk full: 100% & rising'));
});

it('refuses in the words Slack uses', async () => {
	const hello = '{"text":"hello"}';
	const roomId = await newRoom();
	const colleague = await addColleague(admin);
	const direct = await admin.call('direct.open', { memberId: colleague.memberId });
	const foreignRoomId = await newRoom((await newOrganisation()).admin);

	expect(await post(roomId, 'hello', { type: 'text/plain' })).toBe('400 invalid_payload');
	expect(await post(roomId, '{}')).toBe('400 no_text');
	expect(await post(roomId, JSON.stringify({ text: 'x'.repeat(4001) }))).toBe('400 msg_too_long');
	expect(await post(roomId, hello, { bearer: key.replace(/.{8}$/, '00000000') })).toBe('403 action_prohibited');
	expect(await post(direct.id, hello)).toBe('404 channel_not_found');
	expect(await post(foreignRoomId, hello)).toBe('404 channel_not_found');
	await admin.call('room.archive', { conversationId: roomId });
	expect(await post(roomId, hello)).toBe('410 channel_is_archived');
	expect(await postsIn(roomId)).toEqual([]);
});

it('stores only a hash, notes creator and last use, and ends a key at once', async () => {
	const roomId = await newRoom();
	const made = await admin.call('key.create', { label: 'Deploys' });
	const listed = async () => (await admin.call('key.list', {})).items.find(({ id }) => id === made.id);
	expect(await listed()).toMatchObject({ label: 'Deploys', creatorName: 'Ada Okafor', lastUsedAt: null, revokedAt: null });
	expect(JSON.stringify((await org.collection('apiKeys').doc(made.id).get()).data())).not.toContain(made.key.slice(-32));

	expect(await post(roomId, '{"text":"one"}', { bearer: made.key })).toBe('200 ok');
	await admin.call('key.revoke', { keyId: made.id });

	expect(await post(roomId, '{"text":"two"}', { bearer: made.key })).toBe('403 action_prohibited');
	expect(await listed()).toMatchObject({ lastUsedAt: expect.any(Number), revokedAt: expect.any(Number) });
	const { items } = await admin.call('audit.list', { targetId: made.id });
	expect(items.map(({ action }) => action)).toEqual(['key.revoke', 'key.create']);
});

it('answers 429 past 60 posts in a minute', async () => {
	const busy = await admin.call('key.create', { label: 'Noisy' });
	let allowed = 0;
	let response;
	// The minute may turn during the test, which allows a second 60.
	while ((response = await request('none', '{}', { bearer: busy.key })).status !== 429 && allowed <= 120) allowed++;

	expect(allowed).toBeGreaterThanOrEqual(60);
	expect(await response.text()).toBe('rate_limited');
	expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});
