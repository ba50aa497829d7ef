import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../limits';
import { importRowsOf, readMemberFile } from './member-file';
import expected from './samples/expected.json';

const read = (text, mapping = undefined) => readMemberFile(Buffer.from(text), mapping);
const sample = (name) => readFileSync(new URL(`samples/${name}`, import.meta.url));
const ANA = { email: 'ana@example.com', displayName: 'Ana Ruiz', department: 'Sales', outcome: 'add' };

it.each(Object.entries(expected))('reads %s', (name, rows) => {
	expect(readMemberFile(sample(name)).rows.map((row) => ({ ...row, role: row.role ?? 'member' }))).toMatchObject(rows);
});

describe('the way a file was saved changes nothing', () => {
	it.each([
		['tabs', 'Name\tEmail\tDepartment\nAna Ruiz\tana@example.com\tSales'],
		['bars', 'Department|Name|Email\nSales|Ana Ruiz|ana@example.com'],
		["Excel's separator line", 'sep=;\r\nName;Email;Department\r\nAna Ruiz;ana@example.com;Sales\r\n'],
		['mixed line ends', 'Name,Email,Department\r\n\rAna Ruiz,ana@example.com,Sales\n'],
		['spaces around quotes', 'Name, Email, Department\n "Ana  Ruiz" , "ana@example.com", "Sales" \n'],
		[
			'a title with commas and a known word',
			'Staff, all sites, 2027, final\nDepartment:;All\n\nName;Email;Department\nAna Ruiz;ana@example.com;Sales'
		],
		['a header on every page', 'Name,Email,Department\nAna Ruiz,ana@example.com,Sales\nName,Email,Department'],
		['separators after the last cell', 'Name,Email,Department\nAna Ruiz,ana@example.com,Sales,,'],
		['an address pasted from a mail program', 'Name,Email,Department\nAna\u00a0Ruiz,Ana Ruiz <Ana@example.com>,Sales'],
		['a name only beside the address', 'Email,Department\n"""Ana Ruiz"" <ana@example.com>",Sales'],
		['German headers', 'Name;Vorname;E-Mail-Adresse;Abteilung\nRuiz;Ana;ana@example.com;Sales']
	])('%s', (_, text) => {
		expect(read(text).rows).toMatchObject([ANA]);
	});

	it('counts lines as an editor does', () => {
		const { rows } = read('Staff\n\nName,Email,Notes\nAna,ana@example.com,"two\nlines"\n\nBo,bo@example.com,');
		expect(rows.map(({ line }) => line)).toEqual([4, 7]);
	});
});

describe("other products' lists", () => {
	it.each([
		[
			'Microsoft 365',
			'Block credential,Department,Display name,First name,Last name,Licenses,Soft deletion time stamp,User principal name',
			'False,Sales,Ana Ruiz,Ana,Ruiz,E3,,ana@example.com',
			['True,,Bo,,,,,bo@example.com', 'False,,Cy,,,,2026-01-02,cy@example.com', 'False,,Eve,,,,,eve_example.org#EXT#@example.com']
		],
		[
			"Entra's bulk template",
			'version:v1.0\nName [displayName] Required,User name [userPrincipalName] Required,Initial password [passwordProfile] Required,Block sign in (Yes/No) [accountEnabled] Required,Department [department]',
			'Ana Ruiz,ana@example.com,hunter2,No,Sales',
			['Bo,bo@example.com,hunter2,Yes,', 'Example: Cy Dorn, cy@example.org, hunter2, No']
		],
		[
			"Okta's report",
			'user.id,user.status,user.login,user.firstName,user.lastName,user.email,user.department,role',
			'1,ACTIVE,aruiz,Ana,Ruiz,ana@example.com,Sales,admin',
			['2,DEPROVISIONED,bdahl,Bo,Dahl,bo@example.com,,']
		],
		[
			"Entra's template with examples in its headers",
			'Name (example: Cy Dorn) [displayName] *,User name (example: cy@example.org) [userPrincipalName] *,Department [department]',
			'Ana Ruiz,ana@example.com,Sales',
			[]
		],
		[
			"Exchange's mailboxes",
			'Display name,Email address,Department,Recipient type',
			'Ana Ruiz,ana@example.com,Sales,UserMailbox',
			['Info,info@example.com,,SharedMailbox']
		],
		[
			"Google's directory fields",
			'primaryEmail,name.givenName,name.familyName,suspended,isAdmin,organizations.0.department',
			'ana@example.com,Ana,Ruiz,False,True,Sales',
			['bo@example.com,Bo,Dahl,True,False,']
		],
		["Okta's password report", 'User,Login,Status,Department', 'Ana Ruiz,ana@example.com,ACTIVE,Sales', ['Bo Dahl,bo@example.com,SUSPENDED,']],
		[
			'a report with surnames first',
			'Employee #,"Last name, First name",Preferred Name,Work Email,Department,Termination Date',
			'7,"Ruiz, Ana",Ani,ana@example.com,Sales,2999-01-31',
			['8,"Dahl, Bo",,bo@example.com,,2020-01-31']
		],
		[
			'a report of workers, with a total',
			'Employee ID,Worker,Email - Primary Work,Department,Active Status',
			'7,Ana Ruiz,ana@example.com,Sales,Yes',
			['8,Bo Dahl,bo@example.com,,No', 'Total,2,,,']
		],
		[
			'a German report with legal names',
			'Vorname (bürgerlich);Nachname (bürgerlich);E-Mail;Abteilung;Status',
			'Ana;Ruiz;ana@example.com;Sales;Aktiv',
			['Bo;Dahl;bo@example.com;;Inaktiv']
		],
		[
			'an HR report',
			'Employee #,Legal First Name,Preferred First Name,Last Name,Email,Work Email,Manager Email,Department,Employment Status',
			'7,Anastasia,Ana,Ruiz,home@example.org,ana@example.com,boss@example.com,Sales,On leave',
			['8,Bo,,Dahl,,bo@example.com,,,Terminated']
		]
	])('%s', (_, header, active, inactive) => {
		const { rows } = read([header, active, ...inactive].join('\n'));
		expect(rows).toMatchObject([{ ...ANA, role: null }, ...inactive.map(() => ({ outcome: 'skip' }))]);
	});

	it.each([
		['job titles', ['Admin', 'Engineer', 'Driver']],
		["a meeting tool's roles", ['Admin', 'Owner', 'Member', 'Member']]
	])('%s never grant admin, and the rows say so', (_, roles) => {
		const { rows } = read(['Name,Email,Role', ...roles.map((role, index) => `P,p${index}@example.com,${role}`)].join('\n'));
		expect(rows).toMatchObject(roles.map((role) => ({ outcome: 'add', role: null, reason: expect.stringContaining(role) })));
	});

	it('never falls back to a private address', () => {
		expect(read('Name,Work email,Email\nAna,,home@example.org').rows).toMatchObject([{ outcome: 'error' }]);
	});

	it('lets no password out of a row whose cells have shifted', () => {
		const { rows } = read('Email,Name,Password,Department\nana@example.com,Ana Ruiz,swordfish,Sales\nzoe@example.com,Lenoir, Zoë,hunter2,');
		expect(rows).toMatchObject([ANA, { outcome: 'error', email: 'zoe@example.com' }]);
		expect(JSON.stringify(rows)).not.toContain('hunter2');
	});

	it('lets no password out, even when its column is chosen', () => {
		const text = 'Name,Email,Initial password\nAna,ana@example.com,hunter2';
		expect(JSON.stringify(read(text))).not.toContain('hunter2');
		expect(read(text, { email: 1, displayName: 2 })).toMatchObject({ rows: [], problem: expect.stringContaining('passwords') });
	});
});

