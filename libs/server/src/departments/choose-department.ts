import { departmentKey, LIMITS, Refusal } from '@bim/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { stageAudit } from '../audit/stage-audit';
import type { Org, Writer } from '../core/org';
import { countOf } from '../core/read';
import type { Actor } from '../core/subject';

export interface NamedDepartment {
	id: string;
	name: string;
}

export const TOO_MANY_DEPARTMENTS = `An organisation can have at most ${LIMITS.departments} departments.`;

export async function requireDepartment(transaction: Transaction, org: Org, id: string, field = 'departmentId'): Promise<NamedDepartment> {
	const department = (await transaction.get(org.departments.doc(id))).data();
	if (!department) throw new Refusal('invalid', 'This department does not exist. Choose another one.', field);
	return { id, name: department.name };
}

export async function departmentByName(transaction: Transaction, org: Org, name: string): Promise<NamedDepartment | undefined> {
	const [found] = (await transaction.get(org.departments.where('nameKey', '==', departmentKey(name)).limit(1))).docs;
	return found && { id: found.id, name: found.data().name };
}

export function stageDepartment(writer: Writer, actor: Actor, name: string): NamedDepartment {
	const ref = actor.org.departments.doc();
	writer.create(ref, { orgId: actor.org.id, name, nameKey: departmentKey(name) });
	stageAudit(writer, actor, 'department.create', ref.id, { name, before: null, after: { name } });
	return { id: ref.id, name };
}

export async function requireRoomForDepartment(org: Org, field: string): Promise<void> {
	if ((await countOf(org.departments)) >= LIMITS.departments) throw new Refusal('invalid', TOO_MANY_DEPARTMENTS, field);
}

/** The department that an input names by id or by name. It may create one, so it must be the transaction's last read. */
export async function chooseDepartment(
	transaction: Transaction,
	actor: Actor,
	{ departmentId, departmentName }: { departmentId?: string | null; departmentName?: string }
): Promise<NamedDepartment | null> {
	if (departmentId) return requireDepartment(transaction, actor.org, departmentId);
	if (!departmentName) return null;

	const existing = await departmentByName(transaction, actor.org, departmentName);
	if (existing) return existing;
	await requireRoomForDepartment(actor.org, 'departmentName');
	return stageDepartment(transaction, actor, departmentName);
}
