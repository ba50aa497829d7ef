import type { CheckedInput, MemberDoc } from '@bim/domain';
import { differenceOf } from '../audit/difference';
import { stageAudit } from '../audit/stage-audit';
import type { Writer } from '../core/org';
import type { Actor } from '../core/subject';
import type { NamedDepartment } from '../departments/choose-department';
import { requireDepartment } from '../departments/choose-department';
import { changeMember, requireAnotherAdmin } from './access-member';
import { stageMemberChange } from './member-documents';

type Details = Partial<Pick<MemberDoc, 'displayName' | 'departmentId' | 'role'>>;

interface Edit {
	memberId: string;
	member: MemberDoc;
	wanted: Details;
	/** At least the old and the new department. The log names them, since an id means nothing once its department is gone. */
	departments: NamedDepartment[];
	action?: 'member.update' | 'profile.update';
	detail?: object;
}

/** Stages an edit with its audit entry, unless it changes nothing. */
export function stageEdit(writer: Writer, actor: Actor, { memberId, member, wanted, departments, action = 'member.update', detail }: Edit): void {
	const difference = differenceOf(member, wanted);
	if (!difference) return;

	const named = ({ departmentId, ...rest }: Details) =>
		departmentId === undefined ? rest : { ...rest, department: departments.find(({ id }) => id === departmentId)?.name ?? null };
	const name = wanted.displayName ?? member.displayName;
	stageMemberChange(writer, actor.org, memberId, member, difference.after);
	stageAudit(writer, actor, action, memberId, { name, before: named(difference.before), after: named(difference.after), ...detail });
}

export function updateMember(actor: Actor, { memberId, ...wanted }: CheckedInput<'member.update'>, action?: Edit['action']): Promise<void> {
	const { org } = actor;
	return changeMember(org, memberId, async (transaction, member) => {
		if (wanted.role === 'member') await requireAnotherAdmin(transaction, org, member, 'demoted');
		const departmentIds = wanted.departmentId === undefined ? [] : [member.departmentId, wanted.departmentId].filter((id) => id !== null);
		const departments = await Promise.all(departmentIds.map((id) => requireDepartment(transaction, org, id)));
		stageEdit(transaction, actor, { memberId, member, wanted, departments, action });
	});
}
