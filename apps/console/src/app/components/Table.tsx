import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import type { Reading } from './States';
import { Awaited } from './States';

const SHOWN_FROM = { sm: 'max-sm:hidden', md: 'max-md:hidden', xl: 'max-xl:hidden' };

export interface Column<Row> {
	title: string;
	/** Drawn in place of the title. */
	heading?: ReactNode;
	sorted?: 'ascending' | 'descending';
	/** Left out of narrower windows. */
	shownFrom?: keyof typeof SHOWN_FROM;
	/** As narrow as the control in it, with a title only for screen readers. */
	isControl?: boolean;
	/** Gets the most room. */
	isMain?: boolean;
	cell: (row: Row) => ReactNode;
}

interface TableProps<Row> {
	label: string;
	columns: Column<Row>[];
	rows: Row[];
	keyOf: (row: Row) => string | number;
	isStale?: boolean;
}

export function Table<Row>({ label, columns, rows, keyOf, isStale }: TableProps<Row>) {
	const cellLook = ({ shownFrom, isControl, isMain }: Column<Row>) =>
		clsx(isControl ? 'w-px px-1' : 'px-2 py-2.5 sm:px-4', isMain && 'md:w-1/3', shownFrom && SHOWN_FROM[shownFrom]);
	return (
		<table aria-label={label} aria-busy={isStale} className="w-full text-left transition-opacity aria-busy:opacity-60">
			<thead className="bg-tint">
				<tr className="h-11 border-b">
					{columns.map((column) => (
						<th
							key={column.title}
							scope="col"
							aria-sort={column.sorted}
							className={clsx('relative font-semibold whitespace-nowrap', cellLook(column))}
						>
							{column.heading ?? <span className={clsx(column.isControl && 'sr-only')}>{column.title}</span>}
						</th>
					))}
				</tr>
			</thead>
			<tbody>
				{rows.map((row) => (
					<tr key={keyOf(row)} className="h-12 border-b hover:bg-tint has-checked:bg-tint">
						{columns.map((column) => (
							<td key={column.title} className={cellLook(column)}>
								{column.cell(row)}
							</td>
						))}
					</tr>
				))}
			</tbody>
		</table>
	);
}

interface Turning {
	rowsBefore: number;
	turnBack?: () => void;
	turnOn?: () => void;
}

export function Pager({ rows, rowsBefore, turnBack, turnOn }: Turning & { rows: number }) {
	const { t } = useTranslation('admin');
	// A button that is really disabled would drop the keyboard's focus while the next page loads.
	const button = (label: string, turn?: () => void) => (
		<Button
			aria-disabled={!turn}
			className="aria-disabled:pointer-events-none aria-disabled:opacity-50"
			onClick={({ currentTarget }) => {
				turn?.();
				currentTarget.closest('section')?.scrollIntoView();
			}}
		>
			{label}
		</Button>
	);
	return (
		<nav aria-label={t('pages.label')} className="flex flex-wrap items-center gap-2">
			<p role="status" className="flex-1 whitespace-nowrap text-secondary">
				{rows > 0 && t('pages.range', { first: rowsBefore + 1, last: rowsBefore + rows })}
			</p>
			{(turnBack ?? turnOn) && (
				<>
					{button(t('pages.previous'), turnBack)}
					{button(t('pages.next'), turnOn)}
				</>
			)}
		</nav>
	);
}

interface PagesProps<Row> {
	pages: Reading & Turning & { items?: Row[]; isStale: boolean };
	empty: ReactNode;
}

/** One page of a list from the server, with its loading, empty and error states. */
export function Pages<Row>({ pages, empty, children }: PagesProps<Row> & { children: (rows: Row[]) => ReactNode }) {
	return (
		<Awaited value={pages.items} reading={pages}>
			{(rows) => (
				<>
					{rows.length > 0 ? children(rows) : empty}
					<Pager {...pages} rows={pages.isStale ? 0 : rows.length} />
				</>
			)}
		</Awaited>
	);
}

export function PagedTable<Row extends { id: string }>({ pages, empty, ...table }: PagesProps<Row> & Pick<TableProps<Row>, 'label' | 'columns'>) {
	return (
		<Pages pages={pages} empty={empty}>
			{(rows) => <Table {...table} rows={rows} keyOf={({ id }) => id} isStale={pages.isStale} />}
		</Pages>
	);
}
