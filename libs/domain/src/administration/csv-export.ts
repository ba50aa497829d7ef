import Papa from 'papaparse';
import type { AuditEntryView } from '../actions/audit';
import type { MemberView } from '../actions/members';

// Without this mark, Excel reads UTF-8 as the system's own code page.
const BYTE_ORDER_MARK = '\ufeff';

/** What a spreadsheet might take for a formula, a number, a truth value or a date such as "May 5". */
const NOT_PLAINLY_TEXT = /^\P{L}|^(true|false)$|^\p{L}{3,9}[ ./-]?\d[\d ,./-]*$/iu;

/** A leading tab keeps a cell text. Unlike an apostrophe it does not show, and an import trims it away. */
const asText = (text: string) => (NOT_PLAINLY_TEXT.test(text) ? `\t${text}` : text);
const asTime = (millis: number | null) => (millis === null ? '' : new Date(millis).toISOString().slice(0, 19).replace('T', ' '));

/** Where the decimal mark is a comma, Excel splits CSV at semicolons. */
const separatorIn = (locale?: string) => ((1.5).toLocaleString(locale).includes(',') ? ';' : ',');

function toCsv(fields: string[], data: string[][], locale?: string): string {
	return `${BYTE_ORDER_MARK}${Papa.unparse([fields, ...data], { quotes: true, delimiter: separatorIn(locale) })}\r\n`;
}

/** A member list that opens in Excel, and that changes nothing when it is imported again. */
export function membersCsv(members: MemberView[], departments: { id: string; name: string }[], locale?: string): string {
	const departmentNames = new Map<string | null, string>(departments.map(({ id, name }) => [id, name]));
	const rows = members.map((member) => [
		asText(member.email),
		asText(member.displayName),
		asText(departmentNames.get(member.departmentId) ?? ''),
		member.role,
		member.status,
		asTime(member.createdAt),
		asTime(member.lastSignInAt)
	]);
	return toCsv(['E-mail', 'Display name', 'Department', 'Role', 'Status', 'Added (UTC)', 'Last sign-in (UTC)'], rows, locale);
}

export function auditCsv(entries: AuditEntryView[], locale?: string): string {
	const rows = entries.map((entry) => [
		asTime(entry.at),
		asText(entry.actorName),
		entry.action,
		asText(entry.targetName ?? ''),
		JSON.stringify(entry.detail),
		entry.actorId,
		entry.targetId ?? '',
		entry.id
	]);
	return toCsv(['Time (UTC)', 'Actor', 'Action', 'Target', 'Details', 'Actor id', 'Target id', 'Entry id'], rows, locale);
}
