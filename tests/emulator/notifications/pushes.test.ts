import { DEFAULT_SETTINGS, localPushToken, MINUTE_MS, participantId, PRESENCE_LEASE_MS, pushBinding, toLoaded } from '@bim/domain';
import { openJson } from '@bim/sealing';
import { freshKeyring, messageCreated, pushGateway, sweepOrg } from '@bim/server';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { addColleague, newOrganisation, sendText, signIn } from '../../support/people';
import { seedMessages } from '../messaging/scenes';

let org, ada, jorg, tess, roomId;

const register = (device, token = localPushToken(device.deviceId)) => device.call('push.register', { token });
const choose = ({ memberId }, settings) =>
	org
		.collection('settings')
		.doc(memberId)
		.set({ ...DEFAULT_SETTINGS, ...settings });
const holdLease = ({ memberId, deviceId }, at) =>
	org
		.collection('presence')
		.doc(memberId)
		.set({ lastSeenAt: Timestamp.now(), leases: { [deviceId]: Timestamp.fromMillis(at) } });
const storedMessage = async (id) => toLoaded(id, (await org.messages(roomId).doc(id).get()).data());
const entriesFor = async (messageId) => (await org.collection('inbox').where('messageId', '==', messageId).get()).docs;

/** Sends a message and runs its trigger here, which races the emulator's own run as a repeated delivery would. */
async function announce(text, details = {}) {
	const { id } = await sendText(ada, roomId, text, details);
	const message = await storedMessage(id);
	await messageCreated(org, message);
	return message;
}

async function whoIsPushed(details = {}) {
	const entries = await entriesFor((await announce('@Jörg @Тест ready?', details)).id);
	const names = { [ada.memberId]: 'Ada', [jorg.memberId]: 'Jörg', [tess.memberId]: 'Тест' };
	return entries.map((entry) => names[entry.get('memberId')] ?? 'someone else').sort();
}

async function textOf(message) {
	const entry = (await entriesFor(message.id))[0].data();
	return openJson((await freshKeyring(org)).keysFor(`conversation:${roomId}`), pushBinding(org.id, entry), entry.sealed);
}

beforeAll(async () => {
	({ org, admin: ada } = await newOrganisation());
	jorg = await addColleague(ada, 'Jörg');
	tess = await addColleague(ada, 'Тест');
	await Promise.all([ada, jorg, tess].map((device) => register(device)));
});

beforeEach(async () => {
	({ id: roomId } = await ada.call('room.create', { name: 'Launch', memberIds: [jorg.memberId, tess.memberId] }));
	await Promise.all([jorg, tess].flatMap((person) => [choose(person, {}), holdLease(person, 0)]));
});

test('everyone but the sender gets one push, however often the send and its trigger repeat', async () => {
	const message = await announce('On my way');
	await announce('On my way', { id: message.id });

	expect((await entriesFor(message.id)).map((entry) => entry.get('memberId')).sort()).toEqual([jorg.memberId, tess.memberId].sort());
});

test('the preview is cut to 60 characters, and the policy hides it', async () => {
	const body = `Ada Okafor in Launch: ${'👩‍🚀'.repeat(59)}…`;
	expect(await textOf(await announce('👩‍🚀'.repeat(61)))).toEqual({ title: 'Harbour Works', body });

	await ada.call('policy.update', { hidePushText: true });
	expect(await textOf(await announce('The merger is off'))).toEqual({ title: 'Harbour Works', body: 'New message' });
	await ada.call('policy.update', { hidePushText: false });
});

test('in mentions-only mode a name in any script is notified, unless the room is muted', async () => {
	await Promise.all([jorg, tess].map((person) => choose(person, { notifyMode: 'mentionsDirect' })));
	const mentions = [
		{ memberId: jorg.memberId, name: 'Jörg' },
		{ memberId: tess.memberId, name: 'Тест' }
	];
	expect(await whoIsPushed()).toEqual([]);
	expect(await whoIsPushed({ mentions })).toEqual(['Jörg', 'Тест']);

	await org.participants.doc(participantId(roomId, jorg.memberId)).update({ muted: true });
	expect(await whoIsPushed({ mentions })).toEqual(['Тест']);
});

