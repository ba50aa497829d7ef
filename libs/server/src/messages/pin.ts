import { LIMITS, Refusal } from '@bim/domain';
import { without } from 'es-toolkit';
import { accessConversation, accessWritableConversation, preloadConversation } from '../conversations/access';
import { firestore } from '../core/firebase';
import type { Handler } from '../core/subject';
import { alreadyDeleted, loadMessage } from './access-message';

export const pinMessage: Handler<'message.pin'> = async (caller, { conversationId, messageId, pinned }) => {
	await accessWritableConversation(caller, conversationId);

	await firestore().runTransaction(async (transaction) => {
		const { pinnedMessageIds: before } = await accessConversation(caller, conversationId, transaction);
		if (before.includes(messageId) === pinned) return;
		if (pinned && (await loadMessage(caller.org, { conversationId, messageId })).deletedAt) throw alreadyDeleted();

		const pinnedMessageIds = pinned ? [...before, messageId] : without(before, messageId);
		if (pinnedMessageIds.length > LIMITS.pinnedMessages) {
			throw new Refusal('invalid', `A conversation can have at most ${LIMITS.pinnedMessages} pinned messages. Unpin one first.`, 'messageId');
		}
		transaction.update(caller.org.conversations.doc(conversationId), { pinnedMessageIds });
	});
};

pinMessage.preload = preloadConversation;
