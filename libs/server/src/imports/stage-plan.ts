import { departmentKey } from '@bim/domain';
import type { Writer } from '../core/org';
import type { Actor } from '../core/subject';
import type { NamedDepartment } from '../departments/choose-department';
import { stageDepartment } from '../departments/choose-department';
import { stageAddition } from '../members/add';
import type { Entrant } from '../members/admit';
import { fittingOneWrite, memberSearchKeys } from '../members/search-keys';
import { stageEdit } from '../members/update';
import type { Plan } from './plan';
import { isWritten } from './plan';

export interface AddedRow extends Entrant {
	line: number;
}

export function cutToOneWrite(plan: Plan): Plan {
	const rows = fittingOneWrite(plan.rows, ({ row, verdict, existing }) =>
		isWritten(verdict) ? memberSearchKeys(row).length + (existing?.member.searchKeys.length ?? 0) : 0
	);
	return { ...plan, rows };
}

/** Stages a plan's additions and updates, and the departments that they need. Gives who was added. */
export function stagePlan(writer: Writer, actor: Actor, plan: Plan, importId: string): AddedRow[] {
	const departments = new Map(plan.departments);
	function departmentNamed(name: string): NamedDepartment {
		const department = departments.get(departmentKey(name)) ?? stageDepartment(writer, actor, name);
		departments.set(departmentKey(name), department);
		return department;
	}

	const added: AddedRow[] = [];
	for (const { row, verdict, account, existing } of plan.rows) {
		if (!isWritten(verdict)) continue;
		const { line, email, displayName, role } = row;
		const department = row.department === null ? null : departmentNamed(row.department);

		if (existing) {
			const wanted = { displayName, departmentId: department?.id, role: role ?? undefined };
			stageEdit(writer, actor, { ...existing, wanted, departments: [...departments.values()], detail: { importId } });
		} else {
			const member = { email, displayName, department, role: role ?? 'member', status: 'invited' } as const;
			added.push({ line, email, memberId: stageAddition(writer, actor, member, account, { importId }) });
		}
	}
	return added;
}
