import * as z from 'zod';
import { LIMITS } from './limits';
import { characterCount } from './text/characters';

/** What is left of an emoji that was cut in two. It has no UTF-8 form, so Firestore cannot take it. */
const HALF_CHARACTER = /[\ud800-\udfff]/gu;
const VISIBLE_CHARACTER = /[^\p{Cf}\s]/u;

/** Free text of at most `max` characters. The first test spares counting a huge input. */
export const textUpTo = (label: string, max: number) =>
	z
		.string(`${label} is needed.`)
		.refine((text) => text.length <= 2 * max && characterCount(text) <= max, `${label} can have at most ${max} characters.`)
		.overwrite((text) => text.replace(HALF_CHARACTER, '\ufffd'));

/** One trimmed line of 1 to `max` characters. */
export const lineUpTo = (label: string, max: number) =>
	z
		.string(`${label} is needed.`)
		.trim()
		.min(1, { error: `${label} is needed.`, abort: true })
		.refine((text) => VISIBLE_CHARACTER.test(text), `${label} is needed.`)
		.pipe(textUpTo(label, max).regex(/^\P{Cc}*$/u, `${label} must be one line of text.`));

// Ids become parts of document paths, so they can hold no slash and cannot be one of Firestore's reserved `__names__`.
export const idField = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'This is not a valid id.');
export const messageIdField = z.guid('A message id must be a UUID.');
export const millisField = z.int().nonnegative().describe('Milliseconds since 1970, UTC');
export const dateField = z.iso.date('Enter a date as YYYY-MM-DD.');
export const displayNameField = lineUpTo('Display name', LIMITS.displayNameLength);
export const departmentNameField = lineUpTo('Department name', LIMITS.nameLength);
export const searchField = textUpTo('Search', LIMITS.searchLength);
export const cursorField = z.string().max(2000).describe('The `next` value of the previous page');

const INVALID_EMAIL = 'Enter a valid e-mail address.';
export const emailField = z.string(INVALID_EMAIL).trim().toLowerCase().max(254, INVALID_EMAIL).pipe(z.email(INVALID_EMAIL));

export function isTimeZone(timeZone: string): boolean {
	try {
		new Intl.DateTimeFormat('en', { timeZone });
		return true;
	} catch {
		return false;
	}
}

// Newer engines also take an offset such as +05:17 for a zone, and older ones then fail on it.
export const timeZoneField = z
	.string()
	.max(64)
	.refine((zone) => /^[a-z]/i.test(zone) && isTimeZone(zone), 'Choose a time zone such as Europe/Paris.');

export const credentialsSchema = z.object({ email: emailField, password: z.string().min(1, 'Enter your password.') });
