import { ACTIONS } from '@bim/domain';
import type { AuditFilter } from '@bim/state';
import { exportAuditCommand, useAuditFacets, useDesk, useTurnedPages, useVerification } from '@bim/state';
import { omit } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CommandButtons } from '../../components/Commands';
import { Labelled, PickerButton } from '../../components/Controls';
import { CopyField } from '../../components/CopyField';
import { Notice } from '../../components/Marks';
import { Page } from '../../components/Page';
import { Empty } from '../../components/States';
import { Pages } from '../../components/Table';
import { useUrlFilter } from '../../hooks/use-url-filter';
import { saveCsv } from '../../save-csv';
import { AuditEntries } from './AuditEntries';

function DateFilter({ label, value = '', onChange }: { label: string; value?: string; onChange: (date: string) => void }) {
	// The address follows a moment later, and putting its old date back meanwhile would break off the typing.
	const [typed, setTyped] = useState<string>();

	function type(date: string) {
		setTyped(date);
		onChange(date);
	}

	return (
		<Labelled label={label}>
			{(described) => (
				<input
					{...described}
					type="date"
					max="9999-12-31"
					value={typed ?? value}
					onChange={({ target }) => type(target.value)}
					onBlur={() => setTyped(undefined)}
					className="control h-10"
				/>
			)}
		</Labelled>
	);
}

function AuditFilters({ filter, onChange }: { filter: AuditFilter; onChange: (change: AuditFilter) => void }) {
	const { t } = useTranslation(['audit', 'admin']);
	return (
		<div role="search" className="grid grid-cols-2 gap-2 md:grid-cols-3 xl:grid-cols-5">
			{useAuditFacets(filter, onChange).map(({ name, title, command }) => (
				<Labelled key={name} label={title}>
					{({ id }) => (
						<PickerButton id={id} aria-label={t('admin:named', { label: title, name: command.label })} onClick={() => void command.run()}>
							{command.label}
						</PickerButton>
					)}
				</Labelled>
			))}
			<DateFilter label={t('filter.from')} value={filter.from} onChange={(from) => onChange({ from })} />
			<DateFilter label={t('filter.to')} value={filter.to} onChange={(to) => onChange({ to })} />
		</div>
	);
}

export function AuditPage() {
	const { t } = useTranslation(['audit', 'admin']);
	const desk = useDesk();
	const { filter, change, clear } = useUrlFilter<AuditFilter>(omit(ACTIONS['audit.list'].input.shape, ['cursor', 'size']));
	const pages = useTurnedPages('audit.list', filter);
	const { verdict, commands } = useVerification();

	return (
		<Page
			section="audit"
			summary={t('timesIn', { timeZone: desk.organisation.timeZone })}
			actions={<CommandButtons commands={[...commands, exportAuditCommand(desk, filter, saveCsv)]} />}
		>
			{verdict && <Notice tone={verdict.tone}>{verdict.label}</Notice>}
			{verdict?.checkpoint && <CopyField label={t('verify.checkpoint')} hint={t('verify.checkpointHint')} value={verdict.checkpoint} />}
			<Card>
				<AuditFilters filter={filter} onChange={change} />
				{clear && (
					<Button look="plain" icon="close" className="-my-2 self-end" onClick={clear}>
						{t('admin:clearFilters')}
					</Button>
				)}
				<Pages pages={pages} empty={<Empty icon="history" title={t('empty')} message={t('emptyHint')} />}>
					{(entries) => <AuditEntries entries={entries} isStale={pages.isStale} />}
				</Pages>
			</Card>
		</Page>
	);
}
