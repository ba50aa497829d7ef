import type { ActionInput, JobView } from '@bim/domain';
import { SECOND_MS } from '@bim/domain';
import { sumBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useAnswer } from '../core/action-hooks';
import type { Desk } from './desk/desk';
import { useDesk } from './desk/desk-provider';
import type { AdminTone, Fact, Standing } from './desk/display';
import { useRefetchEvery, useReread } from './desk/freshness';
import { figureOf, t } from './desk/words';

type JobKind = ActionInput<'job.latest'>['kind'];

/** The counts of each kind of job that add up to its total. */
const COUNTS = { import: ['add', 'update', 'skip', 'error'], reseal: ['resealed', 'unchanged'], retention: ['messages', 'media'] } as const;
const TONE_BY_STATE: Record<JobView['state'], AdminTone> = { running: 'waiting', done: 'good', failed: 'bad' };

export interface JobProgress {
	id: string;
	isRunning: boolean;
	standing: Standing;
	/** What is happening now, or how it ended. */
	story: string;
	/** From 0 to 1, where the size of the work is known. */
	share?: number;
	totals: Fact[];
}

function storyOf(desk: Desk, kind: JobKind, { state, phase, error, isInterrupted, updatedAt }: JobView): string {
	if (state === 'done') return t('job.finished', { time: desk.timeOf(updatedAt) });
	if (error) return state === 'failed' ? error : t('job.retrying', { error });
	if (isInterrupted) return t('job.interrupted');
	return t(`job.doing.${phase === 'waiting' || phase === 'verifying' ? phase : kind}`);
}

/** `settled` counts what never reached the server because its outcome was already known. */
export function progressOf(desk: Desk, kind: JobKind, job: JobView, settled: Record<string, number> = {}): JobProgress {
	const names: readonly (typeof COUNTS)[JobKind][number][] = COUNTS[kind];
	const countOf = (name: string) => job.counts[name] ?? 0;
	return {
		id: job.id,
		isRunning: job.state === 'running',
		standing: { label: t(`job.state.${job.state}`), tone: TONE_BY_STATE[job.state] },
		story: storyOf(desk, kind, job),
		share: job.total ? Math.min(1, sumBy(names, countOf) / job.total) : undefined,
		totals: names.map((name) => ({ label: t(`job.counts.${name}`), value: figureOf(countOf(name) + (settled[name] ?? 0)) }))
	};
}

/** Follows the newest job of a kind, whoever started it. When it ends, every answer on screen is read again. */
export function useLatestJob(kind: JobKind) {
	const reread = useReread();
	const { answer, refetch } = useAnswer('job.latest', { kind });
	const job = answer?.job ?? undefined;
	const isRunning = job?.state === 'running';
	const pauseMs = job?.phase === 'waiting' ? 10 * SECOND_MS : SECOND_MS;
	useRefetchEvery(isRunning ? pauseMs : null, refetch);
	useEffect(() => (isRunning ? reread : undefined), [isRunning, reread]);
	return job;
}

export function useJobProgress(kind: JobKind): JobProgress | undefined {
	const desk = useDesk();
	const job = useLatestJob(kind);
	return job && progressOf(desk, kind, job);
}
