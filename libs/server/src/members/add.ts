import type { CheckedInput } from '@bim/domain';
import { Refusal } from '@bim/domain';
import { pick } from 'es-toolkit';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import type { Writer } from '../core/org';
import type { Actor, Handler } from '../core/subject';
import type { NamedDepartment } from '../departments/choose-department';
import { chooseDepartment } from '../departments/choose-department';
import type { ManagedMember } from './access-member';
import type { AccountDoc } from './accounts';
import { releasedFrom, stageAddressClaim } from './accounts';
import { readFreeAddress, WITHOUT_ADDRESS } from './addresses';
import { admit } from './admit';
import type { NewMember } from './member-documents';
import { stageMemberChange, stageNewMember } from './member-documents';

interface Newcomer extends Omit<NewMember, 'departmentId'> {
	department: NamedDepartment | null;
}

const storedForm = ({ department, ...member }: Newcomer): NewMember => ({ ...member, departmentId: department?.id ?? null });
const auditedForm = ({ department, ...member }: Newcomer) => ({ ...member, department: department?.name ?? null });

/** Creates a member, reserves their address and audits it. `account` is the address's record, read in the same transaction. */
export function stageAddition(writer: Writer, actor: Actor, member: Newcomer, account: AccountDoc | undefined, detail: object = {}): string {
	// Firestore's own ids are letters and digits, which leaves "_" and "-" free to join member ids into other ids.
	const memberId = actor.org.members.doc().id;
	stageNewMember(writer, actor.org, memberId, storedForm(member));
	stageAddressClaim(writer, actor.org, memberId, member.email, account);
	stageAudit(writer, actor, 'member.add', memberId, { name: member.displayName, before: null, after: auditedForm(member), ...detail });
	return memberId;
}

function stageReturn(writer: Writer, actor: Actor, former: ManagedMember, member: Newcomer): string {
	const before = pick(former, ['email', 'displayName', 'role', 'status']);
	stageMemberChange(writer, actor.org, former.id, former, storedForm(member));
	stageAudit(writer, actor, 'member.add', former.id, { name: member.displayName, before, after: auditedForm(member), former: 'samePerson' });
	return former.id;
}

function reserve(actor: Actor, input: CheckedInput<'member.add'>): Promise<string> {
	const { org } = actor;
	const { email, displayName, role, former } = input;

	return firestore().runTransaction(async (transaction) => {
		const { account, holder } = await readFreeAddress(transaction, org, email);
		if (holder && !former) throw new Refusal('formerMember', `This e-mail address belonged to ${holder.displayName}, who was removed.`, 'email');

		const member: Newcomer = { email, displayName, role, status: 'invited', department: await chooseDepartment(transaction, actor, input) };
		if (!account || !holder) return stageAddition(transaction, actor, member, account);
		if (former === 'samePerson') return stageReturn(transaction, actor, holder, { ...member, role: 'member' });

		stageMemberChange(transaction, org, holder.id, holder, WITHOUT_ADDRESS);
		const released = releasedFrom(org, account, holder.knowsPassword);
		return stageAddition(transaction, actor, member, released, { former, formerMemberId: holder.id });
	});
}

export const addMember: Handler<'member.add'> = async (caller, input) => {
	const id = await reserve(caller, input);
	return { id, invitationError: await admit(caller.org, id, input.email, input) };
};
