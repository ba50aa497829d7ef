import { mailboxIn } from './mailbox';
import type { ColumnMapping, MemberColumn } from './member-columns';
import {
	BARE_NAME_HEADERS,
	HEADER_RANKS,
	headerKey,
	isPasswordHeader,
	LOGIN_HEADERS,
	LOOSE_NAME_HEADERS,
	MEMBER_COLUMNS,
	STATUS_HEADERS,
	VENDOR_HEADERS
} from './member-columns';
import type { Table } from './read-table';

/** The columns that each detail is read from. Later ones fill in where a row leaves the first empty. */
export type ColumnSources = Record<MemberColumn, number[]>;

export interface ColumnMatch {
	sources: ColumnSources;
	/** A column called Role that is left out, because it holds job titles or another product's roles. */
	foreignRole?: number;
	problem: string | null;
}

const LABELS = {
	email: 'e-mail address',
	displayName: 'name',
	firstName: 'first name',
	lastName: 'last name',
	department: 'department',
	role: 'role'
};

const hasNameColumn = ({ displayName, firstName, lastName }: ColumnSources) => [...displayName, ...firstName, ...lastName].length > 0;

function holdsOurRoles({ headers, rows }: Table, index: number): boolean {
	if (headers.some((header) => VENDOR_HEADERS.includes(headerKey(header)) || /^(user|profile)\.|\[required\]/i.test(header))) return false;
	const roles = rows.map(({ cells }) => cells[index] ?? '').filter(Boolean);
	const others = roles.filter((role) => !/^(member|admin|bot)$/i.test(role));
	return others.length === 0 || (others.length < roles.length / 2 && !others.some((role) => /owner|guest|\sadmin/i.test(role)));
}

function recognise(table: Table): ColumnMatch {
	const keys = table.headers.map(headerKey);
	const columnsNamed = (names: string[]) => keys.flatMap((key, index) => (names.includes(key) ? [index] : []));
	const differ = (one: number, other: number) => table.rows.some(({ cells }) => cells[one] !== cells[other]);

	let problem: string | null = null;
	function ranked(column: keyof typeof HEADER_RANKS): number[] {
		const ranks = HEADER_RANKS[column].map(columnsNamed).filter((found) => found.length > 0);
		const [best = 0, ...equals] = ranks[0] ?? [];
		const rival = equals.find((index) => differ(best, index));
		if (rival !== undefined) {
			const both = [best, rival].map((index) => `${index + 1} ("${table.headers[index]}")`).join(' and ');
			problem ??= `Columns ${both} could both be the ${LABELS[column]}. Choose one.`;
		}
		return ranks.flat();
	}

	const holding = (pattern: RegExp) => (index: number) => table.rows.some(({ cells }) => pattern.test(cells[index] ?? ''));
	const logins = columnsNamed(LOGIN_HEADERS).filter(holding(/@/));
	const [role] = ranked('role');
	const isOurRole = role !== undefined && holdsOurRoles(table, role);
	const sources: ColumnSources = {
		email: [...ranked('email').slice(0, 1), ...logins],
		displayName: ranked('displayName'),
		firstName: ranked('firstName'),
		lastName: ranked('lastName'),
		department: ranked('department').slice(0, 1),
		role: isOurRole ? [role] : [],
		status: columnsNamed(Object.values(STATUS_HEADERS).flat())
	};

	// In Slack's lists the display name is a handle, and the other name is the real one.
	if (columnsNamed(['billingactive', 'has2fa', 'accounttype']).length > 0) sources.displayName.reverse();
	const [name = -1] = sources.displayName;
	if (sources.firstName.length > 0 && sources.lastName.length === 0 && BARE_NAME_HEADERS.includes(keys[name] ?? '')) {
		sources.lastName = [name];
		sources.displayName = [];
	}
	if (!hasNameColumn(sources)) sources.displayName = columnsNamed(LOOSE_NAME_HEADERS).filter(holding(/\p{L} \p{L}/u));
	return { sources, foreignRole: isOurRole ? undefined : role, problem };
}

function gapIn({ headers, rows }: Table, sources: ColumnSources): string | null {
	for (const index of Object.values(sources).flat()) {
		const header = headers[index];
		if (header === undefined) return `This file has no column ${index + 1}.`;
		if (isPasswordHeader(header)) return `The column "${header}" holds passwords, which are never imported.`;
	}
	const [email] = sources.email;
	if (email === undefined) return 'No column is named as the e-mail address. Choose the one that holds it.';
	const hasName = hasNameColumn(sources) || rows.some(({ cells }) => mailboxIn(cells[email] ?? '').name);
	return hasName ? null : "No column is named as the person's name. Choose the one that holds it.";
}

/** Finds each detail's columns by their headers. A manual mapping replaces that, but a choice it leaves alone keeps its stand-ins. */
export function matchColumns(table: Table, mapping?: ColumnMapping): ColumnMatch {
	const recognised = recognise(table);
	const { sources } = recognised;
	if (!mapping) return { ...recognised, problem: recognised.problem ?? gapIn(table, sources) };

	for (const column of MEMBER_COLUMNS) {
		const chosen = mapping[column];
		if (chosen !== sources[column][0]) sources[column] = chosen === undefined ? [] : [chosen];
	}
	return { sources, problem: gapIn(table, sources) };
}
