import { LIMITS, Refusal } from '@bim/domain';
import { without } from 'es-toolkit';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { accessWritableConversation, preloadConversation } from '../conversations/access';
import { firestore } from '../core/firebase';
import type { Handler } from '../core/subject';
import { alreadyDeleted, loadMessage, messageRef, refuseUnverified } from './access-message';
import { openField, sealField } from './stage-message';

export const reactToMessage: Handler<'message.react'> = async (caller, { emoji, on, ...address }) => {
	const { org, actorId } = caller;
	const field = `reaction:${actorId}` as const;
	await accessWritableConversation(caller, address.conversationId);

	await firestore().runTransaction(async (transaction) => {
		const message = await loadMessage(org, address, transaction);
		if (message.deletedAt) throw alreadyDeleted();
		const sealed = message.reactions[actorId];
		const before = sealed ? await openField<string[]>(org, message, field, sealed).catch(refuseUnverified) : [];
		if (before.includes(emoji) === on) return;

		const after = on ? [...before, emoji] : without(before, emoji);
		if (after.length > LIMITS.reactionsPerMember) {
			throw new Refusal('invalid', `You can add at most ${LIMITS.reactionsPerMember} reactions to a message.`, 'emoji');
		}
		const mine = after.length > 0 ? await sealField(org, message, field, after) : FieldValue.delete();
		transaction.update(messageRef(org, address), new FieldPath('reactions', actorId), mine, 'updatedAt', FieldValue.serverTimestamp());
		transaction.update(org.conversations.doc(address.conversationId), { revision: FieldValue.increment(1) });
	});
};

reactToMessage.preload = preloadConversation;
