import { appendFileSync } from 'node:fs';
import { liveHeap } from './live-heap';

export * from '../../apps/functions/src';

const REPORT_EVERY_MS = 20_000;

// Each worker says who it is and what it holds in the functions' folder, where `workers.ts` reads it.
function report() {
	const { pid, ppid, env } = process;
	const note = { pid, ppid, name: env.FUNCTION_TARGET, at: Date.now(), heap: liveHeap(), resident: process.memoryUsage.rss() };
	appendFileSync('workers.log', `${JSON.stringify(note)}\n`);
}

if (process.env.FUNCTION_TARGET) {
	report();
	setInterval(report, REPORT_EVERY_MS).unref();
}
