import { uniqBy } from 'es-toolkit';
import { execaSync } from 'execa';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const REPORTS_FILE = path.join(path.dirname(process.env.BIM_EMULATOR_LOG), 'functions/workers.log');

/** What the function workers of this run's emulators have said of themselves, oldest first. */
export const workerReports = () =>
	readFileSync(REPORTS_FILE, 'utf8')
		.trim()
		.split('\n')
		.map((line) => JSON.parse(line));

// The id of a worker that has ended may have passed to another program, whose parent is then not our emulator.
const isStillOurs = ({ pid, ppid }) => Number(execaSync({ reject: false })`ps -o ppid= -p ${pid}`.stdout) === ppid;

/** Sends SIGKILL to every worker of one function. The emulator starts another at the next call. */
export function killWorkers(functionName) {
	const workers = uniqBy(workerReports(), ({ pid }) => pid).filter((worker) => worker.name === functionName && isStillOurs(worker));
	if (workers.length === 0) throw new Error(`No worker of ${functionName} is running.`);
	for (const { pid } of workers) process.kill(pid, 'SIGKILL');
}
