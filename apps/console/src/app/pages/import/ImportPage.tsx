import type { ImportDraft, PreviewRow } from '@bim/state';
import { IMPORT_OUTCOMES, useMemberImport } from '@bim/state';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CommandButton } from '../../components/Commands';
import { Segments, Switch } from '../../components/Controls';
import { JobReport } from '../../components/JobReport';
import { Notice } from '../../components/Marks';
import { Page } from '../../components/Page';
import { Loading } from '../../components/States';
import { ColumnChoices } from './ColumnChoices';
import { FileChooser } from './FileChooser';
import { OutcomeTable } from './OutcomeTable';

type Flow = ReturnType<typeof useMemberImport>;

const KINDS = ['all', ...IMPORT_OUTCOMES] as const;

function PreviewRows({ rows }: { rows: PreviewRow[] }) {
	const { t } = useTranslation('admin');
	const [shown, setShown] = useState<(typeof KINDS)[number]>('all');
	const rowsOf = (kind: typeof shown) => rows.filter(({ outcome }) => kind === 'all' || outcome === kind);
	const options = KINDS.map((kind) => ({
		value: kind,
		label: t('import.tally', { label: t(`import.outcome.${kind}`), rows: rowsOf(kind).length })
	}));
	return (
		<>
			<Segments label={t('import.show')} options={options} value={shown} onChange={setShown} />
			<OutcomeTable key={shown} label={t('import.preview')} rows={rowsOf(shown)} />
		</>
	);
}

function Review({ flow, draft: { file, preview }, reading }: { flow: Flow; draft: ImportDraft; reading: NonNullable<ImportDraft['reading']> }) {
	const { t } = useTranslation('admin');
	return (
		<>
			<Card title={file.name} summary={t('import.columnsHint')} actions={<Button onClick={flow.discard}>{t('import.another')}</Button>}>
				{reading.problem && <Notice tone="bad">{reading.problem}</Notice>}
				<ColumnChoices reading={reading} onChange={(mapping) => flow.read(file, mapping)} />
			</Card>
			{!reading.problem && (
				<Card title={t('import.preview')} actions={flow.start && <CommandButton command={flow.start} isPrimary />}>
					{flow.start && <Switch label={t('import.invite')} hint={t('import.inviteHint')} isOn={flow.invite} onChange={flow.setInvite} />}
					{preview && !flow.start && <Notice tone="neutral">{t('import.nothingToDo')}</Notice>}
					{preview ? <PreviewRows rows={preview} /> : <Loading />}
				</Card>
			)}
		</>
	);
}

function Start({ flow: { draft, read, progress, problems } }: { flow: Flow }) {
	const { t } = useTranslation('admin');
	return (
		<>
			{draft?.failure && <Notice tone="bad">{t('named', { label: draft.file.name, name: draft.failure })}</Notice>}
			{!progress?.isRunning && <FileChooser onChoose={read} />}
			{progress && (
				<Card title={t('import.latest')}>
					<JobReport progress={progress} />
					{problems.length > 0 && (
						<>
							<h3 className="text-base font-semibold">{t('import.problems')}</h3>
							<OutcomeTable key={progress.id} label={t('import.problems')} rows={problems} />
						</>
					)}
				</Card>
			)}
		</>
	);
}

export function ImportPage() {
	const { t } = useTranslation('admin');
	const flow = useMemberImport();
	return (
		<Page section="members" title={t('import.title')} summary={t('import.summary')}>
			{flow.draft?.reading ? <Review flow={flow} draft={flow.draft} reading={flow.draft.reading} /> : <Start flow={flow} />}
		</Page>
	);
}
