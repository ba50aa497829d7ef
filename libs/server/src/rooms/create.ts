import { Refusal } from '@bim/domain';
import { uniq, without } from 'es-toolkit';
import { stageConversation } from '../conversations/stage-conversation';
import { firestore } from '../core/firebase';
import type { Handler } from '../core/subject';
import { stageListing } from './listing';
import { readJoiners } from './read-members';
import { notice, stageAuditIfAdmin, stageNotice } from './room';

export const createRoom: Handler<'room.create'> = (caller, { id = caller.org.conversations.doc().id, name, description, memberIds: chosenIds }) => {
	const { org, actorId, member } = caller;
	const otherIds = without(uniq(chosenIds), actorId);
	const memberIds = [actorId, ...otherIds];

	return firestore().runTransaction(async (transaction) => {
		const earlier = (await transaction.get(org.conversations.doc(id))).data();
		if (earlier?.ownerId === actorId) return { id };
		if (earlier) throw new Refusal('conflict', 'This room id is taken.', 'id');

		await readJoiners(transaction, org, otherIds, 1);
		stageConversation(transaction, org, id, { type: 'room', name, description: description?.trim() || null, ownerId: actorId, memberIds });
		stageListing(transaction, org, { id, name, memberIds });
		stageAuditIfAdmin(transaction, caller, 'room.create', { id, name });
		await stageNotice(transaction, caller, id, notice('created', { actor: member.displayName }));
		return { id };
	});
};
