import { departmentKey } from '@bim/domain';
import type { Writer } from '../core/org';
import type { Actor } from '../core/subject';
import type { NamedDepartment } from '../departments/choose-department';
import { stageDepartment } from '../departments/choose-department';
import { stageAddition } from '../members/add';
import type { Entrant } from '../members/admit';
import { stageEdit } from '../members/update';
import type { Plan } from './plan';

export interface AddedRow extends Entrant {
	line: number;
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
		if (verdict.outcome === 'skip' || verdict.outcome === 'error') continue;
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
