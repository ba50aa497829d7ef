import type { Loaded, MessageBody, MessageDoc } from '@bim/domain';
import { forbidden, Refusal, toLoaded } from '@bim/domain';
import type { Precondition } from 'firebase-admin/firestore';
import type { Org } from '../core/org';
import { isUnverified } from '../keys/unverified';
import { openMessage } from './seal-message';

export interface MessageAddress {
	conversationId: string;
	messageId: string;
}

export const messageRef = (org: Org, { conversationId, messageId }: MessageAddress) => org.messages(conversationId).doc(messageId);

export const alreadyDeleted = () => new Refusal('conflict', 'This message has been deleted.', 'messageId');

export interface LoadedMessage extends Loaded<MessageDoc> {
	/** Fails a write when the message has changed since it was loaded. */
	unchanged: Precondition;
}

/** A message of a conversation to which access has been checked. Its path decides where it belongs, so a moved one does not open. */
export async function loadMessage(org: Org, address: MessageAddress): Promise<LoadedMessage> {
	const snapshot = await messageRef(org, address).get();
	const message = snapshot.data();
	if (!message) throw forbidden();
	return { ...toLoaded(snapshot.id, message), conversationId: address.conversationId, unchanged: { lastUpdateTime: snapshot.updateTime } };
}

export function refuseUnverified(error: unknown): never {
	throw isUnverified(error) ? new Refusal('conflict', 'This message could not be verified.', 'messageId') : error;
}

export async function requireBody(org: Org, message: Loaded<MessageDoc>): Promise<MessageBody> {
	const body = await openMessage(org, message).catch(refuseUnverified);
	if (!body) throw alreadyDeleted();
	return body;
}
