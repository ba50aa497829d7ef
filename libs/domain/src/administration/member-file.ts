import * as z from 'zod';
import type { ImportRow } from '../actions/imports';
import { roleField } from '../actions/members';
import { departmentNameField, displayNameField, emailField } from '../fields';
import { mailboxIn } from './mailbox';
import type { ColumnMatch, ColumnSources } from './match-columns';
import { matchColumns } from './match-columns';
import type { ColumnMapping } from './member-columns';
import { headerKey, isPasswordHeader, SURNAME_FIRST_HEADERS } from './member-columns';
import type { Table, TableRow } from './read-table';
import { readTable } from './read-table';
import { skipReasonsOf } from './skipped-rows';
import { departmentKey } from './tidy-text';

export interface MemberFileRow extends ImportRow {
	/** What the file alone decides. Whether an `add` is in fact an update, only the server knows. */
	outcome: 'add' | 'skip' | 'error';
	reason?: string;
}

export interface MemberFile {
	columns: { header: string; example: string }[];
	mapping: ColumnMapping;
	/** Why the columns must be mapped by hand. There are no rows until they are. */
	problem: string | null;
	rows: MemberFileRow[];
}

const details = z.object({
	email: emailField,
	displayName: displayNameField,
	department: departmentNameField.nullable(),
	role: roleField.nullable()
});

export const repeatedAddress = (firstLine: number) => `This address is also on line ${firstLine}.`;

function detailsOf(cells: string[], sources: ColumnSources, keys: string[]) {
	const turned = (index: number) =>
		SURNAME_FIRST_HEADERS.includes(keys[index] ?? '') ? cells[index]?.replace(/^([^,]+), ?(.+)$/, '$2 $1') : cells[index];
	const cell = (indexes: number[]) => indexes.map(turned).find(Boolean) ?? '';
	const [first, last] = [cell(sources.firstName), cell(sources.lastName)];
	const { email, name } = mailboxIn(cell(sources.email));
	return {
		email,
		displayName: cell(sources.displayName) || (last.startsWith(`${first} `) ? last : `${first} ${last}`.trim()) || name,
		department: cell(sources.department) || null,
		role: cell(sources.role).toLowerCase() || null
	};
}

/** Empty cells past the last column do no harm, unless a stray separator may have pushed a password into the next column. */
function mostCellsIn({ headers, rows }: Table): number {
	if (!headers.some(isPasswordHeader)) return Infinity;
	const narrowest = rows.reduce((fewest, { cells }) => Math.min(fewest, cells.length), Infinity);
	return Math.max(headers.length, narrowest);
}

function rowReader(table: Table, { sources, foreignRole = -1 }: ColumnMatch) {
	const keys = table.headers.map(headerKey);
	const mostCells = mostCellsIn(table);
	const skipReasonOf = skipReasonsOf(table.headers, sources);

	return ({ line, cells }: TableRow): MemberFileRow => {
		const typed = detailsOf(cells, sources, keys);
		const leftOut = (outcome: 'skip' | 'error', reason: string) => ({ line, ...typed, role: null, outcome, reason });

		if (cells.length > mostCells || cells.slice(keys.length).some(Boolean)) {
			const reason = 'This row has more cells than the header. Put quotation marks around text that holds the separator.';
			return { ...leftOut('error', reason), email: emailField.safeParse(typed.email).data ?? '', displayName: '', department: null };
		}
		const skipReason = skipReasonOf(cells);
		if (skipReason) return leftOut('skip', skipReason);

		const checked = details.safeParse(typed);
		if (!checked.success) return leftOut('error', checked.error.issues.map(({ message }) => message).join(' '));
		const ignoredRole = cells[foreignRole];
		const note = ignoredRole && { reason: `The role "${ignoredRole}" is ignored, because that column seems to come from another system.` };
		return { line, ...checked.data, outcome: 'add', ...note };
	};
}

/** The first row with an address wins, and so does the first spelling of a department. */
function reconcile(rows: MemberFileRow[]): MemberFileRow[] {
	const firstLines = new Map<string, number>();
	const spellings = new Map<string, string>();

	return rows.map((row) => {
		if (row.outcome !== 'add') return row;
		const firstLine = firstLines.get(row.email);
		if (firstLine) return { ...row, outcome: 'skip', reason: repeatedAddress(firstLine) };
		firstLines.set(row.email, row.line);

		if (!row.department) return row;
		const key = departmentKey(row.department);
		const department = spellings.get(key) ?? row.department;
		spellings.set(key, department);
		return { ...row, department };
	});
}

/** Reads a list of people from a CSV file. A file that cannot be read at all is refused, with the cause. */
export function readMemberFile(bytes: Uint8Array, mapping?: ColumnMapping): MemberFile {
	const table = readTable(bytes);
	const match = matchColumns(table, mapping);
	const exampleOf = (index: number) => table.rows.find(({ cells }) => cells[index])?.cells[index] ?? '';

	return {
		columns: table.headers.map((header, index) => ({ header, example: isPasswordHeader(header) ? '' : exampleOf(index) })),
		mapping: Object.fromEntries(Object.entries(match.sources).flatMap(([column, [index]]) => (index === undefined ? [] : [[column, index]]))),
		problem: match.problem,
		rows: match.problem ? [] : reconcile(table.rows.map(rowReader(table, match)))
	};
}

/** All that is sent to the server: the good rows, and of those only the mapped details. */
export function importRowsOf(rows: MemberFileRow[]): ImportRow[] {
	return rows.flatMap(({ outcome, line, email, displayName, department, role }) =>
		outcome === 'add' ? [{ line, email, displayName, department, role }] : []
	);
}
