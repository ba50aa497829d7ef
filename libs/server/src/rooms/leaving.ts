import { BOT_MEMBER_ID, forbidden, participantId, signalsPath } from '@bim/domain';
import { chunk, without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import type { Actor, Handler } from '../core/subject';
import { stageListing } from './listing';
import type { RoomMember } from './read-members';
import { readMembers } from './read-members';
import type { Room } from './room';
import { manageRoom, notice, roomIn, stageAuditIfAdmin, stageNotice } from './room';

const CANDIDATES_PER_READ = 20;
const ROOMS_AT_ONCE = 10;

/** The longest-standing member who is active, or failing that the longest-standing of all. */
async function findSuccessor(org: Org, memberIds: string[]): Promise<RoomMember | undefined> {
	let eldest: RoomMember | undefined;
	for (const candidateIds of chunk(memberIds, CANDIDATES_PER_READ)) {
		const candidates = await readMembers(org, candidateIds);
		const active = candidates.find(({ status }) => status === 'active');
		if (active) return active;
		eldest ??= candidates[0];
	}
	return eldest;
}

/** Takes a member out. A room that loses its owner is handed over, and one that loses its last member is archived. */
async function stageDeparture(transaction: Transaction, actor: Actor, room: Room, leaverId: string, announcement: string): Promise<void> {
	const { org } = actor;
	const memberIds = without(room.memberIds, leaverId);
	const losesOwner = room.ownerId === leaverId;
	const successor = losesOwner ? await findSuccessor(org, memberIds) : undefined;

	transaction.update(org.conversations.doc(room.id), {
		memberIds,
		ownerId: losesOwner ? (successor?.id ?? null) : room.ownerId,
		archived: room.archived || memberIds.length === 0
	});
	transaction.delete(org.participants.doc(participantId(room.id, leaverId)));
	transaction.delete(firestore().collection(signalsPath(org.id, room.id)).doc(leaverId));
	stageListing(transaction, org, { ...room, memberIds });
	await stageNotice(transaction, actor, room.id, announcement, ...(successor ? [notice('handedOver', { name: successor.displayName })] : []));
}

export const leaveRoom: Handler<'room.leave'> = (caller, { conversationId }) =>
	firestore().runTransaction(async (transaction) => {
		const room = roomIn(await transaction.get(caller.org.conversations.doc(conversationId)));
		if (!room?.memberIds.includes(caller.actorId)) throw forbidden();
		await stageDeparture(transaction, caller, room, caller.actorId, notice('left', { name: caller.member.displayName }));
	});

export const removeMember: Handler<'room.removeMember'> = (caller, { conversationId, memberId }) =>
	manageRoom(caller, conversationId, async (transaction, room) => {
		const [leaver] = await readMembers(caller.org, [memberId]);
		if (!leaver || !room.memberIds.includes(memberId)) return;
		const announcement = notice(memberId === caller.actorId ? 'left' : 'removed', { actor: caller.member.displayName, name: leaver.displayName });
		await stageDeparture(transaction, caller, room, memberId, announcement);
		stageAuditIfAdmin(transaction, caller, 'room.removeMember', room, { memberId, member: leaver.displayName });
	});

/** Takes someone who has been removed from the organisation out of every room. It is safe to repeat. */
export async function leaveAllRooms({ org }: Actor, memberId: string): Promise<void> {
	const [leaver] = await readMembers(org, [memberId]);
	if (!leaver) return;
	const announcement = notice('leftOrganisation', { name: leaver.displayName });
	const { docs } = await org.conversations.where('memberIds', 'array-contains', memberId).select('type').get();

	const leave = (roomId: string) =>
		firestore().runTransaction(async (transaction) => {
			const room = roomIn(await transaction.get(org.conversations.doc(roomId)));
			if (room?.memberIds.includes(memberId)) await stageDeparture(transaction, { org, actorId: BOT_MEMBER_ID }, room, memberId, announcement);
		});
	await pMap(docs.filter(roomIn), ({ id }) => leave(id), { concurrency: ROOMS_AT_ONCE });
}
