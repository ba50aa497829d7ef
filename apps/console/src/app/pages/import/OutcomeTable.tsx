import type { ImportRowOutcome } from '@bim/domain';
import { LIMITS } from '@bim/domain';
import type { PreviewRow } from '@bim/state';
import { importStanding } from '@bim/state';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Marks';
import type { Column } from '../../components/Table';
import { Pager, Table } from '../../components/Table';

type Outcome = ImportRowOutcome & Partial<PreviewRow>;

/** Rows of a file with what happens to each, a page at a time. */
export function OutcomeTable({ label, rows }: { label: string; rows: Outcome[] }) {
	const { t } = useTranslation('admin');
	const [start, setStart] = useState(0);
	const end = start + LIMITS.listPage;
	const shown = rows.slice(start, end);

	const columns: Column<Outcome>[] = [
		{ title: t('import.line'), cell: ({ line }) => <span className="text-secondary tabular-nums">{line}</span> },
		{
			title: t('member.title'),
			cell: ({ displayName, email, department, role }) => (
				<div className="wrap-anywhere">
					<div className="font-medium">{displayName}</div>
					<div className="text-secondary">{[email, department, role && t(`role.${role}`)].filter(Boolean).join(' · ')}</div>
				</div>
			)
		},
		{
			title: t('import.result'),
			cell: ({ outcome, reason }) => (
				<div className="flex flex-wrap items-center gap-x-3 gap-y-1 wrap-anywhere">
					<Tag {...importStanding(outcome)} />
					{reason}
				</div>
			)
		}
	];

	if (rows.length === 0) return <p className="text-secondary">{t('import.noRows')}</p>;
	return (
		<>
			<Table label={label} columns={columns} rows={shown} keyOf={({ line }) => line} />
			<Pager
				rows={shown.length}
				rowsBefore={start}
				turnBack={start > 0 ? () => setStart(start - LIMITS.listPage) : undefined}
				turnOn={end < rows.length ? () => setStart(end) : undefined}
			/>
		</>
	);
}
