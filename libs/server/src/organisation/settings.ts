import { omit, uniq } from 'es-toolkit';
import { differenceOf } from '../audit/difference';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import type { Handler } from '../core/subject';
import { applySignInLimit, signInLimitJob } from '../devices/sign-in-limit';
import { stageJob } from '../jobs/job';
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
