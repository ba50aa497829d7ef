import { isDemoProject, Refusal, SECOND_MS } from '@bim/domain';
import type * as ServerLibrary from '@bim/server';
import type { Command } from 'commander';
import { Option } from 'commander';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

export type Server = typeof ServerLibrary;

const LOCAL = { project: 'demo-bim', authPort: 9099, firestorePort: 8080 };

async function aimAtLocalStack(project: string): Promise<void> {
	const { env } = process;
	const hostAt = (port: number) => `127.0.0.1:${port + Number(env.BIM_PORT_OFFSET ?? 0)}`;
	env.GCLOUD_PROJECT = project;
	env.METADATA_SERVER_DETECTION = 'none';
	env.FIREBASE_AUTH_EMULATOR_HOST ||= hostAt(LOCAL.authPort);
	env.FIRESTORE_EMULATOR_HOST ||= hostAt(LOCAL.firestorePort);

	// The Firestore SDK would retry a closed port for minutes.
	await fetch(`http://${env.FIRESTORE_EMULATOR_HOST}/`, { signal: AbortSignal.timeout(20 * SECOND_MS) })
		.then((response) => response.text())
		.catch(() => {
			throw new Refusal('misconfigured', `No local stack answers at ${env.FIRESTORE_EMULATOR_HOST}. Run "npm start", or pass --project.`);
		});

	const secretFile = path.resolve(env.BIM_DATA_DIR ?? '.data', 'master-secret');
	env.BIM_MASTER_SECRET ??= await readFile(secretFile, 'utf8').catch(() => {
		throw new Refusal(
			'misconfigured',
			`The master secret is missing from ${secretFile}. Set BIM_DATA_DIR as for "npm start", or BIM_MASTER_SECRET.`
		);
	});
}

function aimAtProject(project: string): void {
	const leftover = ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST'].find((name) => process.env[name]);
	if (leftover) throw new Refusal('misconfigured', `${leftover} points at an emulator. Unset it to work on the project ${project}.`);
	process.env.GCLOUD_PROJECT = project;
}

/** Loads the server library, aimed where the command line says. It loads late so that commands without a server start fast. */
export async function connect(command: Command): Promise<Server> {
	const { project = LOCAL.project } = command.optsWithGlobals<{ project?: string }>();
	if (isDemoProject(project)) await aimAtLocalStack(project);
	else aimAtProject(project);
	return import('@bim/server');
}

export const orgOption = () => new Option('--org <id>', 'the organisation, by id or name; not needed when there is only one');

/** Connects, and finds the organisation that the command's `orgOption` names. */
export async function connectToOrg(command: Command): Promise<{ server: Server; org: ServerLibrary.Org }> {
	const server = await connect(command);
	const { org: wanted } = command.opts<{ org?: string }>();
	const matches = (await server.listOrganisations()).filter(({ id, name }) => wanted === undefined || wanted === id || wanted === name);

	const [match, rival] = matches;
	if (!match) throw new Refusal('invalid', wanted ? `There is no organisation "${wanted}". See "bim org list".` : 'There is no organisation yet.');
	if (rival) throw new Refusal('invalid', `${matches.length} organisations match. Pass --org with an id from "bim org list".`);
	return { server, org: new server.Org(match.id) };
}
