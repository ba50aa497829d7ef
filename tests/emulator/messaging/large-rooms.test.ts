import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { billFor } from '../../support/billing';
import { sendText } from '../../support/people';
import { callHere } from '../administration/scene';
import { emptyRoom, storedMessages, twoColleagues } from './scenes';

let org, ada, ben, directId;
beforeAll(async () => void ({ org, ada, ben, directId } = await twoColleagues()));

async function roomOf(size) {
	const id = await emptyRoom(org, [ada, ben]);
	await org.conversations.doc(id).update({ memberIds: FieldValue.arrayUnion(ada.memberId, ...range(size - 2).map((number) => `member${number}`)) });
	return id;
}

it('bills a send no more in a room of 2,000 than in a room of 2', async () => {
	const billOfSend = (conversationId) =>
		billFor(() => callHere(ada, 'message.send', { id: randomUUID(), conversationId, kind: 'text', text: 'hello' }));
	// The first send of an instance also reads the keyring.
	await billOfSend(directId);

	expect(await billOfSend(directId)).toEqual({ reads: 5, writes: 3 });
	expect(await billOfSend(await roomOf(2))).toEqual({ reads: 4, writes: 3 });
	expect(await billOfSend(await roomOf(2000))).toEqual({ reads: 4, writes: 2 });
});

it('lets a burst of messages in a large room share changes of the conversation, and ends on the newest', async () => {
	const id = await roomOf(101);
	await Promise.all(range(12).map((number) => sendText(ada, id, `message ${number}`)));
	const newest = (await storedMessages(org, id)).at(-1);
	const room = async () => (await org.conversations.doc(id).get()).data();

	await expect.poll(room).toMatchObject({ lastMessageAt: newest.createdAt, preview: { senderId: ada.memberId } });
	expect((await room()).revision).toBeLessThan(12);
});
