import type { MessageBody, MessageDoc } from '@bim/domain';
import { forbidden, Refusal } from '@bim/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { accessConversation, accessWritableConversation, preloadConversation } from '../conversations/access';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import type { Caller, Handler } from '../core/subject';
import { deleteMedia, stageMediaDeletion } from '../media/delete-media';
import { withdrawPushes } from '../notifications/inbox';
import { stageHeldOriginal } from '../retention/held-originals';
import type { LoadedMessage, MessageAddress } from './access-message';
import { loadMessage, messageRef, requireBody } from './access-message';
import { cancellationRef } from './cancellations';
import { retryIfOutrun } from './retry-if-outrun';
import { sealField, sealPreview } from './seal-message';

// A room's notice bears the id of whoever caused it, but it is not theirs to change.
const isWrittenBy = ({ actorId }: Caller, { senderId, kind }: Pick<MessageDoc, 'senderId' | 'kind'>) => senderId === actorId && kind !== 'system';

async function loadOwnMessage(caller: Caller, address: MessageAddress): Promise<LoadedMessage> {
	const message = await loadMessage(caller.org, address);
	if (!isWrittenBy(caller, message)) throw forbidden();
	return message;
}

/** Replaces a body, or with null deletes it, wherever the server keeps it. A legal hold keeps the original and its file. */
async function replaceBody(org: Org, message: LoadedMessage, body: MessageBody | null): Promise<void> {
	const snapshot = await org.conversations.doc(message.conversationId).get();
	const conversation = snapshot.data();
	if (!conversation) throw forbidden();
	const batch = firestore().batch();
	const now = FieldValue.serverTimestamp();

	const change = body
		? { body: await sealField(org, message, 'body', body), editedAt: now }
		: { body: null, mediaId: null, reactions: {}, deletedAt: now };
	batch.update(org.messages(snapshot.id).doc(message.id), { ...change, updatedAt: now }, message.unchanged);

	const conversationChange = {
		revision: FieldValue.increment(1),
		...(conversation.preview?.messageId === message.id && { preview: await sealPreview(org, message, body) }),
		...(!body && { pinnedMessageIds: FieldValue.arrayRemove(message.id) })
	};
	// Once a later message has the preview, this one never gets it back, so other changes to the conversation do not matter.
	const mayHavePreview = message.createdAt >= conversation.lastMessageAt.toMillis() || 'preview' in conversationChange;
	batch.update(snapshot.ref, conversationChange, mayHavePreview ? { lastUpdateTime: snapshot.updateTime } : { exists: true });

	const isHeld = await stageHeldOriginal(batch, org, conversation, message);
	const droppedMediaId = !body && !isHeld && message.mediaId;
	if (droppedMediaId) stageMediaDeletion(batch, org, droppedMediaId);

	await batch.commit();
	await withdrawPushes(org, snapshot.id, message.id);
	if (droppedMediaId) await deleteMedia(org, droppedMediaId);
}

export const deleteMessage: Handler<'message.delete'> = async (caller, address) => {
	await accessWritableConversation(caller, address.conversationId);
	await retryIfOutrun(async () => {
		const message = await loadOwnMessage(caller, address);
		if (!message.deletedAt) await replaceBody(caller.org, message, null);
	});
};

export const editMessage: Handler<'message.edit'> = async (caller, { text, mentions, ...address }) => {
	await accessWritableConversation(caller, address.conversationId);
	await retryIfOutrun(async () => {
		const message = await loadOwnMessage(caller, address);
		const body = await requireBody(caller.org, message);
		// A forwarded message stands for someone else's words.
		if (message.kind !== 'text' || body.forwarded) throw new Refusal('invalid', 'Only text that you wrote can be edited.', 'messageId');
		if (body.text !== text) await replaceBody(caller.org, message, { ...body, text, mentions });
	});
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
