import type { MessageKind } from './message';
import type { Sealed, StoredTime } from './stored';

/** The newest message of a conversation, as the chat list shows it. */
export interface StoredPreview {
	messageId: string;
	senderId: string;
	kind: MessageKind;
	/** A `MessageBody` with shortened text, sealed as the field `preview`; null once the message is deleted. */
	body: Sealed | null;
}

export interface ConversationDoc {
	orgId: string;
	type: 'direct' | 'room';
	name: string | null;
	description: string | null;
	ownerId: string | null;
	archived: boolean;
	lastMessageAt: StoredTime;
	createdAt: StoredTime;
	/** Mirrors the participants, so that one query lists a member's conversations. */
	memberIds: string[];
	preview: StoredPreview | null;
	/** Raised by every change to a message, which tells devices to catch up. */
	revision: number;
	pinnedMessageIds: string[];
}

/** `participants/{participantId(conversationId, memberId)}` */
export interface ParticipantDoc {
	conversationId: string;
	memberId: string;
	joinedAt: StoredTime;
	lastReadAt: StoredTime;
	muted: boolean;
	pinned: boolean;
	/** Set by every write, so that one small listener tells a member's other devices what changed. */
	updatedAt: StoredTime;
}

/** `conversations/{id}/signals/{memberId}`: the read receipt and typing mark that a member shows to the others. */
export interface SignalDoc {
	readAt?: StoredTime | null;
	typingAt?: StoredTime | null;
}

/** `presence/{memberId}` */
export interface PresenceDoc {
	lastSeenAt: StoredTime;
	/** When each device last renewed its "connected" lease, by device id. */
	leases: Record<string, StoredTime>;
}
