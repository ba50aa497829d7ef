import type { MessageBody } from '@bim/domain';
import { LIMITS } from '@bim/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Org, Writer } from '../core/org';
import type { MessageHeading } from './seal-message';
import { sealField, sealPreview } from './seal-message';

export interface NewMessage extends MessageHeading {
	body: MessageBody;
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
