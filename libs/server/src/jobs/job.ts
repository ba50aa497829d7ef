import type { JobView, StoredTime } from '@bim/domain';
import { mergeWith } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import type { Org, Writer } from '../core/org';

/** `jobs/{jobId}`: slow work, advanced in bounded steps. */
export interface JobDoc<Cursor = unknown> extends Pick<JobView, 'kind' | 'state' | 'counts' | 'total' | 'phase' | 'error'> {
	/** All that the next step needs to know: what was asked for, and how far the work has come. */
	cursor: Cursor;
	createdBy: string;
	/** Steps that threw and runners that died, since the last step that finished. */
	failures: number;
	/** When a runner may next take the job: the end of a lease or of a wait. Null once it has ended. */
	dueAt: StoredTime | null;
	createdAt: StoredTime;
	updatedAt: StoredTime;
}

export interface RunningJob<Cursor> extends Pick<JobDoc<Cursor>, 'cursor' | 'counts'> {
	id: string;
	org: Org;
	actorId: string;
}

export interface StepResult<Cursor> extends Partial<Pick<JobDoc, 'total' | 'phase' | 'error'>> {
	cursor: Cursor;
	/** `running` when left out. */
	state?: JobDoc['state'];
	/** Added to the job's counts. */
	counted?: Record<string, number>;
	/** How long to leave before the next step. */
	waitMs?: number;
}

export interface JobKind<Cursor = unknown> {
	name: string;
	/** Does a bounded piece of work. A runner can die before the result is saved, so a step must be safe to repeat. */
	step(job: RunningJob<Cursor>): Promise<StepResult<Cursor>>;
}

export const addCounts = (counts: JobDoc['counts'], counted: JobDoc['counts']) =>
	mergeWith({ ...counts }, counted, (sum: number | undefined, added: number) => (sum ?? 0) + added);

export const jobsOf = <Cursor = unknown>(org: Org) => org.collection<JobDoc<Cursor>>('jobs');

export async function latestJob(org: Org, kind: string) {
	return (await jobsOf(org).where('kind', '==', kind).orderBy('createdAt', 'desc').limit(1).get()).docs.at(0);
}

/** Adds a job to a write; a trigger starts it after the commit. Give an `id` to make a repeat fail as already existing. */
export function stageJob<Cursor>(
	writer: Writer,
	{ org, actorId }: Pick<RunningJob<Cursor>, 'org' | 'actorId'>,
	kind: JobKind<Cursor>,
	{ cursor, total = null, id = jobsOf(org).doc().id }: { cursor: Cursor; total?: number | null; id?: string }
): string {
	const now = Timestamp.now();
	const job: JobDoc = {
		kind: kind.name,
		state: 'running',
		cursor,
		counts: {},
		total,
		phase: null,
		error: null,
		createdBy: actorId,
		failures: 0,
		dueAt: Timestamp.fromMillis(0),
		createdAt: now,
		updatedAt: now
	};
	writer.create(jobsOf(org).doc(id), job);
	return id;
}
