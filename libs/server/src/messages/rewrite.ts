import type { Loaded, MessageBody, MessageDoc } from '@bim/domain';
import { forbidden, Refusal } from '@bim/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { FieldValue } from 'firebase-admin/firestore';
import { accessConversation, accessWritableConversation, preloadConversation } from '../conversations/access';
import { firestore } from '../core/firebase';
import type { Caller, Handler } from '../core/subject';
import { deleteMedia, stageMediaDeletion } from '../media';
import { withdrawPushes } from '../notifications/inbox';
import { stageHeldOriginal } from '../retention/held-originals';
import type { MessageAddress } from './access-message';
import { loadMessage, messageRef, requireBody } from './access-message';
import { cancellationRef } from './cancellations';
import { sealField, sealPreview } from './stage-message';

// A room's notice bears the id of whoever caused it, but it is not theirs to change.
const isWrittenBy = ({ actorId }: Caller, { senderId, kind }: Pick<MessageDoc, 'senderId' | 'kind'>) => senderId === actorId && kind !== 'system';

async function loadOwnMessage(caller: Caller, address: MessageAddress, transaction: Transaction): Promise<Loaded<MessageDoc>> {
	const message = await loadMessage(caller.org, address, transaction);
	if (!isWrittenBy(caller, message)) throw forbidden();
	return message;
}

/** Replaces a body, or with null deletes it, wherever the server keeps it. Tells whether a legal hold kept the original. */
async function stageBody(transaction: Transaction, caller: Caller, message: Loaded<MessageDoc>, body: MessageBody | null): Promise<boolean> {
	const { org } = caller;
	const conversation = await accessConversation(caller, message.conversationId, transaction);
	const isHeld = await stageHeldOriginal(transaction, org, conversation, message);
	const now = FieldValue.serverTimestamp();

	const change = body
		? { body: await sealField(org, message, 'body', body), editedAt: now }
		: { body: null, mediaId: null, reactions: {}, deletedAt: now };
	transaction.update(org.messages(conversation.id).doc(message.id), { ...change, updatedAt: now });
	transaction.update(org.conversations.doc(conversation.id), {
		revision: FieldValue.increment(1),
		...(conversation.preview?.messageId === message.id && { preview: await sealPreview(org, message, body) }),
		...(!body && { pinnedMessageIds: FieldValue.arrayRemove(message.id) })
	});
	return isHeld;
}

export const deleteMessage: Handler<'message.delete'> = async (caller, address) => {
	await accessWritableConversation(caller, address.conversationId);
	const droppedMediaId = await firestore().runTransaction(async (transaction) => {
		const message = await loadOwnMessage(caller, address, transaction);
		if (message.deletedAt) return null;
		const isHeld = await stageBody(transaction, caller, message, null);
		if (isHeld || !message.mediaId) return null;
		stageMediaDeletion(transaction, caller.org, message.mediaId);
		return message.mediaId;
	});
	await withdrawPushes(caller.org, address.conversationId, address.messageId);
	if (droppedMediaId) await deleteMedia(caller.org, droppedMediaId);
}

export const editMessage: Handler<'message.edit'> = async (caller, { text, mentions, ...address }) => {
	await accessWritableConversation(caller, address.conversationId);
	await firestore().runTransaction(async (transaction) => {
		const message = await loadOwnMessage(caller, address, transaction);
		const body = await requireBody(caller.org, message);
		// A forwarded message stands for someone else's words.
		if (message.kind !== 'text' || body.forwarded) throw new Refusal('invalid', 'Only text that you wrote can be edited.', 'messageId');
		if (body.text !== text) await stageBody(transaction, caller, message, { ...body, text, mentions });
	});
	await withdrawPushes(caller.org, address.conversationId, address.messageId);
};

/** The cancellation is written first: from then on the send cannot land, so looking once for the message is enough. */
export const cancelMessage: Handler<'message.cancel'> = async (caller, address) => {
	await accessConversation(caller, address.conversationId);
	await cancellationRef(caller, address.messageId).set({ at: FieldValue.serverTimestamp() });
	const arrived = (await messageRef(caller.org, address).get()).data();
	if (arrived && isWrittenBy(caller, arrived)) await deleteMessage(caller, address);
};

editMessage.preload = preloadConversation;
deleteMessage.preload = preloadConversation;
cancelMessage.preload = preloadConversation;