describe('manual mapping', () => {
	it.each([
		['unknown headers', 'Who,Contact,Unit\nAna Ruiz,ana@example.com,Sales', /e-mail address/],
		['no header', 'Ana Ruiz,ana@example.com,Sales', /e-mail address/],
		['no name', 'Who,Email,Unit\nAna Ruiz,ana@example.com,Sales', /name/],
		['two addresses', 'Name,Email,Unit,E-mail\nAna Ruiz,ana@example.com,Sales,home@example.org', /2 \("Email"\) and 4 \("E-mail"\)/]
	])('settles %s', (_, text, problem) => {
		expect(read(text)).toMatchObject({ problem: expect.stringMatching(problem), rows: [] });
		expect(read(text, { displayName: 0, email: 1, department: 2 })).toMatchObject({ problem: null, rows: [ANA] });
	});

	it('keeps the stand-ins of the choices that it leaves alone', () => {
		const { mapping, rows } = readMemberFile(sample('entra-export.csv'));
		const remapped = readMemberFile(sample('entra-export.csv'), { ...mapping, department: undefined });
		expect(remapped.rows).toEqual(rows.map((row) => ({ ...row, department: null })));
	});
});

describe('faults', () => {
	it('sends only good rows, and only their details', () => {
		expect(importRowsOf(readMemberFile(sample('mistakes.csv')).rows)).toEqual([
			{ line: 2, email: 'ana.ruiz@example.com', displayName: 'Ana Ruiz', department: 'Sales', role: 'member' }
		]);
	});

	it('does not guess at a row whose cells have shifted', () => {
		const { rows } = read('Email,Name,Department\nzoe@example.com,Lenoir, Zoë,Finance');
		expect(rows).toMatchObject([{ outcome: 'error', reason: expect.stringContaining('more cells') }]);
	});

	it.each([
		['is empty', Buffer.from(' \n'), /empty/],
		['has only a header', Buffer.from('Name,Email\n'), /no rows/],
		['is not UTF-8', Buffer.from('Name,Email\nZoë,zoe@example.com', 'latin1'), /CSV UTF-8/],
		['has an open quote', Buffer.from('Name,Email\nBo,bo@example.com\n"Ana,ana@example.com\nCy,cy@example.com'), /Line 3/],
		['is too large', Buffer.alloc(LIMITS.importFileBytes + 1), /25 MB/],
		['has too many rows', Buffer.from(`Name,Email\n${'A,a@example.com\n'.repeat(LIMITS.importRows + 1)}`), /at most 25000 rows/]
	])('refuses a file that %s', (_, bytes, cause) => {
		expect(() => readMemberFile(bytes)).toThrow(cause);
	});
});
