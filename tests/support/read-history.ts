import { base64, messageBinding, openJson } from '@bim/sealing';
import { nodeCipherKey, Org } from '@bim/server';
import { hash } from 'node:crypto';
import { downloadFile } from './media';

/** A conversation's keys, as the server hands them to this person now. */
async function keysOf(person, conversationId) {
	const { keys } = await person.call('conversation.keys', { conversationIds: [conversationId] });
	const versions = keys[conversationId];
	return { current: 0, at: (version) => versions[version] && nodeCipherKey(base64.decode(versions[version])) };
}

async function readConversation(person, org, conversation) {
	const keys = await keysOf(person, conversation.id);
	const open = (heading, field, sealed) =>
		sealed && openJson(keys, messageBinding({ ...heading, orgId: org.id, conversationId: conversation.id }, field), sealed);

	const messages = [];
	for (const snapshot of (await org.messages(conversation.id).orderBy('createdAt').get()).docs) {
		const message = { ...snapshot.data(), messageId: snapshot.id };
		const reactions = Object.entries(message.reactions).map(([memberId, sealed]) => open(message, `reaction:${memberId}`, sealed));
		messages.push({
			id: snapshot.id,
			body: await open(message, 'body', message.body),
			reactions: (await Promise.all(reactions)).flat(),
			file: message.mediaId && hash('sha256', await downloadFile(person, message.mediaId))
		});
	}
	const { preview } = conversation.data();
	return { id: conversation.id, preview: await open(preview, 'preview', preview?.body), messages };
}

/** Opens every preview, message, reaction and file that a person may read. It rejects when any one of them does not open. */
export async function readHistory(person) {
	const org = new Org(person.orgId);
	const { docs } = await org.conversations.where('memberIds', 'array-contains', person.memberId).get();
	return Promise.all(docs.map((conversation) => readConversation(person, org, conversation)));
}
