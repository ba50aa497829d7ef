import { LIMITS, Refusal } from '@bim/domain';
import { without } from 'es-toolkit';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { accessWritableConversation, preloadConversation } from '../conversations/access';
import { firestore } from '../core/firebase';
import type { Handler } from '../core/subject';
import { alreadyDeleted, loadMessage, messageRef, refuseUnverified } from './access-message';
import { retryIfOutrun } from './retry-if-outrun';
import { openField, sealField } from './seal-message';

export const reactToMessage: Handler<'message.react'> = async (caller, { emoji, on, ...address }) => {
	const { org, actorId } = caller;
	const field = `reaction:${actorId}` as const;
	await accessWritableConversation(caller, address.conversationId);

	await retryIfOutrun(async () => {
		const message = await loadMessage(org, address);
		if (message.deletedAt) throw alreadyDeleted();
		const sealed = message.reactions[actorId];
		const before = sealed ? await openField<string[]>(org, message, field, sealed).catch(refuseUnverified) : [];
		if (before.includes(emoji) === on) return;

		const after = on ? [...before, emoji] : without(before, emoji);
		if (after.length > LIMITS.reactionsPerMember) {
			throw new Refusal('invalid', `You can add at most ${LIMITS.reactionsPerMember} reactions to a message.`, 'emoji');
		}
		const mine = after.length > 0 ? await sealField(org, message, field, after) : FieldValue.delete();
		await firestore()
			.batch()
			.update(messageRef(org, address), new FieldPath('reactions', actorId), mine, 'updatedAt', FieldValue.serverTimestamp(), message.unchanged)
			.update(org.conversations.doc(address.conversationId), { revision: FieldValue.increment(1) })
			.commit();
	});
};

reactToMessage.preload = preloadConversation;
