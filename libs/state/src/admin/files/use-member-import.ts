import type { ColumnMapping, ImportRowOutcome, MemberFileRow } from '@bim/domain';
import { importRowsOf, LIMITS, readMemberFile } from '@bim/domain';
import { chunk, countBy, keyBy } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useAnswer } from '../../core/action-hooks';
import { failureOf } from '../../core/failure';
import { PATIENTLY } from '../desk/checked-call';
import type { Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import { useDesk } from '../desk/desk-provider';
import type { AdminTone, Standing } from '../desk/display';
import { t } from '../desk/words';
import { progressOf, useLatestJob } from '../use-latest-job';

export const IMPORT_OUTCOMES = ['add', 'update', 'skip', 'error'] as const;

export type PreviewRow = Omit<MemberFileRow, 'outcome'> & Pick<ImportRowOutcome, 'outcome'>;

export interface ImportDraft {
	file: File;
	reading?: ReturnType<typeof readMemberFile>;
	/** Every row of the file with what importing it would do. Undefined while the server is asked. */
	preview?: PreviewRow[];
	failure?: string;
}

const TONE_BY_OUTCOME: Record<PreviewRow['outcome'], AdminTone> = { add: 'good', update: 'waiting', skip: 'neutral', error: 'bad' };

export const importStanding = (outcome: PreviewRow['outcome']): Standing => ({
	label: t(`import.outcome.${outcome}`),
	tone: TONE_BY_OUTCOME[outcome]
});

async function previewOf(desk: Desk, rows: MemberFileRow[]): Promise<PreviewRow[]> {
	const outcomes: ImportRowOutcome[] = [];
	for (const part of chunk(importRowsOf(rows), LIMITS.importRowsPerCall))
		outcomes.push(...(await desk.call('import.preview', { rows: part })).rows);
	const byLine = keyBy(outcomes, ({ line }) => line);
	return rows.map((row) => ({ ...row, ...byLine[row.line] }));
}

/** From a chosen file, through its preview, to the job's totals. Only the mapped columns ever leave the device. */
export function useMemberImport() {
	const desk = useDesk();
	const [draft, setDraft] = useState<ImportDraft>();
	const [invite, setInvite] = useState(true);
	const [started, setStarted] = useState<{ jobId: string; settled: MemberFileRow[] }>();
	const newestRead = useRef(0);

	async function read(file: File, mapping?: ColumnMapping) {
		const thisRead = ++newestRead.current;
		const show = (state: Omit<ImportDraft, 'file'>) => thisRead === newestRead.current && setDraft({ file, ...state });
		try {
			// One byte past the limit is enough for the reader to refuse a huge file.
			const reading = readMemberFile(new Uint8Array(await file.slice(0, LIMITS.importFileBytes + 1).arrayBuffer()), mapping);
			show({ reading });
			if (!reading.problem) show({ reading, preview: await previewOf(desk, reading.rows) });
		} catch (error) {
			show({ failure: failureOf(error).message });
		}
	}

	function discard() {
		newestRead.current++;
		setDraft(undefined);
	}

	const changes = draft?.preview?.filter(({ outcome }) => outcome === 'add' || outcome === 'update').length ?? 0;
	const start = commandOf(desk, { label: t('import.start', { count: changes }), icon: 'account-plus-outline' }, async () => {
		const rows = draft?.reading?.rows ?? [];
		const { id } = await desk.call('import.start', { rows: importRowsOf(rows), invite }, PATIENTLY);
		setStarted({ jobId: id, settled: rows.filter(({ outcome }) => outcome !== 'add') });
		discard();
	});

	const job = useLatestJob('import');
	const settled = job && job.id === started?.jobId ? started.settled : [];
	const refused = useAnswer('import.problems', job && job.state !== 'running' ? { jobId: job.id } : null).answer?.rows ?? [];

	return {
		draft,
		read: (file: File, mapping?: ColumnMapping) => void read(file, mapping),
		discard,
		invite,
		setInvite,
		start: changes > 0 ? start : undefined,
		progress:
			job &&
			progressOf(
				desk,
				'import',
				job,
				countBy(settled, ({ outcome }) => outcome)
			),
		problems: [...settled.filter(({ outcome }) => outcome === 'error'), ...refused].sort((a, b) => a.line - b.line)
	};
}
