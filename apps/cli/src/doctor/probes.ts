import type { BackendConfig } from '@bim/domain';
import { functionsUrl, SECOND_MS } from '@bim/domain';
import { randomUUID } from 'node:crypto';

/** Resolves to what is wrong and how to put it right, or to nothing. */
export type Check = () => Promise<string | undefined>;

const ask = (url: string, init?: RequestInit) => fetch(url, { ...init, signal: AbortSignal.timeout(60 * SECOND_MS) });

const post = (url: string, body: object, headers?: object) =>
	ask(url, { method: 'POST', headers: { 'Content-Type': 'application/json', ...headers }, body: JSON.stringify(body) });

const ADVICE_BY_SIGN_IN_ERROR: Record<string, string> = {
	EMAIL_NOT_FOUND: 'Turn on e-mail enumeration protection in the Authentication settings.',
	PASSWORD_LOGIN_DISABLED: 'Turn on the Email/Password sign-in method.',
	CONFIGURATION_NOT_FOUND: 'Set up Authentication in the Firebase console.'
};

async function checkSignIn({ apiKey, emulators }: BackendConfig, appOrigin?: string) {
	const prefix = emulators ? `http://${emulators.host}:${emulators.auth}/` : 'https://';
	const stranger = { email: `${randomUUID()}@example.com`, password: randomUUID() };
	const url = `${prefix}identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${apiKey}`;
	const response = await post(url, stranger, appOrigin ? { Referer: `${appOrigin}/` } : {});
	const { error } = (await response.json()) as { error: { message: string } };
	return error.message === 'INVALID_LOGIN_CREDENTIALS' ? undefined : (ADVICE_BY_SIGN_IN_ERROR[error.message] ?? error.message);
}

async function checkRules({ projectId, emulators }: BackendConfig) {
	const origin = emulators ? `http://${emulators.host}:${emulators.firestore}` : 'https://firestore.googleapis.com';
	const response = await ask(`${origin}/v1/projects/${projectId}/databases/(default)/documents/orgs?pageSize=1`);
	if (response.status === 403) return undefined;
	return response.ok
		? 'Anyone can read the database. Deploy firestore.rules.'
		: `Firestore answered ${response.status}. Create the default database.`;
}

async function checkApi(backend: BackendConfig) {
	const response = await post(`${functionsUrl(backend)}/api`, { data: {} });
	if ((await response.text()).includes('"signedOut"')) return undefined;
	return `${response.url} answered ${response.status}. Deploy the functions to ${backend.region}, and let all users invoke them.`;
}

async function checkOrigin(backend: BackendConfig, origin: string) {
	const { headers } = await ask(`${functionsUrl(backend)}/api`, {
		method: 'OPTIONS',
		headers: { Origin: origin, 'Access-Control-Request-Method': 'POST' }
	});
	return headers.get('Access-Control-Allow-Origin') === origin ? undefined : 'Run "npm run configure" and deploy the functions again.';
}

/** What can be learned about a backend without credentials. Nothing is written. */
export const probesOf = (backend: BackendConfig, webOrigins: string[]): [name: string, Check][] => [
	['Password sign-in is on, and does not reveal who has an account', () => checkSignIn(backend, webOrigins[0])],
	['Firestore refuses strangers', () => checkRules(backend)],
	['The API answers', () => checkApi(backend)],
	...webOrigins.map((origin): [string, Check] => [`The API accepts pages from ${origin}`, () => checkOrigin(backend, origin)])
];
