import { firestore, stageConversation, stageMessage } from '@bim/server';
import { sendMessage } from '@bim/state';
import { chunk, range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { addColleague, newOrganisation } from '../../support/people';

export const numbered = (count, word = 'message') => range(1, count + 1).map((number) => `${word} ${number}`);

export const write = (phone, conversationId, text, details = {}) => phone.dispatch(sendMessage({ conversationId, kind: 'text', text, ...details }));

export async function twoColleagues() {
	const { org, admin: ada } = await newOrganisation();
	const ben = await addColleague(ada);
	const { id: directId } = await ada.call('direct.open', { memberId: ben.memberId });
	return { org, ada, ben, directId };
}

/** A room with no messages at all, so that tests can share their people and not their conversations. */
export async function emptyRoom(org, people, name = 'Room') {
	const id = randomUUID();
	const memberIds = people.map(({ memberId }) => memberId);
	const batch = firestore().batch();
	stageConversation(batch, org, id, { type: 'room', name, ownerId: memberIds[0], memberIds });
	await batch.commit();
	return id;
}

/** Stores many messages at once, by default a millisecond apart, and gives their ids. */
export async function seedMessages(org, conversationId, sender, texts, timeOf = (index, now) => now - texts.length + index) {
	const now = Date.now();
	const messages = texts.map((text, index) => ({ id: randomUUID(), body: { text }, at: Timestamp.fromMillis(timeOf(index, now)) }));
	let conversationChange;
	for (const part of chunk(messages, 250)) {
		// They are created as deleted, which the trigger skips: hundreds of pushes would hold up every other test.
		const [creation, revival] = [firestore().batch(), firestore().batch()];
		for (const { at, ...message } of part) {
			const writer = {
				create(ref, data) {
					creation.create(ref, { deletedAt: at });
					revival.set(ref, { ...data, createdAt: at, updatedAt: at });
				},
				update: (_ref, change) => (conversationChange = change)
			};
			await stageMessage(writer, org, { ...message, conversationId, senderId: sender.memberId, kind: 'text' });
		}
		await creation.commit();
		await revival.commit();
	}
	await org.conversations.doc(conversationId).update(conversationChange);
	return messages.map(({ id }) => id);
}

export async function storedMessages(org, conversationId) {
	const { docs } = await org.messages(conversationId).orderBy('createdAt').get();
	return docs.map((doc) => ({ id: doc.id, ...doc.data() }));
}
