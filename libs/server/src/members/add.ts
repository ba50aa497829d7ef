import type { CheckedInput, MemberDoc, OrganisationDoc } from '@bim/domain';
import { Refusal } from '@bim/domain';
import { pick } from 'es-toolkit';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import type { Writer } from '../core/org';
import type { Actor, Handler } from '../core/subject';
import { chooseDepartment } from '../departments/choose-department';
import { readOrganisation } from '../organisation/read-organisation';
import type { AccountDoc } from './accounts';
import { accountRef, stageAddressClaim } from './accounts';
import { admit } from './admit';
import type { NewMember } from './member-documents';
import { memberRecordsOf, stageMemberChange, stageNewMember } from './member-documents';

/** Why the organisation does not take this address, or null when it does. */
export function domainProblem({ allowedDomains }: OrganisationDoc, email: string): string | null {
	const isAllowed = allowedDomains.length === 0 || allowedDomains.some((domain) => email.endsWith(`@${domain}`));
	return isAllowed ? null : `The e-mail address must be at ${allowedDomains.join(' or ')}.`;
}

/** Creates a member, reserves their address and audits it. `account` is the address's record, read in the same transaction. */
export function stageAddition(writer: Writer, actor: Actor, member: NewMember, account: AccountDoc | undefined, detail: object = {}): string {
	// Firestore's own ids are letters and digits, which leaves "_" and "-" free to join member ids into other ids.
	const memberId = actor.org.members.doc().id;
	stageNewMember(writer, actor.org, memberId, member);
	stageAddressClaim(writer, actor.org, memberId, member.email, account);
	stageAudit(writer, actor, 'member.add', memberId, { name: member.displayName, before: null, after: member, ...detail });
	return memberId;
}

function stageReturn(writer: Writer, actor: Actor, memberId: string, former: MemberDoc, member: NewMember): void {
	const after = { ...member, role: 'member' } as const;
	const before = pick(former, ['email', 'displayName', 'departmentId', 'role', 'status']);
	stageMemberChange(writer, actor.org, memberId, former, after);
	stageAudit(writer, actor, 'member.add', memberId, { name: member.displayName, before, after, former: 'samePerson' });
}

function reserve(actor: Actor, input: CheckedInput<'member.add'>): Promise<string> {
	const { org } = actor;
	const { email, displayName, role, former } = input;

	return firestore().runTransaction(async (transaction) => {
		const account = (await transaction.get(accountRef(email))).data();
		const holderId = account?.members[org.id];
		const holder = holderId ? (await transaction.get(org.members.doc(holderId))).data() : undefined;
		if (holder && holder.status !== 'removed') {
			throw new Refusal('conflict', `This e-mail address is a duplicate: ${holder.displayName} already has it.`, 'email');
		}
		if (holder && !former) throw new Refusal('formerMember', `This e-mail address belonged to ${holder.displayName}, who was removed.`, 'email');

		const departmentId = await chooseDepartment(transaction, actor, input);
		const member: NewMember = { email, displayName, role, departmentId, status: 'invited' };
		if (!account || !holderId || !holder) return stageAddition(transaction, actor, member, account);
		if (former === 'samePerson') {
			stageReturn(transaction, actor, holderId, holder, member);
			return holderId;
		}

		// An organisation that merely invited an address must not be able to void the password it has in another.
		const hasSignedIn = Boolean((await memberRecordsOf(org).doc(holderId).get()).data()?.lastSignInAt);
		const passwordSpent = account.passwordSpent || hasSignedIn || Object.keys(account.members).length === 1;
		stageMemberChange(transaction, org, holderId, holder, { email: '', authUserId: null });
		return stageAddition(transaction, actor, member, { ...account, passwordSpent }, { former, formerMemberId: holderId });
	});
}

export const addMember: Handler<'member.add'> = async (caller, input) => {
	const problem = domainProblem(await readOrganisation(caller.org), input.email);
	if (problem) throw new Refusal('invalid', problem, 'email');

	const id = await reserve(caller, input);
	return { id, invitationError: await admit(caller.org, id, input.email, input) };
};
