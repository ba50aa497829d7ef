import type { ConversationDoc, Loaded, MessageBody, MessageDoc, Sealed, StoredTime } from '@bim/domain';
import { LIMITS } from '@bim/domain';
import type { Binding } from '@bim/sealing';
import { openJson, sealJson, UnverifiedError } from '@bim/sealing';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { Org, Writer } from '../core/org';
import { conversationKeys } from '../keys/keyring';
import { openMessage } from '../messages/stage-message';

/** `holds/{memberId}` */
interface HoldDoc {
	reason: string;
	placedAt: StoredTime;
}

/** `originals/{id}`: what a held message said before an edit or its deletion. No client can read it. */
export interface OriginalDoc extends Pick<MessageDoc, 'conversationId' | 'senderId' | 'kind' | 'mediaId' | 'createdAt'> {
	messageId: string;
	/** A `MessageBody` under the conversation's key. */
	body: Sealed;
	replacedAt: StoredTime;
}

export const holdsOf = (org: Org) => org.collection<HoldDoc>('holds');
export const originalsOf = (org: Org) => org.collection<OriginalDoc>('originals');

export function originalBinding(org: Org, id: string, { senderId, kind }: Pick<OriginalDoc, 'senderId' | 'kind'>): Binding {
	return ['original', org.id, id, senderId, kind];
}

export async function heldMemberIds(org: Org): Promise<Set<string>> {
	const { docs } = await holdsOf(org).limit(LIMITS.holds).select().get();
	return new Set(docs.map(({ id }) => id));
}

/** A hold covers the conversations that its member is in, and what they wrote in rooms they have left. */
export const isHeld = (heldIds: Set<string>, participantIds: string[], senderId?: string) =>
	(senderId !== undefined && heldIds.has(senderId)) || participantIds.some((memberId) => heldIds.has(memberId));

/** Adds a copy of a held message to the write that edits or deletes it. True when it is held, and so its media must stay. */
export async function stageHeldOriginal(
	writer: Writer,
	org: Org,
	conversation: Pick<ConversationDoc, 'memberIds'>,
	message: Loaded<MessageDoc>
): Promise<boolean> {
	if (!isHeld(await heldMemberIds(org), conversation.memberIds, message.senderId)) return false;

	const body = await openMessage(org, message).catch((error: unknown) => {
		if (error instanceof UnverifiedError) return null;
		throw error;
	});
	if (!body) return true;

	const { id: messageId, conversationId, senderId, kind, mediaId, createdAt, editedAt } = message;
	const id = `${conversationId}-${messageId}-${editedAt ?? 0}`;
	writer.set(originalsOf(org).doc(id), {
		conversationId,
		messageId,
		senderId,
		kind,
		mediaId,
		body: await sealJson(await conversationKeys(org, conversationId), originalBinding(org, id, message), body),
		createdAt: Timestamp.fromMillis(createdAt),
		replacedAt: FieldValue.serverTimestamp()
	});
	return true;
}

export async function openOriginal(org: Org, id: string, original: OriginalDoc): Promise<MessageBody> {
	const keys = await conversationKeys(org, original.conversationId, original.body.keyVersion);
	return openJson<MessageBody>(keys, originalBinding(org, id, original), original.body);
}
