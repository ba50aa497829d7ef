import type { ImportRowOutcome } from '@bim/domain';
import { countBy } from 'es-toolkit';
import { chainAudit } from '../audit/chain';
import { firestore } from '../core/firebase';
import type { Collection, Org, Ref } from '../core/org';
import { readAll } from '../core/read';
import type { JobKind, RunningJob } from '../jobs/job';
import { addCounts, jobsOf } from '../jobs/job';
import { admitAll } from '../members/admit';
import { memberRecordsOf } from '../members/member-documents';
import type { MarkedRow } from './plan';
import { outcomeOf, planImport } from './plan';
import type { AddedRow } from './stage-plan';
import { cutToOneWrite, stagePlan } from './stage-plan';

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

/** `jobs/{jobId}/batches/{n}`: the rows of one step that still wait, and the result of the others. */
interface BatchDoc {
	rows?: MarkedRow[];
	applied?: Applied;
	uninvited?: ImportRowOutcome[];
}

const NOTHING_APPLIED: Applied = { counts: {}, added: [], errors: [] };

export const batchesOf = (org: Org, jobId: string) => jobsOf(org).doc(jobId).collection('batches') as Collection<BatchDoc>;

/** Applies as many of a batch's rows as one write holds. Null when whoever started the import is no longer an active admin. */
function applySome(job: RunningJob<ImportCursor>, batchRef: Ref<BatchDoc>) {
	return firestore().runTransaction(async (transaction) => {
		const batch = (await transaction.get(batchRef)).data();
		if (!batch) throw new Error('A batch of the import is missing.');
		const { rows = [], applied = NOTHING_APPLIED } = batch;
		if (rows.length === 0) return { rows, applied };
		if (!batch.applied) {
			const importer = (await transaction.get(job.org.members.doc(job.actorId))).data();
			if (importer?.role !== 'admin' || importer.status !== 'active') return null;
		}

		const plan = cutToOneWrite(await planImport(transaction, job, rows));
		const outcomes = plan.rows.map(outcomeOf);
		const progress = {
			rows: rows.slice(plan.rows.length),
			applied: {
				counts: addCounts(
					applied.counts,
					countBy(outcomes, ({ outcome }) => outcome)
				),
				added: [...applied.added, ...stagePlan(transaction, job, plan, job.id)],
				errors: [...applied.errors, ...outcomes.filter(({ outcome }) => outcome === 'error')]
			}
		};
		transaction.set(batchRef, progress);
		return progress;
	});
}

async function applyOnce(job: RunningJob<ImportCursor>, batchRef: Ref<BatchDoc>): Promise<Applied | undefined> {
	let progress = await applySome(job, batchRef);
	while (progress?.rows.length) progress = await applySome(job, batchRef);
	return progress?.applied;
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
