import type { ImportRowOutcome } from '@bim/domain';
import { countBy } from 'es-toolkit';
import { chainAudit } from '../audit/chain';
import { firestore } from '../core/firebase';
import type { Collection, Org, Ref } from '../core/org';
import { readAll } from '../core/read-all';
import type { JobKind, RunningJob } from '../jobs/job';
import { jobsOf } from '../jobs/job';
import { admitAll } from '../members/admit';
import { memberRecordsOf } from '../members/member-documents';
import type { MarkedRow } from './plan';
import { outcomeOf, planImport } from './plan';
import type { AddedRow } from './stage-plan';
import { stagePlan } from './stage-plan';

interface ImportCursor {
	batch: number;
	batches: number;
	invite: boolean;
}

/** What applying a batch did. It is written with the members, so that a repeated step counts them once, and as added. */
interface Applied {
	counts: Record<string, number>;
	added: AddedRow[];
	errors: ImportRowOutcome[];
}

/** `jobs/{jobId}/batches/{n}`: the rows of one step, until its result replaces them. */
interface BatchDoc {
	rows?: MarkedRow[];
	applied?: Applied;
	uninvited?: ImportRowOutcome[];
}

export const batchesOf = (org: Org, jobId: string) => jobsOf(org).doc(jobId).collection('batches') as Collection<BatchDoc>;

/** Null when whoever started the import is no longer an active admin. */
function applyOnce(job: RunningJob<ImportCursor>, batchRef: Ref<BatchDoc>): Promise<Applied | null> {
	return firestore().runTransaction(async (transaction) => {
		const batch = (await transaction.get(batchRef)).data();
		if (batch?.applied) return batch.applied;
		if (!batch?.rows) throw new Error('A batch of the import is missing.');
		const importer = (await transaction.get(job.org.members.doc(job.actorId))).data();
		if (importer?.role !== 'admin' || importer.status !== 'active') return null;

		const plan = await planImport(transaction, job, batch.rows);
		const outcomes = plan.rows.map(outcomeOf);
		const applied: Applied = {
			counts: countBy(outcomes, ({ outcome }) => outcome),
			added: stagePlan(transaction, job, plan, job.id),
			errors: outcomes.filter(({ outcome }) => outcome === 'error')
		};
		transaction.set(batchRef, { applied });
		return applied;
	});
}

/** Gives the rows whose account or mail failed. Those whom an earlier try of the step has mailed are left alone. */
async function admitAdded(org: Org, added: AddedRow[], invite: boolean): Promise<ImportRowOutcome[]> {
	const records = invite ? await readAll(added.map(({ memberId }) => memberRecordsOf(org).doc(memberId))) : [];
	const waiting = added.filter((_, index) => !records[index]?.invitationSentAt);
	const admissions = await admitAll(org, waiting, { invite });

	return waiting.flatMap(({ line, email }, index) => {
		const reason = admissions[index]?.error;
		return reason ? [{ line, email, outcome: 'add' as const, reason }] : [];
	});
}

export const importJob: JobKind<ImportCursor> = {
	name: 'import',
	async step(job) {
		const { org, cursor } = job;
		const batchRef = batchesOf(org, job.id).doc(String(cursor.batch));
		const applied = await applyOnce(job, batchRef);
		if (!applied) return { cursor, state: 'failed', error: 'The import stopped, because the person who started it is no longer an admin.' };

		const [uninvited] = await Promise.all([admitAdded(org, applied.added, cursor.invite), chainAudit(org)]);
		await batchRef.update({ uninvited });
		return {
			cursor: { ...cursor, batch: cursor.batch + 1 },
			counted: { add: 0, update: 0, skip: 0, error: 0, ...applied.counts, ...(uninvited.length > 0 && { uninvited: uninvited.length }) },
			state: cursor.batch + 1 < cursor.batches ? 'running' : 'done'
		};
	}
};