test('a laptop in use silences the phone, but not once it is idle or signed out', async () => {
	const laptop = await signIn(jorg.email);
	await holdLease(laptop, Date.now());
	expect(await whoIsPushed()).toEqual(['Тест']);

	await holdLease(laptop, Date.now() - PRESENCE_LEASE_MS);
	expect(await whoIsPushed()).toEqual(['Jörg', 'Тест']);

	await holdLease(laptop, Date.now());
	await jorg.call('device.revoke', { deviceId: laptop.deviceId });
	expect(await whoIsPushed()).toEqual(['Jörg', 'Тест']);
});

test.each([
	['is suspended', ({ memberId }) => ada.call('member.suspend', { memberId })],
	['has signed out', (person) => person.call('device.revoke', { deviceId: person.deviceId })],
	['has a sign-in that has run out', ({ deviceId }) => org.devices.doc(deviceId).update({ expiresAt: Timestamp.fromMillis(0) })]
])('someone who %s gets no push, even when mentioned', async (_how, endAccess) => {
	const leaver = await addColleague(ada, 'Jörg');
	await register(leaver);
	await ada.call('room.addMembers', { conversationId: roomId, memberIds: [leaver.memberId] });
	const mentions = [{ memberId: leaver.memberId, name: 'Jörg' }];
	expect(await whoIsPushed({ mentions })).toContain('someone else');

	await endAccess(leaver);
	expect(await whoIsPushed({ mentions })).toEqual(['Jörg', 'Тест']);
});

test("a token that the gateway calls invalid is pruned, and the member's other one is kept", async () => {
	const tablet = await signIn(tess.email);
	await register(tablet, 'from-another-gateway');
	const tokenOf = async ({ deviceId }) => (await org.devices.doc(deviceId).get()).get('pushToken');
	expect(await tokenOf(tablet)).toBe('from-another-gateway');

	expect(await whoIsPushed()).toEqual(['Jörg', 'Тест']);
	expect([await tokenOf(tablet), await tokenOf(tess)]).toEqual([null, localPushToken(tess.deviceId)]);
});

test('a deleted message leaves no text in the inbox, even when its trigger comes again', async () => {
	const message = await announce('Wrong room');
	expect(await entriesFor(message.id)).toHaveLength(2);

	await ada.call('message.delete', { conversationId: roomId, messageId: message.id });
	await messageCreated(org, message);
	await expect.poll(() => entriesFor(message.id)).toHaveLength(0);
});

test('the sweep removes old entries and keeps the rest', async () => {
	const longAgo = Date.now() - 20 * MINUTE_MS;
	const message = await announce('Old news');
	const [old, recent] = await entriesFor(message.id);
	// So that the emulator's own run of the trigger cannot put the entry back.
	await choose({ memberId: old.get('memberId') }, { notifyMode: 'off' });
	await old.ref.update({ createdAt: Timestamp.fromMillis(longAgo) });

	await sweepOrg(org);
	expect((await entriesFor(message.id)).map(({ id }) => id)).toEqual([recent.id]);
});

test('a trigger that comes too late pushes nothing, and the gateway records each send once', async () => {
	const [id] = await seedMessages(org, roomId, ada, ['Is anyone there?']);
	const message = await storedMessage(id);
	const recorded = () => pushGateway.sends.filter(({ messageId }) => messageId === id).map(({ memberId }) => memberId);

	await messageCreated(org, { ...message, createdAt: Date.now() - 11 * MINUTE_MS });
	expect(recorded()).toEqual([]);

	await Promise.all([messageCreated(org, message), messageCreated(org, message)]);
	expect(recorded().sort()).toEqual([jorg.memberId, tess.memberId].sort());
});
