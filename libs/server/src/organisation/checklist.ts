import type { AuditAction } from '@bim/domain';
import { ASSIGNABLE_ROLES } from '@bim/domain';
import type { Query } from 'firebase-admin/firestore';
import { auditOf } from '../audit/stage-audit';
import type { Handler } from '../core/subject';
import { PRESENT_STATUSES } from '../members/member-documents';

export const readChecklist: Handler<'org.checklist'> = async ({ org }) => {
	const hasAtLeast = async (count: number, query: Query) => (await query.limit(count).select().get()).size === count;
	const wasDone = (action: AuditAction) => hasAtLeast(1, auditOf(org).where('action', '==', action));
	const present = org.members.where('status', 'in', PRESENT_STATUSES);

	const [details, departments, members, secondAdmin, policies] = await Promise.all([
		wasDone('org.update'),
		hasAtLeast(1, org.departments),
		hasAtLeast(2, present.where('role', 'in', ASSIGNABLE_ROLES)),
		hasAtLeast(2, present.where('role', '==', 'admin')),
		wasDone('policy.update')
	]);
	return { details, departments, members, secondAdmin, policies };
};
