import type { Loaded, MessageBody, MessageDoc, MessageKind, Sealed, StoredPreview } from '@bim/domain';
import { LIMITS } from '@bim/domain';
import type { MessageField, MessagePlace } from '@bim/sealing';
import { messageBinding, openJson, sealJson } from '@bim/sealing';
import type { Org } from '../core/org';
import { conversationKeys } from '../keys/keyring';
import { shorten } from './shorten';

export interface MessageHeading {
	id: string;
	conversationId: string;
	senderId: string;
	kind: MessageKind;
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
