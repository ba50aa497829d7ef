import type { JobView } from '@bim/domain';
import { forbidden, MINUTE_MS } from '@bim/domain';
import type { Subject } from '../core/subject';
import type { JobDoc } from './job';
import { jobsOf, latestJob } from './job';

/** Far longer than a step takes. */
const LONGEST_SILENCE_MS = MINUTE_MS;

function viewOf(id: string, { kind, state, counts, total, phase, error, createdAt, updatedAt }: JobDoc): JobView {
	const isMeantToMove = state === 'running' && phase !== 'waiting' && !error;
	const isInterrupted = isMeantToMove && Date.now() - updatedAt.toMillis() > LONGEST_SILENCE_MS;
	return { id, kind, state, counts, total, phase, error, isInterrupted, createdAt: createdAt.toMillis(), updatedAt: updatedAt.toMillis() };
}

export const jobProgress: Subject = {
	handlers: {
		async 'job.get'({ org }, { jobId }) {
			const job = (await jobsOf(org).doc(jobId).get()).data();
			if (!job) throw forbidden();
			return viewOf(jobId, job);
		},
		async 'job.latest'({ org }, { kind }) {
			const latest = await latestJob(org, kind);
			return { job: latest ? viewOf(latest.id, latest.data()) : null };
		}
	}
};
