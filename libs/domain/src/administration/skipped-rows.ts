import type { ColumnSources } from './match-columns';
import { headerKey, STATUS_HEADERS } from './member-columns';

const GONE =
	/\b(suspended|deactivated|deprovisioned|disabled|inactive|not active|archived|deleted|removed|blocked|terminated|retired|resigned|former|left|leaver)\b/i;
const GONE_IN_OTHER_LANGUAGES = /\b(inaktiv|ausgeschieden|gesperrt|inactif|inactief|inactiv[oa])\b/i;
const NO_COLLEAGUE = /\b(guest|restricted|bot|group|(shared|room|equipment) ?mailbox)\b/i;
const YES = /^(true|yes|y|1|wahr|ja|vrai|oui)$/i;
const NO = /^(false|no|n|0|falsch|nein|faux|non)$/i;
const TOTAL = /^((grand |sub-?)?totals?|count|summe|gesamt)\b/i;

/** Other ways to write a date leave open which number is the month. */
const isFutureDate = (value: string) => /^\d{4}-\d\d-\d\d/.test(value) && Date.parse(value.slice(0, 10)) > Date.now();

function excludes(key: string, value: string): boolean {
	if (STATUS_HEADERS.trueWhenInactive.includes(key)) return YES.test(value);
	if (STATUS_HEADERS.filledWhenInactive.includes(key)) return /[1-9]/.test(value) && !isFutureDate(value);
	return [NO, GONE, GONE_IN_OTHER_LANGUAGES, NO_COLLEAGUE].some((words) => words.test(value));
}

/** Gives a function that says why a row stands for no present colleague, if that is so. */
export function skipReasonsOf(headers: string[], sources: ColumnSources): (cells: string[]) => string | undefined {
	const statusColumns = sources.status.map((index) => ({ index, key: headerKey(headers[index] ?? '') }));

	return (cells) => {
		const opening = cells.find(Boolean) ?? '';
		if (TOTAL.test(opening) && !cells.some((cell) => cell.includes('@'))) return 'This is a total, not a person.';
		if (/^example:/i.test(opening)) return "This is the template's example.";

		const status = statusColumns.find(({ index, key }) => excludes(key, cells[index] ?? ''));
		if (status) return `Not an active colleague: "${headers[status.index]}" is "${cells[status.index]}".`;
		return sources.email.some((index) => /#EXT#/i.test(cells[index] ?? '')) ? 'This is a guest from another organisation.' : undefined;
	};
}
