import { mapValues, pick } from 'es-toolkit';
import path from 'node:path';
import { writeFunctionsSettings } from '../bundle/functions-settings';
import { writeJson, writeSecret } from '../common/files';
import type { EmulatorPlan } from './plan';
import { LOOPBACK } from './ports';

/**
 * The emulator queues the calls of all functions together, and forks a worker of about 150 MB for each concurrent call
 * of each. Its own limit of 50 can fill a laptop's memory; six leave room for a trigger and an upload beside the API.
 */
const CONCURRENT_CALLS = 6;

export async function writeFirebaseFiles(
	{ backend, folder, functionsFolder, ports }: EmulatorPlan,
	masterSecret: string,
	host: string
): Promise<void> {
	await writeJson(path.join(folder, 'firebase.json'), {
		firestore: {},
		functions: { source: path.relative(folder, functionsFolder) },
		emulators: {
			...mapValues(pick(ports, ['hub', 'logging', 'eventarc', 'tasks']), (port) => ({ host: LOOPBACK, port })),
			auth: { host, port: ports.auth },
			firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
			functions: { host, port: ports.functions },
			ui: { enabled: false },
			singleProjectMode: false
		}
	});
	const webOrigins = [ports.phone, ports.console].map((port) => `http://${LOOPBACK}:${port}`);
	await writeFunctionsSettings(functionsFolder, { region: backend.region, minInstances: 0, webOrigins });
	// Without this file the emulator would ask Google's Secret Manager.
	await writeSecret(path.join(functionsFolder, '.secret.local'), `BIM_MASTER_SECRET=${masterSecret}\n`);
}

/** The command fetches its message of the day unless it has a fresh one. */
export const writeFirebasePreferences = ({ folder }: EmulatorPlan) =>
	writeJson(path.join(folder, 'configstore/firebase-tools.json'), { motd: { fetched: Date.now() } });

/** Keeps the `firebase` command offline, and apart from the user's own login and other emulators. */
export function firebaseEnvironment({ folder, ports }: EmulatorPlan, temporaryFolder: string) {
	return {
		FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
		FUNCTIONS_DISCOVERY_TIMEOUT: '120',
		FUNCTIONS_EMULATOR_PARALLEL: process.env.FUNCTIONS_EMULATOR_PARALLEL ?? String(CONCURRENT_CALLS),
		FORCE_COLOR: undefined,
		GOOGLE_APPLICATION_CREDENTIALS: undefined,
		JAVA_TOOL_OPTIONS: `-Xmx${process.env.BIM_JAVA_HEAP ?? '1536m'} -XX:+UseSerialGC`,
		METADATA_SERVER_DETECTION: 'none',
		NO_UPDATE_NOTIFIER: '1',
		TMPDIR: temporaryFolder,
		// It announces itself to an editor's port, which may belong to any program.
		VSCODE_WEBHOOK_PORT: String(ports.hub),
		XDG_CONFIG_HOME: folder,
		npm_config_offline: 'true'
	};
}
