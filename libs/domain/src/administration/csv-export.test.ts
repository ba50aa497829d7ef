import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { displayNameField } from '../fields';
import { auditCsv, membersCsv } from './csv-export';
import { readMemberFile } from './member-file';
import { tidyText } from './tidy-text';

const member = (displayName) => ({
	email: 'zoe@example.com',
	displayName,
	departmentId: 'd',
	role: 'admin',
	status: 'active',
	createdAt: 0,
	lastSignInAt: null
});
const firstRow = (csv) => Papa.parse(csv, { header: true }).data[0];

it('is marked as UTF-8, and separated as Excel expects in the locale', () => {
	expect(membersCsv([], [], 'en-GB')).toMatch(/^\ufeff"E-mail","Display name"/);
	expect(membersCsv([], [], 'de-DE')).toMatch(/^\ufeff"E-mail";"Display name"/);
});

it.each(['=1+1', '+44 20', '-x', '@SUM(A1)', '＝1+1', '007', '1-2', 'TRUE', 'May 5'])('keeps %s as text', (name) => {
	expect(firstRow(membersCsv([member(name)], [{ id: 'd', name }], 'en'))).toMatchObject({ 'Display name': `\t${name}`, Department: `\t${name}` });

	const entry = { id: 'e', at: 0, actorId: 'a', actorName: name, action: 'signin', targetId: null, targetName: name, detail: { name } };
	expect(firstRow(auditCsv([entry], 'en'))).toMatchObject({ Actor: `\t${name}`, Target: `\t${name}`, Details: JSON.stringify({ name }) });
});

it('leaves an ordinary name alone', () => {
	expect(firstRow(membersCsv([member('Zoë "Z" Lenoir, PhD')], [], 'en'))['Display name']).toBe('Zoë "Z" Lenoir, PhD');
});

it('reads back whatever names it exported', () => {
	const pieces = fc.oneof(fc.constantFrom('"', ',', ';', '|', ' ', '=', "'", '@'), fc.string({ unit: 'grapheme', maxLength: 2 }));
	const names = fc.string({ unit: pieces, minLength: 1 }).filter((name) => displayNameField.safeParse(name).data === name);
	const roundTrip = fc.property(names, names, fc.constantFrom('en', 'de'), (displayName, department, locale) => {
		const csv = membersCsv([member(displayName)], [{ id: 'd', name: department }], locale);
		expect(readMemberFile(Buffer.from(csv)).rows).toMatchObject([
			{ outcome: 'add', role: 'admin', displayName: tidyText(displayName), department: tidyText(department) }
		]);
	});
	fc.assert(roundTrip, { seed: 5, numRuns: 300 });
});
