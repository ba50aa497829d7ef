import { MINUTE_MS, Refusal, SECOND_MS } from '@bim/domain';
import { delay } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { isOvertaken } from '../core/error-codes';
import { logFailure } from '../core/log';
import type { Org } from '../core/org';
import type { JobDoc, JobKind, RunningJob } from './job';
import { addCounts, jobsOf } from './job';

/** The longest that any function runs. A step must be far shorter. */
export const LONGEST_FUNCTION_MS = 5 * MINUTE_MS;

const LEASE_MS = 2 * MINUTE_MS;
const TURN_MS = LONGEST_FUNCTION_MS - LEASE_MS;
const LONGEST_PAUSE_MS = 30 * SECOND_MS;
const MOST_FAILURES = 10;
const UNEXPECTED_FAULT = 'The server met an unexpected fault.';

interface Progress {
	change: Partial<JobDoc>;
	waitMs: number;
}

/** Counts a failure in advance, which a finished step clears: a job that kills its runner every time must also come to an end. */
function takeLease({ failures }: JobDoc): Progress {
	return { change: failures < MOST_FAILURES ? { failures: failures + 1 } : { state: 'failed', error: UNEXPECTED_FAULT }, waitMs: 0 };
}

async function takeStep(kind: JobKind, job: RunningJob<unknown>, failures: number): Promise<Progress> {
	try {
		const { counted = {}, waitMs = 0, ...change } = await kind.step(job);
		return { change: { error: null, ...change, counts: addCounts(job.counts, counted), failures: 0 }, waitMs };
	} catch (error) {
		logFailure(`A step of the job ${kind.name}`, error);
		const message = error instanceof Refusal ? error.message : UNEXPECTED_FAULT;
		const state = failures + 1 < MOST_FAILURES ? 'running' : 'failed';
		return { change: { state, error: message, failures: failures + 1 }, waitMs: 2 ** failures * SECOND_MS };
	}
}

/**
 * Takes a due job and steps it until it ends, must wait long, or the turn is over; the sweep then picks it up again.
 * Every save is conditional on the last one, so of two runners only one goes on.
 */
export async function advanceJob(kinds: JobKind[], org: Org, id: string): Promise<void> {
	const snapshot = await jobsOf(org).doc(id).get();
	let job = snapshot.data();
	const kind = kinds.find(({ name }) => name === job?.kind);
	if (!kind || !job?.dueAt || job.dueAt.toMillis() > Date.now()) return;

	const turnEndsAt = Date.now() + TURN_MS;
	let lastUpdateTime = snapshot.updateTime;
	let progress = takeLease(job);
	for (;;) {
		const { change, waitMs } = progress;
		const hasEnded = (change.state ?? 'running') !== 'running';
		const goesOn = !hasEnded && waitMs <= LONGEST_PAUSE_MS && Date.now() + waitMs < turnEndsAt;
		const dueAt = hasEnded ? null : Timestamp.fromMillis(Date.now() + waitMs + (goesOn ? LEASE_MS : 0));
		job = { ...job, ...change, dueAt, updatedAt: Timestamp.now() };
		try {
			lastUpdateTime = (await snapshot.ref.update({ ...job } as object, { lastUpdateTime })).writeTime;
		} catch (error) {
			if (isOvertaken(error)) return;
			throw error;
		}
		if (!goesOn) return;

		await delay(waitMs);
		progress = await takeStep(kind, { id, org, actorId: job.createdBy, cursor: job.cursor, counts: job.counts }, job.failures);
	}
}

/** Restarts the jobs whose runner died and those whose wait is over. */
export async function advanceDueJobs(kinds: JobKind[], org: Org): Promise<void> {
	const { docs } = await jobsOf(org).where('dueAt', '<=', Timestamp.now()).limit(200).select().get();
	await Promise.all(docs.map(({ id }) => advanceJob(kinds, org, id)));
}
