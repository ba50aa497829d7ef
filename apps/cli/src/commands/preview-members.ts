import type { ColumnMapping, MemberColumn, MemberFile } from '@bim/domain';
import { MEMBER_COLUMNS, readMemberFile, Refusal } from '@bim/domain';
import { InvalidArgumentError } from 'commander';
import { readFile } from 'node:fs/promises';
import { printJson, printTable } from '../print';

/** A header or a column number for each detail; empty to leave the detail out. */
type ColumnChoices = [MemberColumn, string][];

export function addColumnChoice(text: string, earlier: ColumnChoices = []): ColumnChoices {
	const detail = MEMBER_COLUMNS.find((name) => text.startsWith(`${name}=`));
	if (!detail) throw new InvalidArgumentError(`Write DETAIL=COLUMN, where DETAIL is one of ${MEMBER_COLUMNS.join(', ')}.`);
	return [...earlier, [detail, text.slice(detail.length + 1).trim()]];
}

function mappingWith(choices: ColumnChoices, { columns, mapping }: MemberFile): ColumnMapping {
	function indexOf(choice: string): number | undefined {
		if (choice === '') return undefined;
		const index = columns.findIndex(({ header }, at) => header.toLowerCase() === choice.toLowerCase() || String(at + 1) === choice);
		if (index < 0) throw new Refusal('invalid', `This file has no column "${choice}".`);
		return index;
	}
	return { ...mapping, ...Object.fromEntries(choices.map(([detail, choice]) => [detail, indexOf(choice)])) };
}

export async function previewMembers(file: string, { json, column }: { json?: boolean; column?: ColumnChoices }): Promise<void> {
	const bytes = await readFile(file).catch(({ code }: NodeJS.ErrnoException) => {
		throw new Refusal('invalid', code === 'ENOENT' ? `There is no file ${file}.` : `${file} cannot be read (${code}).`);
	});
	const recognised = readMemberFile(bytes);
	const { problem, rows: fileRows } = column ? readMemberFile(bytes, mappingWith(column, recognised)) : recognised;
	if (problem) throw new Refusal('invalid', `${problem} Use --column DETAIL=COLUMN, as in --column email=2.`);

	const rows = fileRows.map((row) => ({ ...row, role: row.role ?? 'member' }));
	if (json) return printJson({ rows });

	printTable(
		['Line', 'Outcome', 'E-mail', 'Name', 'Department', 'Role', 'Reason'],
		rows.map((row) => [String(row.line), row.outcome, row.email, row.displayName, row.department ?? '', row.role, row.reason ?? ''])
	);
	const count = (outcome: string) => rows.filter((row) => row.outcome === outcome).length;
	console.log(`\n${count('add')} to add, ${count('skip')} skipped, ${count('error')} with errors.`);
}
