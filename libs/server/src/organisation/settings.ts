import type { AuditAction } from '@bim/domain';
import { ASSIGNABLE_ROLES } from '@bim/domain';
import { omit, uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { differenceOf } from '../audit/difference';
import { auditOf, stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import type { Handler } from '../core/subject';
import { applySignInLimit, signInLimitJob } from '../devices/sign-in-limit';
import { stageJob } from '../jobs/job';
import { PRESENT_STATUSES } from '../members/member-documents';
import { readOrganisation } from './read-organisation';

/** Saving settings unchanged is recorded too: it is how an admin ticks them off the checklist. */
const REVIEWED = { before: {}, after: {} };

export const updateOrganisation: Handler<'org.update'> = (caller, input) =>
	firestore().runTransaction(async (transaction) => {
		const { org } = caller;
		const organisation = await readOrganisation(org, transaction);
		const difference = differenceOf(organisation, {
			...input,
			...(input.welcomeText?.trim() === '' && { welcomeText: null }),
			...(input.allowedDomains && { allowedDomains: uniq(input.allowedDomains) })
		});
		if (difference) transaction.update(org.ref, difference.after);
		stageAudit(transaction, caller, 'org.update', org.id, { name: input.name ?? organisation.name, ...(difference ?? REVIEWED) });
	});

export const updatePolicies: Handler<'policy.update'> = async (caller, input) => {
	const { org } = caller;
	const changesLimit = await firestore().runTransaction(async (transaction) => {
		const { name, policies } = await readOrganisation(org, transaction);
		const difference = differenceOf(policies, omit(input, ['passwordProof']));
		transaction.update(org.ref, { policies: { ...policies, ...difference?.after } });
		stageAudit(transaction, caller, 'policy.update', org.id, { name, ...(difference ?? REVIEWED) });

		if (difference?.after.maxSignInDays === undefined) return false;
		stageJob(transaction, caller, signInLimitJob, { cursor: null });
		return true;
	});
	// The job reaches every device. This brings the first of them, which in most organisations is all, up to date before the answer.
	if (changesLimit) await applySignInLimit(org, null);
};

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
