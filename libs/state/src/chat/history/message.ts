import type { MessageCursor } from '@bim/client';
import type { MessageBody, MessageKind } from '@bim/domain';
import type { Failure } from '../../core/failure';

export type MessageStatus = 'sending' | 'sent' | 'failed';

export interface Reaction {
	emoji: string;
	memberIds: string[];
}

/** A row of a conversation: a message from the server, opened, or one still in the outbox. */
export interface Message {
	id: string;
	conversationId: string;
	senderId: string;
	kind: MessageKind;
	/** Null when deleted or unverified. */
	body: MessageBody | null;
	reactions: Reaction[];
	createdAt: number;
	updatedAt: number;
	editedAt: number | null;
	deletedAt: number | null;
	/** The stored body was changed, moved or re-attributed after it was sealed. */
	isUnverified: boolean;
	status: MessageStatus;
	failure?: Failure;
}

/** The server's order: by time, and by id where times tie. */
export const isNewer = (one: MessageCursor, other: MessageCursor) =>
	one.createdAt === other.createdAt ? one.id > other.id : one.createdAt > other.createdAt;
