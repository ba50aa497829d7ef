import type { MemberDoc } from '@bim/domain';
import { forbidden, Refusal } from '@bim/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import type { MemberRecordDoc } from './member-documents';
import { memberRecordsOf } from './member-documents';

export interface ManagedMember extends MemberDoc {
	id: string;
	record: MemberRecordDoc | undefined;
	hasSignedIn: boolean;
	/** Has signed in with their present address. Until then its account may be a stranger's in another organisation. */
	knowsPassword: boolean;
}

export async function readManagedMember(transaction: Transaction, org: Org, id: string): Promise<ManagedMember> {
	const [member, record] = await Promise.all([transaction.get(org.members.doc(id)), transaction.get(memberRecordsOf(org).doc(id))]);
	const found = member.data();
	if (!found) throw forbidden();
	const hasSignedIn = Boolean(record.data()?.lastSignInAt);
	return { ...found, id, record: record.data(), hasSignedIn, knowsPassword: hasSignedIn && !record.data()?.isAddressUntried };
}

/** Runs a transaction on a member who can be changed: not the bot, and not someone removed unless that is asked for. */
export function changeMember<Result>(
	org: Org,
	memberId: string,
	change: (transaction: Transaction, member: ManagedMember) => Result | Promise<Result>,
	{ evenRemoved = false } = {}
): Promise<Result> {
	return firestore().runTransaction(async (transaction) => {
		const member = await readManagedMember(transaction, org, memberId);
		if (member.role === 'bot') throw new Refusal('invalid', 'The bot cannot be changed.', 'memberId');
		if (member.status === 'removed' && !evenRemoved) {
			throw new Refusal('conflict', `${member.displayName} was removed. Add their address again to bring them back.`, 'memberId');
		}
		return change(transaction, member);
	});
}

/** Reading the other admin in the transaction is what stops two admins who act on each other from both succeeding. */
export async function requireAnotherAdmin(transaction: Transaction, org: Org, member: ManagedMember, verb: 'suspended' | 'removed' | 'demoted') {
	if (member.role !== 'admin' || member.status !== 'active') return;
	const { docs } = await transaction.get(org.members.where('role', '==', 'admin').where('status', '==', 'active').limit(2));
	if (docs.every(({ id }) => id === member.id)) {
		throw new Refusal('conflict', `The last active admin cannot be ${verb}. Make someone else an admin first.`);
	}
}
