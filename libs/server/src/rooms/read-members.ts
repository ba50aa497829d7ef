import type { MemberDoc } from '@bim/domain';
import { LIMITS, Refusal } from '@bim/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';

const FIELDS = ['displayName', 'email', 'role', 'status'] as const;

export type RoomMember = Pick<MemberDoc, (typeof FIELDS)[number]> & { id: string };

/** In the order asked for, without the ids that name nobody. */
export async function readMembers(org: Org, memberIds: string[], transaction?: Transaction): Promise<RoomMember[]> {
	if (memberIds.length === 0) return [];
	const reader: Pick<Firestore, 'getAll'> = transaction ?? firestore();
	const snapshots = await reader.getAll(...memberIds.map((id) => org.members.doc(id)), { fieldMask: [...FIELDS] });
	return snapshots.flatMap((snapshot) => (snapshot.exists ? { ...(snapshot.data() as MemberDoc), id: snapshot.id } : []));
}

/** Reads the people who are about to join `present` others, and refuses unless all of them may. */
export async function readJoiners(transaction: Transaction, org: Org, memberIds: string[], present: number): Promise<RoomMember[]> {
	if (present + memberIds.length > LIMITS.roomMembers) {
		throw new Refusal('invalid', `A room holds at most ${LIMITS.roomMembers} members.`, 'memberIds');
	}
	const members = await readMembers(org, memberIds, transaction);
	const joiners = members.filter(({ role, status }) => role !== 'bot' && (status === 'active' || status === 'invited'));
	if (joiners.length < memberIds.length) throw new Refusal('invalid', 'Only active and invited members can join a room.', 'memberIds');
	return joiners;
}
