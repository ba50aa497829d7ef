import { toLoaded, unreachable } from '@bim/domain';
import type { Org } from '../../core/org';
import { keyringOf } from '../../keys/keyring';
import { deriveKey } from '../../keys/node-cipher';
import { openMessage } from '../../messages/seal-message';

/** All that a waiting delivery stores. Its body is made afresh for each attempt, so no copy of a message waits anywhere. */
export type WebhookEvent =
	{ event: 'message.created'; conversationId: string; messageId: string } | { event: 'member.added'; memberId: string } | { event: 'ping' };

// The audit key is the one that is never rotated, so the stand-in stays the same.
const pseudonymOf = async (org: Org, id: string) => deriveKey((await keyringOf(org)).auditKey, `pseudonym:${id}`).toString('hex', 0, 16);

async function messageData(org: Org, conversationId: string, id: string): Promise<object> {
	const [conversationSnapshot, messageSnapshot] = await Promise.all([
		org.conversations.doc(conversationId).get(),
		org.messages(conversationId).doc(id).get()
	]);
	const conversation = conversationSnapshot.data();
	const stored = messageSnapshot.data();
	if (!conversation || !stored) return { id, conversationId };

	const message = toLoaded(id, stored);
	const heading = { id, conversationType: conversation.type, kind: message.kind, createdAt: new Date(message.createdAt).toISOString() };
	// A direct conversation's id is made of its two members' ids, so the receiver gets a stand-in that names nobody.
	if (conversation.type === 'direct') return { ...heading, conversationId: await pseudonymOf(org, conversationId) };

	const body = await openMessage(org, message);
	const sender = (await org.members.doc(message.senderId).get()).data();
	const content = { text: body?.text, lat: body?.lat, lng: body?.lng, durationSec: body?.durationSec };
	return { ...heading, conversationId, roomName: conversation.name, senderId: message.senderId, senderName: sender?.displayName, ...content };
}

async function memberData(org: Org, id: string): Promise<object> {
	const member = (await org.members.doc(id).get()).data();
	return { id, email: member?.email, displayName: member?.displayName, role: member?.role, departmentId: member?.departmentId };
}

export async function dataOf(org: Org, event: WebhookEvent): Promise<object> {
	switch (event.event) {
		case 'message.created':
			return messageData(org, event.conversationId, event.messageId);
		case 'member.added':
			return memberData(org, event.memberId);
		case 'ping':
			return {};
		default:
			return unreachable(event);
	}
}
