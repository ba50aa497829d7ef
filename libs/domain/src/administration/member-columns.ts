import { foldText } from '../text/search';

export const MEMBER_COLUMNS = ['email', 'displayName', 'firstName', 'lastName', 'department', 'role', 'status'] as const;

export type MemberColumn = (typeof MEMBER_COLUMNS)[number];
/** Which of a file's columns, counted from 0, holds each detail. */
export type ColumnMapping = Partial<Record<MemberColumn, number>>;

/** A header without its case, accents and punctuation, a prefix such as Okta's `user.`, or a note such as `[Required]`. */
export const headerKey = (header: string) =>
	foldText(header.slice(0, 200))
		.replace(/^(user|profile|name|organizations\.0)\./, '')
		.replace(/\[[^\]]*\]|\((yes\/no|utc|example:[^)]*)\)|\b(required|optional)\b/g, '')
		.replace('#', 'number')
		.replace(/[^\p{L}\p{N}]/gu, '');

const keys = (list: string) => list.trim().split(/\s+/);

/** Sign-in names, which stand in for an address that a row lacks. */
export const LOGIN_HEADERS = keys('userprincipalname upn login username');
/** The whole name, except beside a first name and no last name. */
export const BARE_NAME_HEADERS = keys('name nom naam nome nombre');
/** The name only where no other column gives one, since elsewhere they hold a nickname or a code. */
export const LOOSE_NAME_HEADERS = keys('worker employee person user mitarbeiter preferredname');
/** Their cells read "Ruiz, Ana". */
export const SURNAME_FIRST_HEADERS = keys('lastnamefirstname namelastfirst employeenamelastfirst');

export const STATUS_HEADERS = {
	inWords: keys(`status statut estado accountstatus userstatus newstatus employmentstatus employeestatus workerstatus positionstatus
		usertype accounttype membertype recipienttype`),
	trueWhenActive: keys('accountenabled enabled active isactive activestatus'),
	trueWhenInactive: keys('blockcredential blocksignin signinblocked suspended disabled deactivated archived deleted isdeleted terminated isbot'),
	filledWhenInactive: keys('softdeletiontimestamp deleteddate deleteddatetime deactivateddate terminationdate')
};

/** The headers that name each detail, in ranks from best to worst. Two columns of the best rank present are ambiguous. */
export const HEADER_RANKS: Record<Exclude<MemberColumn, 'status'>, string[][]> = {
	email: [
		keys(`workemail workemailaddress emailwork emailaddresswork emailprimarywork primaryworkemail workcontactworkemail
			businessemail businessemailaddress companyemail corporateemail officeemail primaryemail primaryemailaddress primarysmtpaddress`),
		keys(`email emailaddress emailid mail mailaddress useremail employeeemail memberemail emailadresse emailadres adresseemail
			adressemail courriel correo correoelectronico`)
	],
	displayName: [
		keys('displayname anzeigename'),
		keys('fullname employeename workername staffname membername realname firstnamelastname namepreferred nomcomplet nombrecompleto'),
		BARE_NAME_HEADERS,
		keys('legalname fulllegalname namelegal payrollname'),
		SURNAME_FIRST_HEADERS
	],
	firstName: [
		keys('firstname givenname forename vorname prenom voornaam'),
		keys('preferredfirstname firstnamepreferred preferrednamefirstname'),
		keys('legalfirstname firstnamelegal legalnamefirstname vornameburgerlich first')
	],
	lastName: [
		keys('lastname surname familyname nachname nomdefamille achternaam apellido apellidos'),
		keys('preferredlastname lastnamepreferred preferrednamelastname'),
		keys('legallastname lastnamelegal legalnamelastname nachnameburgerlich last')
	],
	department: [keys('department departmentname dept homedepartment abteilung departement departamento afdeling'), keys('team')],
	role: [keys('role')]
};

/** Columns that only other products' user lists have. */
export const VENDOR_HEADERS = keys(`userprincipalname objectid accountenabled blockcredential blocksignin licenses orgunitpath
	billingactive has2fa userid username login usertype accounttype`);

const KNOWN_HEADERS = new Set([
	...Object.values(HEADER_RANKS).flat(2),
	...Object.values(STATUS_HEADERS).flat(),
	...LOGIN_HEADERS,
	...LOOSE_NAME_HEADERS
]);

export const isKnownHeader = (header: string) => KNOWN_HEADERS.has(headerKey(header));
export const isPasswordHeader = (header: string) => /passw|passcode|pwd|secret|kennwort|motdepasse|contrasena|wachtwoord/.test(headerKey(header));
