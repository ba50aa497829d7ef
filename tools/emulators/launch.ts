import { attempt, attemptAsync, delay, omit } from 'es-toolkit';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Problem } from '../common/problem';
import { firebaseCommand, requireJava } from '../common/programs';
import { loadRules, protectFromEnumeration, shutDownFirestore } from './control';
import { firebaseEnvironment, writeFirebaseFiles, writeFirebasePreferences } from './firebase-setup';
import type { EmulatorPlan } from './plan';
import { DEMO_PROJECT } from './plan';
import { LOOPBACK, requireFreePorts } from './ports';

// The emulators live as long as this script, which ends with its input: however the launcher dies, they shut down cleanly.
const UNTIL_INPUT_ENDS = 'node -e "process.stdin.resume()"';
const READY_LINE = 'Running script:';
const FUNCTIONS_FAILED_LINE = 'Failed to load function definition';

export interface LaunchOptions {
	masterSecret: string;
	/** The address on which Auth, Firestore and Functions listen. */
	host?: string;
	/** More arguments for `firebase emulators:exec`. */
	flags?: string[];
	environment?: NodeJS.ProcessEnv;
}

export interface RunningEmulators {
	/** Resolves when they have stopped, for whatever reason. */
	ended: Promise<void>;
	stop: () => Promise<void>;
}

async function untilReady(logFile: string, hasEnded: () => boolean): Promise<void> {
	for (;;) {
		const log = await readFile(logFile, 'utf8');
		if (hasEnded() || log.includes(FUNCTIONS_FAILED_LINE)) throw new Problem(`${log}\nThe emulators did not start. Their log is above.`);
		if (log.includes(READY_LINE)) return;
		await delay(200);
	}
}

/** A `firebase` command that was killed leaves its workers and Firestore running, the latter on our port. */
async function endOrphans(processGroup: number, { ports }: EmulatorPlan): Promise<void> {
	attempt(() => process.kill(-processGroup));
	await attemptAsync(() => shutDownFirestore(ports));
}

/** Starts Auth, Firestore and Functions over the bundle that is in the plan's functions folder. */
export async function launchEmulators(plan: EmulatorPlan, options: LaunchOptions): Promise<RunningEmulators> {
	const { masterSecret, host = LOOPBACK, flags = [], environment } = options;
	requireJava();
	await requireFreePorts(Object.values(omit(plan.ports, ['phone', 'console'])));
	await writeFirebaseFiles(plan, masterSecret, host);
	await writeFirebasePreferences(plan);

	// Not below the project, because the workers' socket paths may be only about 100 characters long.
	const temporaryFolder = await mkdtemp(path.join(tmpdir(), 'bim-'));
	const log = await open(plan.logFile, 'w');
	const firebase = spawn(
		firebaseCommand(),
		['emulators:exec', UNTIL_INPUT_ENDS, '--only', 'auth,firestore,functions', '--project', DEMO_PROJECT, '--non-interactive', ...flags],
		{
			cwd: plan.folder,
			env: { ...process.env, ...firebaseEnvironment(plan, temporaryFolder), ...environment },
			stdio: ['pipe', log.fd, log.fd],
			// Out of Ctrl-C's reach, so that the launcher decides the order of stopping.
			detached: true
		}
	);
	const ended = once(firebase, 'exit').then(async ([, signal]) => {
		if (signal && firebase.pid) await endOrphans(firebase.pid, plan);
		await rm(temporaryFolder, { recursive: true, force: true });
	});
	const stop = () => {
		firebase.stdin?.end();
		return ended;
	};
	await log.close();

	try {
		await untilReady(plan.logFile, () => (firebase.exitCode ?? firebase.signalCode) !== null);
		await Promise.all([loadRules(plan.ports), protectFromEnumeration(plan.ports)]);
	} catch (error) {
		await stop();
		throw error;
	}
	return { ended, stop };
}
