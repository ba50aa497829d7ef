import type { Sealed, StoredTime } from './stored';

export const MEDIA_KINDS = ['voice', 'image', 'video'] as const;
export const SENDABLE_KINDS = ['text', ...MEDIA_KINDS, 'location'] as const;

export type MediaKind = (typeof MEDIA_KINDS)[number];
export type MessageKind = (typeof SENDABLE_KINDS)[number] | 'system';

export interface Mention {
	memberId: string;
	/** The name as it stands after the `@` in the text. */
	name: string;
}

/** All that a message says. It is stored only sealed, as JSON. */
export interface MessageBody {
	text?: string;
	mentions?: Mention[];
	lat?: number;
	lng?: number;
	mediaId?: string;
	durationSec?: number;
	width?: number;
	height?: number;
	replyToId?: string;
	forwarded?: boolean;
	/** The name that an integration posts under. */
	senderName?: string;
}

/** `conversations/{id}/messages/{client UUID}` */
export interface MessageDoc {
	conversationId: string;
	senderId: string;
	kind: MessageKind;
	/** Null once deleted. */
	body: Sealed | null;
	/** Repeats the sealed id, so that the server can delete the file without opening the body. */
	mediaId: string | null;
	/** Each member's emoji as a sealed JSON array, by member id. */
	reactions: Record<string, Sealed>;
	createdAt: StoredTime;
	updatedAt: StoredTime;
	editedAt: StoredTime | null;
	deletedAt: StoredTime | null;
}

const INTEGRATION_PREFIX = 'integration-';

export const integrationSenderId = (apiKeyId: string) => INTEGRATION_PREFIX + apiKeyId;
export const isIntegrationSender = (senderId: string) => senderId.startsWith(INTEGRATION_PREFIX);
