import { Refusal } from '@bim/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { FieldValue } from 'firebase-admin/firestore';
import { stageAudit } from '../audit/stage-audit';
import type { Actor, Handler } from '../core/subject';
import { memberDevices, stageDeviceEnd } from '../devices/device-documents';
import type { ManagedMember } from './access-member';
import { changeMember } from './access-member';
import { accountRef, releasedFrom, stageAddressClaim } from './accounts';
import { readFreeAddress, WITHOUT_ADDRESS } from './addresses';
import { admit } from './admit';
import { emailChangesOf, memberRecordsOf, stageMemberChange } from './member-documents';

const detailOf = (member: ManagedMember, email: string) => ({ name: member.displayName, before: { email: member.email }, after: { email } });

/** Moves a member to another address's account. Their devices belong to the old account, so they end. */
async function stageRebinding(transaction: Transaction, actor: Actor, member: ManagedMember, email: string): Promise<void> {
	const { org } = actor;
	const { account, holder } = await readFreeAddress(transaction, org, email);
	const oldAccount = (await transaction.get(accountRef(member.email))).data();
	const devices = await transaction.get(memberDevices(org, member.id));

	for (const { id } of devices.docs) stageDeviceEnd(transaction, org, id);
	if (oldAccount) transaction.set(accountRef(member.email), releasedFrom(org, oldAccount, member.knowsPassword));
	if (holder) stageMemberChange(transaction, org, holder.id, holder, WITHOUT_ADDRESS);
	stageAddressClaim(transaction, org, member.id, email, account && holder ? releasedFrom(org, account, holder.knowsPassword) : account);
	stageMemberChange(transaction, org, member.id, member, { email, authUserId: null });
	transaction.update(memberRecordsOf(org).doc(member.id), { isAddressUntried: true });
	transaction.delete(emailChangesOf(org).doc(member.id));
	stageAudit(transaction, actor, 'member.changeEmail', member.id, detailOf(member, email));
}

/** Anyone who has signed in must agree, or an admin could move a colleague's history to a mailbox of their own. */
export const changeEmail: Handler<'member.changeEmail'> = async (caller, { memberId, email }) => {
	const { org, actorId } = caller;
	const pending = await changeMember(org, memberId, async (transaction, member) => {
		if (member.hasSignedIn) {
			await readFreeAddress(transaction, org, email);
			transaction.set(emailChangesOf(org).doc(memberId), { email, requestedBy: actorId, requestedAt: FieldValue.serverTimestamp() });
			stageAudit(transaction, caller, 'member.requestEmailChange', memberId, detailOf(member, email));
		} else {
			await stageRebinding(transaction, caller, member, email);
		}
		return member.hasSignedIn;
	});
	if (!pending) await admit(org, memberId, email, { invite: true });
	return { pending };
};

export const cancelEmailChange: Handler<'member.cancelEmailChange'> = (caller, { memberId }) =>
	changeMember(caller.org, memberId, async (transaction, member) => {
		const request = emailChangesOf(caller.org).doc(memberId);
		const email = (await transaction.get(request)).data()?.email;
		if (!email) return;
		transaction.delete(request);
		stageAudit(transaction, caller, 'member.cancelEmailChange', memberId, { name: member.displayName, email });
	});

export const answerEmailChange: Handler<'profile.answerEmailChange'> = async (caller, { email, accept }) => {
	const { org, actorId: memberId } = caller;
	await changeMember(org, memberId, async (transaction, member) => {
		const request = emailChangesOf(org).doc(memberId);
		if ((await transaction.get(request)).data()?.email !== email) {
			throw new Refusal('conflict', 'No change to this address is waiting for your answer.', 'email');
		}
		if (accept) return stageRebinding(transaction, caller, member, email);
		transaction.delete(request);
		stageAudit(transaction, caller, 'member.declineEmailChange', memberId, { name: member.displayName, email });
	});
	if (accept) await admit(org, memberId, email, { invite: true });
};

/** The operator's way, for a member who can no longer sign in to agree. Gives what went wrong with the mail. */
export async function forceEmailChange(operator: Actor, memberId: string, email: string): Promise<string | null> {
	await changeMember(operator.org, memberId, (transaction, member) => stageRebinding(transaction, operator, member, email));
	return admit(operator.org, memberId, email, { invite: true });
}
