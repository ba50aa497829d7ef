import { toLoaded } from '@bim/domain';
import { openMessage } from '@bim/server';
import { range, uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { addColleague, sendText } from '../../support/people';
import { emptyRoom, storedMessages, twoColleagues } from './scenes';

let org, ada, ben, cleo, directId;
beforeAll(async () => {
	({ org, ada, ben, directId } = await twoColleagues());
	cleo = await addColleague(ada, 'Cleo Marsh');
});

const refused = (call, reason, field) => expect(call).rejects.toMatchObject({ reason, ...(field && { field }) });
const storedConversation = async (id) => (await org.conversations.doc(id).get()).data();
const storedMessage = async ({ conversationId, messageId }) => toLoaded(messageId, (await org.messages(conversationId).doc(messageId).get()).data());
const storedBody = async (address) => openMessage(org, await storedMessage(address));
const post = async (sender, conversationId, text, details) => ({
	conversationId,
	messageId: (await sendText(sender, conversationId, text, details)).id
});

describe('a direct conversation', () => {
	it('is one and the same when both open it at once', async () => {
		const opened = await Promise.all(
			[ben, cleo, ben, cleo].map((person) => person.call('direct.open', { memberId: (person === ben ? cleo : ben).memberId }))
		);
		const [id, ...others] = uniq(opened.map((answer) => answer.id));

		expect(others).toEqual([]);
		expect((await storedConversation(id)).memberIds.sort()).toEqual([ben.memberId, cleo.memberId].sort());
		expect((await org.participants.where('conversationId', '==', id).get()).size).toBe(2);
	});

	it('needs a colleague who exists', async () => {
		await refused(ada.call('direct.open', { memberId: ada.memberId }), 'invalid', 'memberId');
		await refused(ada.call('direct.open', { memberId: 'nobody' }), 'forbidden');
	});

	it('gives its keys, and takes messages, only from its two members', async () => {
		const keysOf = async (person) => (await person.call('conversation.keys', { conversationIds: [directId, 'missing'] })).keys;
		expect(await keysOf(ada)).toEqual({ [directId]: { 1: expect.any(String) } });
		expect(await keysOf(ben)).toEqual(await keysOf(ada));
		expect(await keysOf(cleo)).toEqual({});
		await refused(sendText(cleo, directId, 'let me in'), 'forbidden');
	});
});

describe('sending', () => {
	it('stores one message, and gives one answer, for an id that is sent ten times at once', async () => {
		const [roomId, id] = [await emptyRoom(org, [ada, ben]), randomUUID()];
		const answers = await Promise.all(range(10).map(() => sendText(ada, roomId, 'on my way', { id })));
		const stored = await storedMessages(org, roomId);

		expect(stored).toHaveLength(1);
		expect(answers).toEqual(Array(10).fill({ id, createdAt: stored[0].createdAt.toMillis() }));
		expect((await storedConversation(roomId)).revision).toBe(1);
	});

	it('answers a repeat after the sender has lost the right to post, and lets nobody else take the id', async () => {
		const roomId = await emptyRoom(org, [ada, ben]);
		const first = await sendText(ben, roomId, 'goodbye');
		await org.conversations.doc(roomId).update({ memberIds: FieldValue.arrayRemove(ben.memberId) });

		expect(await sendText(ben, roomId, 'something else', { id: first.id })).toEqual(first);
		await refused(sendText(ben, roomId, 'one more thing'), 'forbidden');
		await refused(sendText(ada, roomId, 'mine now', { id: first.id }), 'conflict', 'id');
		await refused(sendText(cleo, roomId, 'mine now', { id: first.id }), 'forbidden');
		expect(await storedBody({ conversationId: roomId, messageId: first.id })).toEqual({ text: 'goodbye' });
	});

	it('counts characters as people do, and keeps only the fields of the kind', async () => {
		const address = await post(ada, directId, '😀'.repeat(4000), { mediaId: 'someone-elses', lat: 1 });
		expect(await storedBody(address)).toEqual({ text: '😀'.repeat(4000) });
		expect((await storedMessage(address)).mediaId).toBeNull();
		await refused(sendText(ada, directId, 'x'.repeat(4001)), 'invalid', 'text');
		await refused(sendText(ada, directId, ' \n'), 'invalid', 'text');
		await refused(sendText(ada, directId, 'a notice', { kind: 'system' }), 'invalid', 'kind');
	});
});

describe('changing a message', () => {
	it('is for its sender alone, and gives the same answer for one that does not exist', async () => {
		const address = await post(ben, directId, 'mine');
		for (const target of [address, { ...address, messageId: randomUUID() }]) {
			await refused(ada.call('message.edit', { ...target, text: 'yours' }), 'forbidden');
			await refused(ada.call('message.delete', target), 'forbidden');
			await ada.call('message.cancel', target);
		}
		expect(await storedBody(address)).toEqual({ text: 'mine' });
	});

	it.each(['message.delete', 'message.cancel'])('%s leaves no body, reaction, pin or preview', async (action) => {
		const address = await post(ada, directId, 'wrong chat');
		await ben.call('message.react', { ...address, emoji: '👀', on: true });
		await ben.call('message.pin', { ...address, pinned: true });
		await ada.call(action, address);
		await ada.call(action, address);

		expect(await storedMessage(address)).toEqual(expect.objectContaining({ body: null, reactions: {}, deletedAt: expect.any(Number) }));
		expect(await storedConversation(directId)).toMatchObject({ pinnedMessageIds: [], preview: { messageId: address.messageId, body: null } });
		await refused(ada.call('message.edit', { ...address, text: 'back again' }), 'conflict');
		await refused(ben.call('message.react', { ...address, emoji: '👀', on: true }), 'conflict');
		await refused(ben.call('message.pin', { ...address, pinned: true }), 'conflict');
	});

	it("does not let a cancellation block someone else's message", async () => {
		const id = randomUUID();
		await ben.call('message.cancel', { conversationId: directId, messageId: id });
		await refused(sendText(ben, directId, 'late', { id }), 'conflict', 'id');
		expect(await sendText(ada, directId, 'unaffected', { id })).toMatchObject({ id });
	});

	it('takes eight reactions from a member, and only emoji', async () => {
		const address = await post(ada, directId, 'we shipped');
		for (const emoji of ['👍', '❤️', '👍🏽', '👨‍👩‍👧', '🇫🇷', '1️⃣', '🎉', '🚀']) await ben.call('message.react', { ...address, emoji, on: true });
		await refused(ben.call('message.react', { ...address, emoji: '🔥', on: true }), 'invalid', 'emoji');
		await refused(ada.call('message.react', { ...address, emoji: 'ok', on: true }), 'invalid', 'emoji');
	});
});

it('forwards only what the caller can read, without its quote or mentions', async () => {
	const roomId = await emptyRoom(org, [ben, cleo]);
	const from = await post(ada, directId, 'for @Ben', { mentions: [{ memberId: ben.memberId, name: 'Ben' }], replyToId: randomUUID() });
	const forward = { id: randomUUID(), conversationId: roomId, from };
	const copy = { conversationId: roomId, messageId: forward.id };

	await refused(cleo.call('message.forward', forward), 'forbidden');
	expect(await ben.call('message.forward', forward)).toEqual(await ben.call('message.forward', forward));
	expect(await storedBody(copy)).toEqual({ text: 'for @Ben', forwarded: true });
	await refused(ben.call('message.edit', { ...copy, text: 'words she never wrote' }), 'invalid');
});
