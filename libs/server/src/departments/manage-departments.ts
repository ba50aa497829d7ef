import type { DepartmentDoc } from '@bim/domain';
import { departmentKey, forbidden, LIMITS, Refusal } from '@bim/domain';
import type { Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import { countOf } from '../core/read';
import type { Actor, Handler } from '../core/subject';
import { PRESENT_STATUSES, stageMemberChange } from '../members/member-documents';
import { fittingOneWrite } from '../members/search-keys';
import { departmentByName, requireDepartment, requireRoomForDepartment, stageDepartment } from './choose-department';

const COUNTS_AT_ONCE = 25;
const MOVES_PER_WRITE = 40;

export const listDepartments: Handler<'department.list'> = async ({ org }) => {
	const { docs } = await org.departments.orderBy('nameKey').limit(LIMITS.departments).get();
	const sizeOf = (id: string) => countOf(org.members.where('departmentId', '==', id).where('status', 'in', PRESENT_STATUSES));
	const viewOf = async (doc: (typeof docs)[number]) => ({ id: doc.id, name: doc.data().name, memberCount: await sizeOf(doc.id) });
	return { items: await pMap(docs, viewOf, { concurrency: COUNTS_AT_ONCE }) };
};

async function accessDepartment(transaction: Transaction, org: Org, id: string): Promise<DepartmentDoc> {
	const department = (await transaction.get(org.departments.doc(id))).data();
	if (!department) throw forbidden();
	return department;
}

async function requireFreeName(transaction: Transaction, org: Org, name: string, ownId?: string): Promise<void> {
	const rival = await departmentByName(transaction, org, name);
	if (rival && rival.id !== ownId) throw new Refusal('conflict', `There is already a department called ${rival.name}.`, 'name');
}

export const createDepartment: Handler<'department.create'> = (caller, { name }) =>
	firestore().runTransaction(async (transaction) => {
		await requireFreeName(transaction, caller.org, name);
		await requireRoomForDepartment(caller.org, 'name');
		return { id: stageDepartment(transaction, caller, name).id };
	});

export const renameDepartment: Handler<'department.rename'> = (caller, { departmentId, name }) =>
	firestore().runTransaction(async (transaction) => {
		const department = await accessDepartment(transaction, caller.org, departmentId);
		if (department.name === name) return;
		await requireFreeName(transaction, caller.org, name, departmentId);
		transaction.update(caller.org.departments.doc(departmentId), { name, nameKey: departmentKey(name) });
		stageAudit(transaction, caller, 'department.rename', departmentId, { name, before: { name: department.name }, after: { name } });
	});

/** Moves the members out in bounded writes. The last of them deletes the department, so that no member ever points at a missing one. */
export async function dissolveDepartment(actor: Actor, action: 'department.merge' | 'department.delete', id: string, targetId: string | null) {
	const { org } = actor;
	const targetField = action === 'department.merge' ? 'intoId' : 'moveToId';
	if (targetId === id) throw new Refusal('invalid', 'Choose another department for its members.', targetField);

	const moveSome = (movedBefore: number) =>
		firestore().runTransaction(async (transaction) => {
			const { name } = await accessDepartment(transaction, org, id);
			const into = targetId && (await requireDepartment(transaction, org, targetId, targetField)).name;
			const { docs } = await transaction.get(org.members.where('departmentId', '==', id).limit(MOVES_PER_WRITE));
			// A move rewrites half of a member's index entries, which weighs as much as adding them all.
			const movers = fittingOneWrite(docs, (doc) => doc.data().searchKeys.length);
			for (const doc of movers) stageMemberChange(transaction, org, doc.id, doc.data(), { departmentId: targetId });

			const moved = movedBefore + movers.filter((doc) => doc.data().status !== 'removed').length;
			const isEmptied = docs.length < MOVES_PER_WRITE && movers.length === docs.length;
			if (isEmptied) {
				transaction.delete(org.departments.doc(id));
				stageAudit(transaction, actor, action, id, { name, moved, into, before: { name }, after: null });
			} else if (movedBefore === 0) {
				// Should the rest be cut short, the log still says who moved these people.
				stageAudit(transaction, actor, 'department.move', id, { name, before: { department: name }, after: { department: into } });
			}
			return { moved, isEmptied };
		});

	let progress = await moveSome(0);
	while (!progress.isEmptied) progress = await moveSome(progress.moved);
	return { moved: progress.moved };
}
