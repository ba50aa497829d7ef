import { LIMITS, participantId, toLoaded } from '@bim/domain';
import { firestore, openMessage } from '@bim/server';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { addColleague, newEmail, newOrganisation, sendText } from '../../support/people';

let org, admin, ben, cho, dev;

beforeAll(async () => {
	({ org, admin } = await newOrganisation());
	[ben, cho, dev] = await Promise.all(['Ben Ito', 'Cho Park', 'Dev Rao'].map((name) => addColleague(admin, name)));
});

async function createRoom(owner, name, members) {
	const { id } = await owner.call('room.create', { name, memberIds: members.map(({ memberId }) => memberId) });
	return id;
}

const stored = async (conversationId) => (await org.conversations.doc(conversationId).get()).data();
const takesPart = async (conversationId, { memberId }) => (await org.participants.doc(participantId(conversationId, memberId)).get()).exists;

async function noticesIn(conversationId) {
	const { docs } = await org.messages(conversationId).orderBy('createdAt').get();
	const notices = docs.filter((message) => message.data().kind === 'system');
	return Promise.all(notices.map(async (message) => (await openMessage(org, toLoaded(message.id, message.data()))).text));
}

async function auditOf(targetId) {
	const { items } = await admin.call('audit.list', { targetId });
	return items.toReversed();
}

test('an owner runs a room, and the room is told of each change', async () => {
	const { id: conversationId } = await ben.call('room.create', { name: ' Launch ', memberIds: [cho.memberId, cho.memberId, ben.memberId] });
	expect(await stored(conversationId)).toMatchObject({
		name: 'Launch',
		description: null,
		ownerId: ben.memberId,
		memberIds: [ben.memberId, cho.memberId]
	});

	await ben.call('room.update', { conversationId, name: '{{actor}} $t(left) <b>', description: 'Go-live' });
	await ben.call('room.update', { conversationId, description: 'Go-live' });
	await ben.call('room.addMembers', { conversationId, memberIds: [dev.memberId, cho.memberId] });
	expect(await takesPart(conversationId, dev)).toBe(true);

	await ben.call('room.removeMember', { conversationId, memberId: dev.memberId });
	expect(await takesPart(conversationId, dev)).toBe(false);
	await expect(sendText(dev, conversationId, 'still here?')).rejects.toMatchObject({ reason: 'forbidden' });

	await ben.call('room.archive', { conversationId });
	await expect(sendText(cho, conversationId, 'hello')).rejects.toMatchObject({ reason: 'readOnly' });
	await expect(ben.call('room.update', { conversationId, name: 'Other' })).rejects.toMatchObject({ reason: 'readOnly' });
	await ben.call('room.unarchive', { conversationId });
	await sendText(cho, conversationId, 'hello');
	await cho.call('room.leave', { conversationId });

	expect(await noticesIn(conversationId)).toEqual([
		'Ben Ito created the room.',
		'Ben Ito renamed the room to “{{actor}} $t(left) <b>”. Ben Ito changed the description.',
		'Ben Ito added Dev Rao.',
		'Ben Ito removed Dev Rao.',
		'Ben Ito archived the room.',
		'Ben Ito unarchived the room.',
		'Cho Park left.'
	]);
	expect((await auditOf(conversationId)).map(({ action }) => action)).toEqual(['room.archive', 'room.unarchive']);
});

test('creating a room again under its id makes no second one, and nobody else can take the id', async () => {
	const room = { id: randomUUID(), name: 'Once', memberIds: [cho.memberId] };
	const answers = await Promise.all([ben.call('room.create', room), ben.call('room.create', room)]);
	expect(answers).toEqual([{ id: room.id }, { id: room.id }]);

	await expect(dev.call('room.create', room)).rejects.toMatchObject({ reason: 'conflict', field: 'id' });
	expect(await stored(room.id)).toMatchObject({ memberIds: [ben.memberId, cho.memberId] });
	expect(await noticesIn(room.id)).toHaveLength(1);
});

test('a plain member changes nothing, and nobody can treat a direct conversation as a room', async () => {
	const roomId = await createRoom(ben, 'Private', [cho]);
	const { id: directId } = await admin.call('direct.open', { memberId: ben.memberId });
	const input = { name: 'Mine', memberIds: [dev.memberId], memberId: ben.memberId };

	for (const action of ['room.update', 'room.addMembers', 'room.removeMember', 'room.archive', 'room.unarchive', 'room.get', 'room.members']) {
		await expect(cho.call(action, { ...input, conversationId: roomId }), action).rejects.toMatchObject({ reason: 'forbidden' });
		await expect(admin.call(action, { ...input, conversationId: directId }), action).rejects.toMatchObject({ reason: 'forbidden' });
	}
	await expect(ben.call('room.leave', { conversationId: directId })).rejects.toMatchObject({ reason: 'forbidden' });
});

test.each([
	[{ name: '  ' }, 'name'],
	[{ name: 'x'.repeat(81) }, 'name'],
	[{ description: 'x'.repeat(501) }, 'description'],
	[{ memberIds: ['nobody'] }, 'memberIds'],
	[{ memberIds: ['bot'] }, 'memberIds']
])('a bad room is refused by field: %#', async (fault, field) => {
	await expect(ben.call('room.create', { name: 'Fine', memberIds: [], ...fault })).rejects.toMatchObject({ reason: 'invalid', field });
});

