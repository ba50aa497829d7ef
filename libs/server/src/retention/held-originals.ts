import type { ConversationDoc, Loaded, MessageBody, MessageDoc, Sealed, StoredTime } from '@bim/domain';
import { LIMITS } from '@bim/domain';
import type { Binding } from '@bim/sealing';
import { openJson, sealJson } from '@bim/sealing';
import { chunk } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { Org, Writer } from '../core/org';
import { conversationKeys } from '../keys/keyring';
import { nullIfUnverified } from '../keys/unverified';
import { openMessage } from '../messages/seal-message';

/** `holds/{memberId}` */
interface HoldDoc {
	reason: string;
	placedAt: StoredTime;
}

/** `originals/{id}`: what a held message said before an edit, its deletion or its expiry. No client can read it. */
export interface OriginalDoc extends Pick<MessageDoc, 'conversationId' | 'senderId' | 'kind' | 'mediaId' | 'createdAt'> {
	messageId: string;
	/** A `MessageBody` under the conversation's key. */
	body: Sealed;
	replacedAt: StoredTime;
}

type ConversationScope = Pick<ConversationDoc, 'type' | 'memberIds'>;

/** The most values that Firestore takes in an `in` filter. */
const MOST_ALTERNATIVES = 30;

export const holdsOf = (org: Org) => org.collection<HoldDoc>('holds');
export const originalsOf = (org: Org) => org.collection<OriginalDoc>('originals');

export function originalBinding(org: Org, id: string, { senderId, kind }: Pick<OriginalDoc, 'senderId' | 'kind'>): Binding {
	return ['original', org.id, id, senderId, kind];
}

export async function heldMemberIds(org: Org): Promise<Set<string>> {
	const { docs } = await holdsOf(org).limit(LIMITS.holds).select().get();
	return new Set(docs.map(({ id }) => id));
}

/** A hold covers the conversations that its member is in or has written in, so that leaving a room does not lift it. */
export async function isConversationHeld(
	org: Org,
	heldIds: Set<string>,
	conversationId: string,
	{ type, memberIds }: ConversationScope
): Promise<boolean> {
	if (memberIds.some((memberId) => heldIds.has(memberId))) return true;
	if (type === 'direct') return false;

	const writings: Query[] = [org.messages(conversationId), originalsOf(org).where('conversationId', '==', conversationId)];
	const searches = chunk([...heldIds], MOST_ALTERNATIVES).flatMap((ids) =>
		writings.map((query) => query.where('senderId', 'in', ids).limit(1).select().get())
	);
	return (await Promise.all(searches)).some(({ empty }) => !empty);
}

/** Keeps what a message says now. One that is deleted, or that fails verification, has nothing to keep. */
export async function stageOriginal(writer: Writer, org: Org, message: Loaded<MessageDoc>): Promise<void> {
	const body = await openMessage(org, message).catch(nullIfUnverified);
	if (!body) return;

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
}

/** Adds a copy of a held message to the write that edits or deletes it. True when it is held, and so its media must stay. */
export async function stageHeldOriginal(writer: Writer, org: Org, conversation: ConversationScope, message: Loaded<MessageDoc>): Promise<boolean> {
	const isHeld = await isConversationHeld(org, await heldMemberIds(org), message.conversationId, conversation);
	if (isHeld) await stageOriginal(writer, org, message);
	return isHeld;
}

export async function openOriginal(org: Org, id: string, original: OriginalDoc): Promise<MessageBody> {
	const keys = await conversationKeys(org, original.conversationId, original.body.keyVersion);
	return openJson<MessageBody>(keys, originalBinding(org, id, original), original.body);
}
