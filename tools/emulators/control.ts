import { readFile } from 'node:fs/promises';
import { inRoot } from '../common/paths';
import { Problem } from '../common/problem';
import { DEMO_API_KEY, DEMO_PROJECT } from './plan';
import type { Ports } from './ports';
import { LOOPBACK } from './ports';

const PATIENCE_MS = 90_000;
const PROJECT_PATH = `/emulator/v1/projects/${DEMO_PROJECT}`;

interface Mail {
	email: string;
	requestType: string;
	oobCode: string;
	oobLink: string;
}

async function ask<Answer>(port: number, method: string, route: string, body?: object): Promise<Answer> {
	const response = await fetch(`http://${LOOPBACK}:${port}${route}`, {
		method,
		headers: { 'Content-Type': 'application/json' },
		body: JSON.stringify(body),
		signal: AbortSignal.timeout(PATIENCE_MS)
	}).catch(() => {
		throw new Problem(`The emulator did not answer ${method} ${route}. Stop the emulators and start them again.`);
	});
	if (!response.ok) throw new Problem(`The emulator refused ${method} ${route}: ${await response.text()}`);
	return (await response.json()) as Answer;
}

/** Real projects give one answer for an unknown address and a wrong password. The emulator has to be told to. */
export const protectFromEnumeration = (ports: Ports) =>
	ask(ports.auth, 'PATCH', `${PROJECT_PATH}/config`, { emailPrivacyConfig: { enableImprovedEmailPrivacy: true } });

/** The emulator sends no mail, but lists the links that have not been followed. */
export const unusedMails = async (ports: Pick<Ports, 'auth'>) =>
	(await ask<{ oobCodes: Mail[] }>(ports.auth, 'GET', `${PROJECT_PATH}/oobCodes`)).oobCodes;

export const setPassword = (ports: Pick<Ports, 'auth'>, { oobCode }: Mail, newPassword: string) =>
	ask(ports.auth, 'POST', `/identitytoolkit.googleapis.com/v1/accounts:resetPassword?key=${DEMO_API_KEY}`, { oobCode, newPassword });

export const shutDownFirestore = (ports: Ports) => ask(ports.firestore, 'POST', '/shutdown');

export const exportData = (ports: Ports, folder: string) => ask(ports.hub, 'POST', '/_admin/export', { path: folder });

/** Rejects with the compiler's words when the rules have a mistake. */
export async function loadRules(ports: Ports): Promise<void> {
	const content = await readFile(inRoot('firestore.rules'), 'utf8');
	await ask(ports.firestore, 'PUT', `${PROJECT_PATH}:securityRules`, { rules: { files: [{ name: 'firestore.rules', content }] } });
}

export async function reloadFunctions(ports: Ports): Promise<void> {
	await ask(ports.hub, 'PUT', '/functions/disableBackgroundTriggers');
	await ask(ports.hub, 'PUT', '/functions/enableBackgroundTriggers');
}
