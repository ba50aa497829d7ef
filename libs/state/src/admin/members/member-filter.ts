import type { ActionInput } from '@bim/domain';
import { ASSIGNABLE_ROLES, MEMBER_STATUSES } from '@bim/domain';
import type { Desk } from '../desk/desk';
import { readWholeList } from '../desk/lists';
import type { PromptOption } from '../desk/prompts';
import { t } from '../desk/words';

export type MemberFilter = Omit<ActionInput<'member.list'>, 'cursor' | 'size'>;

/** Every member that a filter matches, not only one page of them. */
export const readMatchingMembers = (desk: Desk, filter: MemberFilter) =>
	readWholeList((paging) => desk.call('member.list', { ...filter, ...paging }));

const roleOptions = (): PromptOption[] => ASSIGNABLE_ROLES.map((role) => ({ value: role, label: t(`role.${role}`) }));

export const roleChoice = () =>
	({ name: 'role', kind: 'choice', isShort: true, label: t('field.role'), hint: t('add.roleHint'), options: roleOptions() }) as const;

/** The departments, after an empty value that means whatever `emptyLabel` says. */
export const departmentOptions = ({ departments }: Desk, emptyLabel: string = t('departments.none')): PromptOption[] => [
	{ value: '', label: emptyLabel },
	...departments.map(({ id, name }) => ({ value: id, label: name }))
];

/** The ways to narrow the list of members. The empty value of each lifts it. */
export function memberFacets(desk: Desk) {
	const statuses = MEMBER_STATUSES.map((status) => ({ value: status, label: t(`status.${status}`) }));
	return [
		{ name: 'status', label: t('field.status'), options: [{ value: '', label: t('members.anyStatus') }, ...statuses] },
		{ name: 'departmentId', label: t('field.department'), options: departmentOptions(desk, t('members.anyDepartment')) },
		{ name: 'role', label: t('field.role'), options: [{ value: '', label: t('members.anyRole') }, ...roleOptions()] }
	] satisfies { name: keyof MemberFilter; label: string; options: PromptOption[] }[];
}
