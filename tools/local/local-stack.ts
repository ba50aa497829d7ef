import { MINUTE_MS, SECOND_MS } from '@bim/domain';
import { sweep } from '@bim/server';
import { Problem } from '../common/problem';
import { requireJava } from '../common/programs';
import { untilInterrupted } from '../common/signals';
import { createDemo } from '../demo/create-demo';
import { exportData } from '../emulators/control';
import { launchEmulators } from '../emulators/launch';
import type { EmulatorPlan } from '../emulators/plan';
import { environmentFor } from '../emulators/plan';
import { requireFreePorts } from '../emulators/ports';
import type { WebApp } from '../web/apps';
import { serveWeb } from '../web/serve';
import { DataFolder } from './data-folder';
import { mailPrinter } from './mail-printer';
import { PASSWORD_ROUTE, passwordPage } from './password-page';
import { readyNotice } from './ready-notice';
import { repeat } from './repeat';

const SAVE_EVERY_MS = 30 * SECOND_MS;

/** A checkout builds these from source, and a release archive has them ready. */
interface Builds {
	putFunctionsIn: (folder: string) => Promise<void>;
	webFolderOf: (app: WebApp) => Promise<string>;
}

async function startBackend(plan: EmulatorPlan, builds: Builds, data: DataFolder, host?: string) {
	const masterSecret = await data.masterSecret();
	const snapshot = await data.latestSnapshot();
	await builds.putFunctionsIn(plan.functionsFolder);
	const emulators = await launchEmulators(plan, { masterSecret, host, flags: snapshot ? ['--import', snapshot] : [] });
	Object.assign(process.env, environmentFor(plan, masterSecret));

	const save = () => data.saveSnapshot((folder) => exportData(plan.ports, folder));
	if (!snapshot) {
		console.log('Creating the demo organisation…');
		await createDemo(plan.backend);
		await save();
	}
	return { ...emulators, save };
}

/** Runs the whole product on this computer until it is interrupted. `host` is where the emulators listen. */
export async function runLocalStack(plan: EmulatorPlan, builds: Builds, host?: string): Promise<void> {
	const { ports } = plan;
	requireJava();
	await requireFreePorts(Object.values(ports));

	console.log('Starting the emulators and preparing the apps. The first time takes a minute or two…');
	const data = new DataFolder();
	const [backend, phoneFolder, consoleFolder] = await Promise.all([
		startBackend(plan, builds, data, host),
		builds.webFolderOf('phone'),
		builds.webFolderOf('console')
	]);
	const interrupted = untilInterrupted();
	const app = await serveWeb(phoneFolder, plan.backend, { port: ports.phone, routes: { [PASSWORD_ROUTE]: passwordPage(ports) } });
	const adminConsole = await serveWeb(consoleFolder, plan.backend, { port: ports.console });
	console.log(readyNotice(plan, { appUrl: app.url, consoleUrl: adminConsole.url, dataFolder: data.path }));

	const chores = new AbortController();
	const saving = repeat('Saving the data', SAVE_EVERY_MS, chores.signal, backend.save);
	void repeat('Reading the mail', SECOND_MS, chores.signal, mailPrinter(ports, app.url));
	// The emulator runs no schedules.
	void repeat('The sweep', MINUTE_MS, chores.signal, sweep);

	const hasCrashed = await Promise.race([interrupted.then(() => false), backend.ended.then(() => true)]);
	chores.abort();
	if (hasCrashed) throw new Problem(`The emulators stopped by themselves (see ${plan.logFile}). Start again to go on from the last save.`);

	console.log('\nSaving the data and stopping…');
	await saving.then(backend.save).finally(backend.stop);
}
