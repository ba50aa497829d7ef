export const COMPANY_NAME = 'Larkfield Cycles';
export const DEMO_PASSWORD = 'larkfield-demo';

/** The first is the founding admin. */
export const STAFF = {
	amara: { displayName: 'Amara Nwosu', departmentName: 'Operations', role: 'admin' },
	henrik: { displayName: 'Henrik Dahl', departmentName: 'Operations', role: 'admin' },
	farid: { displayName: 'Farid Haddad', departmentName: 'Operations', role: 'member' },
	tomas: { displayName: 'Tomás Ribeiro', departmentName: 'Engineering', role: 'member' },
	yuki: { displayName: 'Yuki Hayashi', departmentName: 'Engineering', role: 'member' },
	oren: { displayName: 'Oren Weiss', departmentName: 'Engineering', role: 'member' },
	zoe: { displayName: 'Zoë Lambert', departmentName: 'Design', role: 'member' },
	kwame: { displayName: 'Kwame Boateng', departmentName: 'Design', role: 'member' },
	ishita: { displayName: 'Ishita Rao', departmentName: 'Sales', role: 'member' },
	callum: { displayName: 'Callum Reid', departmentName: 'Sales', role: 'member' },
	marta: { displayName: 'Marta Kowalska', departmentName: 'Support', role: 'member' },
	linh: { displayName: 'Linh Pham', departmentName: 'Support', role: 'member' }
} as const;

export type Person = keyof typeof STAFF;

export const EVERYONE = Object.keys(STAFF) as Person[];

export const emailOf = (name: string) => `${name}@larkfield.example`;

/** Invited, and yet to sign in. */
export const NEW_STARTER = { email: emailOf('noor'), displayName: 'Noor Siddiqui', departmentName: 'Support', role: 'member' } as const;

export const MOODS: [Person, score: number][] = [
	['zoe', 5],
	['oren', 4],
	['ishita', 5],
	['marta', 3],
	['farid', 4]
];
