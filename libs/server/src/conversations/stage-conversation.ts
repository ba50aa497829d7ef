import type { ConversationDoc } from '@bim/domain';
import { participantId } from '@bim/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { Org, Writer } from '../core/org';

type NewConversation = Pick<ConversationDoc, 'type' | 'memberIds'> & Partial<Pick<ConversationDoc, 'name' | 'description' | 'ownerId'>>;

export function stageParticipant(
	writer: Writer,
	org: Org,
	conversationId: string,
	memberId: string,
	lastReadAt: Timestamp | FieldValue = FieldValue.serverTimestamp()
) {
	writer.set(org.participants.doc(participantId(conversationId, memberId)), {
		conversationId,
		memberId,
		joinedAt: FieldValue.serverTimestamp(),
		lastReadAt,
		muted: false,
		pinned: false,
		updatedAt: FieldValue.serverTimestamp()
	});
}

/** Creates a conversation with its participants. The whole write fails when the id is taken. */
export function stageConversation(writer: Writer, org: Org, id: string, conversation: NewConversation) {
	writer.create(org.conversations.doc(id), {
		orgId: org.id,
		name: null,
		description: null,
		ownerId: null,
		archived: false,
		lastMessageAt: FieldValue.serverTimestamp(),
		createdAt: FieldValue.serverTimestamp(),
		preview: null,
		revision: 0,
		pinnedMessageIds: [],
		...conversation
	});
	// Nothing is read yet, not even a message that this same write adds at the same instant.
	for (const memberId of conversation.memberIds) stageParticipant(writer, org, id, memberId, Timestamp.fromMillis(0));
}
