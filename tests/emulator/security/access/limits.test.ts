import { deviceToken, provePassword } from '@bim/client';
import { ACTION_NAMES, ACTIONS, LIMITS, MINUTE_MS } from '@bim/domain';
import { auth, runAction } from '@bim/server';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { backend } from '../../../support/backend';
import { PASSWORD } from '../../../support/mail';
import { addColleague, newOrganisation, signIn } from '../../../support/people';
import { callWith } from './http';

let org;
let admin;
let ben;
let conversationId;

beforeAll(async () => {
	({ org, admin } = await newOrganisation());
	ben = await addColleague(admin);
	({ id: conversationId } = await admin.call('direct.open', { memberId: ben.memberId }));
});

afterEach(() => vi.useRealTimers());

const proofOf = ({ email }) => provePassword(backend, { email, password: PASSWORD });

/** Runs actions in this process, whose clock a test can set. */
async function inProcess(token) {
	const verified = await auth().verifyIdToken(token);
	return (action, input = {}) => runAction(verified, { action, input });
}

describe('size', () => {
	const huge = 'é'.repeat(1_000_000);
	const ids = (count) => range(count).map(String);
	const message = { id: randomUUID(), kind: 'text', text: 'hi' };

	it.each([
		['message.send', 'text', { ...message, text: 'x'.repeat(LIMITS.messageLength + 1) }],
		['message.send', 'text', { ...message, text: huge }],
		['message.send', 'mentions', { ...message, mentions: ids(LIMITS.mentions + 1).map((memberId) => ({ memberId, name: 'Ben' })) }],
		['message.send', 'conversationId', { ...message, conversationId: 'other/messages/one' }],
		['conversation.keys', 'conversationIds', { conversationIds: ids(LIMITS.keysPerCall + 1) }],
		['room.create', 'memberIds', { name: 'All', memberIds: ids(LIMITS.roomMembers + 1) }],
		['profile.update', 'displayName', { displayName: huge }],
		['profile.update', 'displayName', { displayName: '\u200b' }],
		['media.begin', 'sizeBytes', { id: randomUUID(), kind: 'video', mime: 'video/mp4', sizeBytes: LIMITS.videoBytes + 1 }]
	])('%s refuses a %s out of bounds, by name', async (action, field, input) => {
		await expect(ben.call(action, { conversationId, ...input })).rejects.toMatchObject({ reason: 'invalid', field });
	});
});

describe('odd input', () => {
	it.each([
		['half an emoji', 'Ops \ud83d', 'Ops \ufffd'],
		['letters that unfold into many', '\ufdfa'.repeat(80), '\ufdfa'.repeat(80)]
	])('a name with %s is stored', async (_, name, storedName) => {
		const { id } = await admin.call('department.create', { name });
		expect((await org.departments.doc(id).get()).data().name).toBe(storedName);
	});

	it('a send may give null for the fields that its kind lacks', async () => {
		const send = { id: randomUUID(), conversationId, kind: 'location', lat: 0, lng: 0, text: null, mediaId: null, durationSec: null };
		expect(await callWith(await deviceToken(ben.connection), 'message.send', send)).toMatchObject({ status: 200, result: { id: send.id } });
		await expect(ben.call('message.send', { ...send, lng: null })).rejects.toMatchObject({ reason: 'invalid', field: 'lng' });
	});
});

describe('rate', () => {
	it('allows a member 2,000 calls a minute over all instances, and holds up nobody else', async () => {
		const [asBen, asAdmin] = await Promise.all([ben, admin].map(async ({ connection }) => inProcess(await deviceToken(connection))));
		vi.setSystemTime(Date.now());
		const minute = Math.floor(Date.now() / MINUTE_MS);
		await org.collection('rates').doc(`calls-${ben.memberId}-${minute}`).set({ minute, count: 1800 });

		for (let call = 0; call < 200; call++) await asBen('room.search', { search: '' });

		await expect(asBen('device.list')).rejects.toMatchObject({
			reason: 'rateLimited',
			message: expect.stringContaining('2000 calls in a minute')
		});
		await expect(asAdmin('device.list')).resolves.toHaveProperty('items');
		vi.setSystemTime(Date.now() + MINUTE_MS);
		await expect(asBen('device.list')).resolves.toHaveProperty('items');
	});
});

describe('a recent password', () => {
	const PASSWORD_NEEDED = { reason: 'passwordNeeded' };
	const GUARDED = {
		'encryption.rotate': {},
		'key.create': { label: 'Builds' },
		'policy.update': { requireAppLock: true },
		'retention.set': { days: 365 },
		'webhook.set': { url: 'https://hooks.example.com' }
	};
	let laptop;

	beforeAll(async () => {
		laptop = await signIn(admin.email);
		await org.devices.doc(laptop.deviceId).update({ createdAt: new Date(Date.now() - LIMITS.recentPasswordMs - 1) });
	});

	it('guards exactly these actions', () => {
		expect(ACTION_NAMES.filter((name) => ACTIONS[name].recentPassword).sort()).toEqual(Object.keys(GUARDED));
	});

	it.each(Object.entries(GUARDED))("must be the admin's own for %s", async (action, input) => {
		for (const passwordProof of [undefined, PASSWORD, await deviceToken(admin.connection), await proofOf(ben)]) {
			await expect(laptop.call(action, { ...input, passwordProof })).rejects.toMatchObject(PASSWORD_NEEDED);
		}
	});

	it('counts for 15 minutes, as a proof and for enrolling a device', async () => {
		const passwordProof = await proofOf(admin);
		const [onLaptop, withPassword] = await Promise.all([inProcess(await deviceToken(laptop.connection)), inProcess(passwordProof)]);
		await expect(onLaptop('policy.update', { hidePushText: true, passwordProof })).resolves.toEqual({});

		vi.setSystemTime(Date.now() + LIMITS.recentPasswordMs + 1);
		await expect(onLaptop('policy.update', { hidePushText: false, passwordProof })).rejects.toMatchObject(PASSWORD_NEEDED);
		await expect(withPassword('device.enrol', { name: 'Phone' })).rejects.toMatchObject(PASSWORD_NEEDED);
	});
});
