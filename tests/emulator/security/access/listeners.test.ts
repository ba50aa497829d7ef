import { deviceToken, disconnect } from '@bim/client';
import { collectionPath, messagesPath } from '@bim/domain';
import { collection, connectFirestoreEmulator, getFirestore, onSnapshot, query, where } from 'firebase/firestore';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { backend } from '../../../support/backend';
import { addColleague, newOrganisation, sendText } from '../../../support/people';
import { callWith } from './http';

let admin;

beforeAll(async () => {
	({ admin } = await newOrganisation());
});

/** Listens as an app would that ignored the end of its device, and so leaves the rules alone to stop it. */
function listen({ connection, orgId, memberId }, conversationId) {
	const database = getFirestore(connection.app);
	connectFirestoreEmulator(database, backend.emulators.host, backend.emulators.firestore);
	onTestFinished(() => disconnect(connection));

	const heard = { messages: [], previews: [], errors: [] };
	const note = (listened, list, idOf) =>
		onSnapshot(
			listened,
			({ docs }) => list.push(...docs.map(idOf)),
			({ code }) => heard.errors.push(code)
		);
	const conversations = query(collection(database, collectionPath(orgId, 'conversations')), where('memberIds', 'array-contains', memberId));
	note(collection(database, messagesPath(orgId, conversationId)), heard.messages, ({ id }) => id);
	note(conversations, heard.previews, (conversation) => conversation.get('preview.messageId'));
	return heard;
}

it.each([
	['member.suspend', 2],
	['member.remove', 2],
	['device.revoke', 2],
	['room.removeMember', 1]
])('after %s, open listeners get no later message and the unexpired token gets 403', async (action, listenersEnded) => {
	const ben = await addColleague(admin);
	const { id: conversationId } = await admin.call('room.create', { name: 'Launch', memberIds: [ben.memberId] });
	const token = await deviceToken(ben.connection);
	const heard = listen(ben, conversationId);
	const before = await sendText(admin, conversationId, 'before');
	await expect
		.poll(() => heard)
		.toEqual({ messages: expect.arrayContaining([before.id]), previews: expect.arrayContaining([before.id]), errors: [] });

	await admin.call(action, { memberId: ben.memberId, deviceId: ben.deviceId, conversationId });
	const after = await sendText(admin, conversationId, 'after');

	await expect.poll(() => heard.errors).toEqual(Array(listenersEnded).fill('permission-denied'));
	expect([...heard.messages, ...heard.previews]).not.toContain(after.id);
	expect(await callWith(token, 'message.pin', { conversationId, messageId: before.id, pinned: true })).toMatchObject({ status: 403 });
});
