import { forbidden, LIMITS } from '@bim/domain';
import { chunk, sortBy } from 'es-toolkit';
import pMap from 'p-map';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import type { Handler } from '../core/subject';
import { jobsOf, stageJob } from '../jobs/job';
import { batchesOf, importJob } from './import-job';
import { markRepeats, outcomeOf, planImport } from './plan';

const ROWS_PER_STEP = 100;
const WRITES_AT_ONCE = 10;

export const previewImport: Handler<'import.preview'> = async (caller, { rows }) => {
	const plan = await firestore().runTransaction((transaction) => planImport(transaction, caller, markRepeats(rows)), { readOnly: true });
	return { rows: plan.rows.map(outcomeOf) };
};

export const startImport: Handler<'import.start'> = async (caller, { rows, invite }) => {
	const { id } = jobsOf(caller.org).doc();
	const steps = chunk(markRepeats(rows), ROWS_PER_STEP);
	const batches = batchesOf(caller.org, id);
	await pMap(steps, (stepRows, index) => batches.doc(String(index)).create({ rows: stepRows }), { concurrency: WRITES_AT_ONCE });

	const write = firestore().batch();
	stageJob(write, caller, importJob, { id, total: rows.length, cursor: { batch: 0, batches: steps.length, invite } });
	stageAudit(write, caller, 'import.start', id, { rows: rows.length, invite });
	await write.commit();
	return { id };
};

export const listImportProblems: Handler<'import.problems'> = async ({ org }, { jobId }) => {
	if ((await jobsOf(org).doc(jobId).get()).data()?.kind !== importJob.name) throw forbidden();
	const { docs } = await batchesOf(org, jobId)
		.limit(LIMITS.importRows / ROWS_PER_STEP)
		.get();
	const rows = docs.map((doc) => doc.data()).flatMap(({ applied, uninvited = [] }) => [...(applied?.errors ?? []), ...uninvited]);
	return { rows: sortBy(rows, ['line']) };
};
