import { backendConfigSchema, backendOf, DEPLOYMENT_FILE, isDemoProject, readDeployment, Refusal, webOriginsOf } from '@bim/domain';
import type { Command } from 'commander';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { typedPath } from '../arguments';
import type { Server } from '../connect';
import { connect } from '../connect';
import type { Check } from '../doctor/probes';
import { probesOf } from '../doctor/probes';
import { EXIT_CODES } from '../exit';

/** The local stack shifts all its ports together, and Functions' is this far from Firestore's. */
const FUNCTIONS_PORT_DISTANCE = 5001 - 8080;

async function report(name: string, check: Check): Promise<boolean> {
	const fault = await check().catch((error: Error) => error.message);
	console.log(fault ? `FAULT  ${name}\n${fault.replace(/^/gm, '       ')}` : `ok     ${name}`);
	if (fault) process.exitCode = EXIT_CODES.faultFound;
	return !fault;
}

function localBackend() {
	const firestore = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
	const auth = new URL(`http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`);
	const ports = { auth: Number(auth.port), firestore: Number(firestore.port), functions: Number(firestore.port) + FUNCTIONS_PORT_DISTANCE };
	return backendConfigSchema.parse({ projectId: process.env.GCLOUD_PROJECT, apiKey: 'any', emulators: { host: firestore.hostname, ...ports } });
}

async function checkMasterSecret(server: Server): Promise<undefined> {
	server.masterKeys();
	for (const org of await server.allOrgs()) await server.freshKeyring(org);
}

async function doctor(namedFile: string | undefined, _options: object, command: Command): Promise<void> {
	const { project } = command.optsWithGlobals<{ project?: string }>();
	const isLocal = project ? isDemoProject(project) : !namedFile && !existsSync(DEPLOYMENT_FILE);

	if (isLocal) {
		await connect(command);
		console.log(`Checking the local stack. To check a deployment, name its ${DEPLOYMENT_FILE}.`);
		for (const probe of probesOf(localBackend(), [])) await report(...probe);
	} else {
		const file = namedFile ?? DEPLOYMENT_FILE;
		if (!existsSync(file)) throw new Refusal('invalid', `There is no file ${file}.`);
		const read = async () => readDeployment(await readFile(file, 'utf8'));
		if (!(await report(`${file} is valid`, async () => void (await read())))) return;

		const deployment = await read();
		if (!project) return console.log(`Add --project ${deployment.projectId} to check the deployed project too.`);
		if (project !== deployment.projectId) throw new Refusal('invalid', `${file} is for the project ${deployment.projectId}, not ${project}.`);
		for (const probe of probesOf(backendOf(deployment), webOriginsOf(deployment))) await report(...probe);
	}
	await report("The master secret opens every organisation's keys", async () => checkMasterSecret(await connect(command)));
}

export function addDoctorCommand(program: Command): void {
	program
		.command('doctor')
		.description('check a configuration file and, with --project, the deployment; with neither, the local stack')
		.argument('[file]', `the configuration (default: ${DEPLOYMENT_FILE})`, typedPath)
		.action(doctor);
}
