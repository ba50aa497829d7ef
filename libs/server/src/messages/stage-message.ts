import type { Loaded, MessageBody, MessageDoc, MessageKind } from '@bim/domain';
import { LIMITS } from '@bim/domain';
import type { MessagePlace } from '@bim/sealing';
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

/** Null for a deleted message. */
export async function openMessage(org: Org, message: Loaded<MessageDoc>): Promise<MessageBody | null> {
	if (!message.body) return null;
	const keys = await conversationKeys(org, message.conversationId, message.body.keyVersion);
	return openJson<MessageBody>(keys, messageBinding(placeOf(org, message), 'body'), message.body);
}

/** Seals a message and adds it, with its conversation's preview, to a write. The whole write fails when the id is taken. */
export async function stageMessage(writer: Writer, org: Org, message: NewMessage): Promise<void> {
	const { id, conversationId, senderId, kind, body } = message;
	const keys = await conversationKeys(org, conversationId);
	const place = placeOf(org, message);
	const now = FieldValue.serverTimestamp();

	writer.create(org.messages(conversationId).doc(id), {
		conversationId,
		senderId,
		kind,
		body: await sealJson(keys, messageBinding(place, 'body'), body),
		mediaId: body.mediaId ?? null,
		reactions: {},
		createdAt: now,
		updatedAt: now,
		editedAt: null,
		deletedAt: null
	});

	const preview: MessageBody = { text: body.text && shorten(body.text, LIMITS.previewLength), senderName: body.senderName };
	writer.update(org.conversations.doc(conversationId), {
		lastMessageAt: now,
		revision: FieldValue.increment(1),
		preview: { messageId: id, senderId, kind, body: await sealJson(keys, messageBinding(place, 'preview'), preview) }
	});
}
