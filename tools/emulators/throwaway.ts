import type { BackendConfig } from '@bim/domain';
import { attempt } from 'es-toolkit';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions } from '../bundle/node-bundle';
import { readJson, writeJson } from '../common/files';
import type { LoopbackGuard } from '../offline/loopback-guard';
import { prepareLoopbackGuard } from '../offline/loopback-guard';
import { loadRules, reloadFunctions } from './control';
import { fetchFirestoreEmulator } from './firestore-download';
import { launchEmulators } from './launch';
import type { EmulatorPlan } from './plan';
import { environmentFor, planFor } from './plan';
import type { Ports, Use } from './ports';

export interface ThrowawayEmulators {
	backend: BackendConfig;
	ports: Ports;
	/** For child processes, or for `Object.assign(process.env, …)` before importing the test helpers. */
	environment: Record<string, string>;
}

interface Owner {
	pid: number;
	masterSecret: string;
}

const ownerFile = ({ folder }: EmulatorPlan) => path.join(folder, 'owner.json');

/** The process that has these emulators running, if one has. */
export async function ownerOf(plan: EmulatorPlan): Promise<Owner | undefined> {
	if (!existsSync(ownerFile(plan))) return undefined;
	const owner = await readJson<Owner>(ownerFile(plan));
	const [isGone] = attempt(() => process.kill(owner.pid, 0));
	return isGone ? undefined : owner;
}

async function start(plan: EmulatorPlan, bundle: () => Promise<void>, guard: LoopbackGuard) {
	const masterSecret = randomBytes(32).toString('base64url');
	await fetchFirestoreEmulator(plan);
	await bundle();
	const { stop } = await launchEmulators(plan, { masterSecret, environment: guard.environment });
	await writeJson(ownerFile(plan), { pid: process.pid, masterSecret } satisfies Owner);
	return { masterSecret, release: () => stop().then(() => rm(ownerFile(plan))) };
}

async function borrow(plan: EmulatorPlan, bundle: () => Promise<void>, { masterSecret }: Owner) {
	const readBundle = () => readFile(path.join(plan.functionsFolder, 'index.js'), 'utf8');
	const loaded = await readBundle();
	await bundle();
	if (loaded !== (await readBundle())) await reloadFunctions(plan.ports);
	await loadRules(plan.ports);
	return { masterSecret, release: undefined };
}

/**
 * Does some work on emulators whose data is thrown away, and fails if any process reached past loopback meanwhile.
 * Emulators already running for this use are brought up to date and left running.
 */
export async function withEmulators<Result>(
	use: Exclude<Use, 'start'>,
	work: (emulators: ThrowawayEmulators) => Promise<Result>,
	{ functionsEntry }: { functionsEntry?: string } = {}
): Promise<Result> {
	const plan = planFor(use);
	const guard = await prepareLoopbackGuard(plan.folder);
	const bundle = () => bundleFunctions(plan.functionsFolder, { entry: functionsEntry, preload: guard.preload });
	const owner = await ownerOf(plan);
	const { masterSecret, release } = await (owner ? borrow(plan, bundle, owner) : start(plan, bundle, guard));
	try {
		const result = await work({ ...plan, environment: { ...environmentFor(plan, masterSecret), ...guard.environment } });
		await guard.verify();
		return result;
	} finally {
		await release?.();
	}
}
