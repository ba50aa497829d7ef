import Papa from 'papaparse';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { mailboxIn } from './mailbox';
import { isKnownHeader } from './member-columns';
import { tidyText } from './tidy-text';

export interface TableRow {
	/** Where the row starts in the file, counted from 1. */
	line: number;
	cells: string[];
}

export interface Table {
	headers: string[];
	rows: TableRow[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const OPENING_LINES = 50;

const unreadable = (message: string) => new Refusal('invalid', message, 'file');
const holdsAddress = ({ cells }: TableRow) => cells.some((cell) => /^[^\s@]+@[^\s@]+$/.test(mailboxIn(cell).email));

function textOf(bytes: Uint8Array): string {
	if (bytes.length > LIMITS.importFileBytes) throw unreadable(`A member file can be at most ${LIMITS.importFileBytes / 2 ** 20} MB. Split it up.`);
	try {
		return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
	} catch {
		throw unreadable('This file is not UTF-8 text. In your spreadsheet program, save it as "CSV UTF-8" and try again.');
	}
}

function split(text: string, separator: string): { rows: TableRow[]; brokenLine?: number } {
	// The parser takes a quote as an opening one only when no space comes before it.
	const quotedCell = new RegExp(`(^|[${separator}]) *((?:"[^"]*")+)`, 'gm');
	const { data, errors } = Papa.parse<string[]>(text.replace(quotedCell, '$1$2').trimEnd(), { delimiter: separator, newline: '\n' });

	let nextLine = 1;
	const rows = data.map((cells) => {
		const line = nextLine;
		nextLine += cells.join('').split('\n').length;
		return { line, cells: cells.map(tidyText) };
	});
	return { rows: rows.filter(({ cells }) => cells.some(Boolean)), brokenLine: errors[0] && rows[errors[0].row ?? 0]?.line };
}

/** The header is the opening row with the most known column names, or else the widest, under whichever separator gives the most. */
function findHeader(text: string) {
	const opening = text.split('\n', OPENING_LINES).join('\n');
	const candidates = SEPARATORS.flatMap((separator) =>
		split(opening, separator).rows.map((row) => ({
			separator,
			row,
			known: holdsAddress(row) ? 0 : row.cells.filter(isKnownHeader).length,
			width: row.cells.filter(Boolean).length
		}))
	);
	return candidates.sort((one, other) => other.known - one.known || other.width - one.width)[0];
}

/** Reads a CSV file as a spreadsheet or an HR system saves it: any separator, and perhaps a title above the header. */
export function readTable(bytes: Uint8Array): Table {
	const text = textOf(bytes).replace(/\r\n?/g, '\n');
	const header = findHeader(text);
	if (!header) throw unreadable('This file is empty.');

	const { rows: allRows, brokenLine } = split(text, header.separator);
	if (brokenLine) throw unreadable(`Line ${brokenLine} has a quotation mark that is not closed at the end of its cell.`);

	const hasHeader = !holdsAddress(header.row);
	const headers = header.row.cells.map((cell, index) => (hasHeader && cell) || `Column ${index + 1}`);
	const repeatsHeader = ({ cells }: TableRow) => header.row.cells.every((cell, index) => cell === (cells[index] ?? ''));
	const rows = hasHeader ? allRows.filter((row) => row.line > header.row.line && !repeatsHeader(row)) : allRows;

	if (rows.length === 0) throw unreadable('This file has no rows below its header.');
	if (rows.length > LIMITS.importRows) throw unreadable(`An import can have at most ${LIMITS.importRows} rows; this file has ${rows.length}.`);
	return { headers, rows };
}