test('an admin who lets themselves in is announced and audited', async () => {
	const conversationId = await createRoom(ben, 'Sales', [cho]);
	await admin.call('room.update', { conversationId, name: 'Revenue' });
	await admin.call('room.addMembers', { conversationId, memberIds: [dev.memberId, admin.memberId] });

	expect((await noticesIn(conversationId)).at(-1)).toBe('Ada Okafor joined as an admin. Ada Okafor added Dev Rao.');
	expect(await auditOf(conversationId)).toMatchObject([
		{ action: 'room.update', actorId: admin.memberId, detail: { before: { name: 'Sales' }, after: { name: 'Revenue' } } },
		{ action: 'room.addMembers', actorId: admin.memberId, detail: { memberIds: [dev.memberId, admin.memberId] } }
	]);
});

test('the longest-standing active member takes over from an owner who leaves', async () => {
	const { id: invitedId } = await admin.call('member.add', { email: newEmail(), displayName: 'Ivy Novak', role: 'member' });
	const conversationId = await createRoom(ben, 'Ops', [{ memberId: invitedId }, dev]);
	await ben.call('room.addMembers', { conversationId, memberIds: [cho.memberId] });
	await ben.call('room.leave', { conversationId });

	expect((await stored(conversationId)).ownerId).toBe(dev.memberId);
	expect((await noticesIn(conversationId)).at(-1)).toBe('Ben Ito left. Dev Rao now owns the room.');
});

test('removing the owner of two rooms hands one over and archives the empty one, which an admin can revive', async () => {
	const eve = await addColleague(admin, 'Eve Lund');
	const [shared, empty] = [await createRoom(eve, 'Shared', [cho, ben]), await createRoom(eve, 'Notes', [])];
	await admin.call('member.remove', { memberId: eve.memberId });

	await expect.poll(() => stored(shared)).toMatchObject({ ownerId: cho.memberId, archived: false, memberIds: [cho.memberId, ben.memberId] });
	await expect.poll(() => stored(empty)).toMatchObject({ ownerId: null, archived: true, memberIds: [] });

	await admin.call('room.unarchive', { conversationId: empty });
	await admin.call('room.addMembers', { conversationId: empty, memberIds: [dev.memberId] });
	expect(await admin.call('room.get', { conversationId: empty })).toMatchObject({ ownerName: 'Dev Rao', archived: false, memberCount: 1 });
});

test('a search finds only your own rooms, by any word of their present name', async () => {
	const [ours, theirs] = [await createRoom(ben, 'Équipe Zürich', [cho]), await createRoom(dev, 'Zurich lunch', [])];
	const found = async (person, search) => (await person.call('room.search', { search })).conversationIds;

	expect(await found(cho, 'ZUR')).toEqual([ours]);
	expect(await found(cho, '...')).toEqual([]);
	expect((await admin.call('room.list', { search: 'zur' })).items.map(({ id }) => id)).toEqual([ours, theirs]);

	await ben.call('room.update', { conversationId: ours, name: 'Basel' });
	expect([await found(cho, 'zur'), await found(cho, 'bas')]).toEqual([[], [ours]]);
	await cho.call('room.leave', { conversationId: ours });
	expect(await found(cho, 'bas')).toEqual([]);
});

test("the admins' list pages through every room once, in order of name", async () => {
	const names = Array.from({ length: LIMITS.listPage + 3 }, (_, index) => `Desk ${String(Math.floor(index / 3)).padStart(2, '0')}`);
	const ids = [];
	for (const name of names) ids.push(await createRoom(dev, name, []));

	const first = await admin.call('room.list', { search: 'desk' });
	const second = await admin.call('room.list', { search: 'desk', cursor: first.next });
	const listed = [...first.items, ...second.items];
	expect(listed.map(({ name }) => name)).toEqual(names);
	expect(listed.map(({ id }) => id).toSorted()).toEqual(ids.toSorted());
	expect(second.next).toBeNull();
	await expect(admin.call('room.list', { cursor: 'a/b' })).rejects.toMatchObject({ field: 'cursor' });
});

test('a room holds the stated number of members, and not one more', async () => {
	const crowd = Array.from({ length: LIMITS.roomMembers - 2 }, (_, index) => ({ memberId: `crowd-member-${index}` }));
	const batch = firestore().batch();
	for (const { memberId } of crowd)
		batch.create(org.members.doc(memberId), { displayName: memberId, email: '', role: 'member', status: 'invited' });
	await batch.commit();

	const conversationId = await createRoom(ben, 'Everyone', crowd);
	await ben.call('room.addMembers', { conversationId, memberIds: [cho.memberId] });
	await expect(ben.call('room.addMembers', { conversationId, memberIds: [dev.memberId] })).rejects.toThrow('at most 2500 members');
	await sendText(cho, conversationId, 'Hello, all');

	expect(await takesPart(conversationId, crowd.at(-1))).toBe(true);
	expect((await admin.call('room.get', { conversationId })).memberCount).toBe(LIMITS.roomMembers);
	const lastPage = await admin.call('room.members', { conversationId, cursor: String(LIMITS.roomMembers - LIMITS.listPage) });
	expect([lastPage.items.at(-1).displayName, lastPage.next]).toEqual(['Cho Park', null]);
});
