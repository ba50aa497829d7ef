import type { Loaded, MessageBody, MessageDoc, MessageKind, Sealed, StoredPreview } from '@bim/domain';
import { LIMITS } from '@bim/domain';
import type { MessageField, MessagePlace } from '@bim/sealing';
import { messageBinding, openJson, sealJson } from '@bim/sealing';
import { FieldValue } from 'firebase-admin/firestore';
import type { Org, Writer } from '../core/org';
import { conversationKeys } from '../keys/keyring';
import { shorten } from './shorten';

interface MessageHeading {
	id: string;
	conversationId: string;
	senderId: string;
	kind: MessageKind;
}

export interface NewMessage extends MessageHeading {
	body: MessageBody;
}

export const placeOf = (org: Org, { id, conversationId, senderId, kind }: MessageHeading): MessagePlace => ({
	orgId: org.id,
	conversationId,
	messageId: id,
	senderId,
	kind
});

export async function sealField(org: Org, message: MessageHeading, field: MessageField, value: unknown): Promise<Sealed> {
	return sealJson(await conversationKeys(org, message.conversationId), messageBinding(placeOf(org, message), field), value);
}

export async function openField<Value>(org: Org, message: MessageHeading, field: MessageField, sealed: Sealed): Promise<Value> {
	const keys = await conversationKeys(org, message.conversationId, sealed.keyVersion);
	return openJson<Value>(keys, messageBinding(placeOf(org, message), field), sealed);
}

/** Null for a deleted message. */
export async function openMessage(org: Org, message: Loaded<MessageDoc>): Promise<MessageBody | null> {
	return message.body && openField<MessageBody>(org, message, 'body', message.body);
}

export async function sealPreview(org: Org, message: MessageHeading, body: MessageBody | null): Promise<StoredPreview> {
	const shortened = body && { text: body.text && shorten(body.text, LIMITS.previewLength), senderName: body.senderName };
	const { id: messageId, senderId, kind } = message;
	return { messageId, senderId, kind, body: shortened && (await sealField(org, message, 'preview', shortened)) };
}

/**
 * Seals a message and adds it, with its conversation's preview, to a write. The whole write fails when the id is taken.
 * With the `memberCount` of a large room, the conversation is left to `announceLatest`.
 */
export async function stageMessage(writer: Writer, org: Org, message: NewMessage, memberCount = 0): Promise<void> {
	const { id, conversationId, senderId, kind, body } = message;
	const now = FieldValue.serverTimestamp();

	writer.create(org.messages(conversationId).doc(id), {
		conversationId,
		senderId,
		kind,
		body: await sealField(org, message, 'body', body),
		mediaId: body.mediaId ?? null,
		reactions: {},
		createdAt: now,
		updatedAt: now,
		editedAt: null,
		deletedAt: null
	});
	if (memberCount > LIMITS.smallRoomMembers) return;

	writer.update(org.conversations.doc(conversationId), {
		lastMessageAt: now,
		revision: FieldValue.increment(1),
		preview: await sealPreview(org, message, body)
	});
}
