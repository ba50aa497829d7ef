import { difference, uniq } from 'es-toolkit';
import { stageParticipant } from '../conversations/stage-conversation';
import type { Caller, Handler } from '../core/subject';
import { stageListing } from './listing';
import type { RoomMember } from './read-members';
import { readJoiners } from './read-members';
import { manageRoom, notice, requireNotArchived, stageAuditIfAdmin, stageNotice } from './room';

const MOST_NAMED = 5;
const list = new Intl.ListFormat('en-GB');

function nameSome(members: RoomMember[]): string {
	const names = members.slice(0, MOST_NAMED).map(({ displayName }) => displayName);
	return list.format(members.length > MOST_NAMED ? [...names, notice('others', { count: members.length - MOST_NAMED })] : names);
}

/** An admin who lets themselves in is always named, however many come with them. */
function announce({ actorId, member: { displayName: actor } }: Caller, joiners: RoomMember[]): string[] {
	const others = joiners.filter(({ id }) => id !== actorId);
	const sentences = others.length < joiners.length ? [notice('joinedAsAdmin', { actor })] : [];
	return others.length > 0 ? [...sentences, notice('added', { actor, names: nameSome(others) })] : sentences;
}

export const addMembers: Handler<'room.addMembers'> = (caller, { conversationId, memberIds: chosenIds }) =>
	manageRoom(caller, conversationId, async (transaction, room) => {
		const { org } = caller;
		requireNotArchived(room);
		const joinerIds = difference(uniq(chosenIds), room.memberIds);
		const joiners = await readJoiners(transaction, org, joinerIds, room.memberIds.length);
		const [firstJoiner] = joiners;
		if (!firstJoiner) return;

		const memberIds = [...room.memberIds, ...joinerIds];
		const sentences = announce(caller, joiners);
		if (!room.ownerId) sentences.push(notice('handedOver', { name: firstJoiner.displayName }));

		transaction.update(org.conversations.doc(room.id), { memberIds, ownerId: room.ownerId ?? firstJoiner.id });
		for (const memberId of joinerIds) stageParticipant(transaction, org, room.id, memberId);
		stageListing(transaction, org, { ...room, memberIds });
		stageAuditIfAdmin(transaction, caller, 'room.addMembers', room, { memberIds: joinerIds, members: nameSome(joiners), count: joiners.length });
		await stageNotice(transaction, caller, room.id, ...sentences);
	});
