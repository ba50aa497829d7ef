import { execa } from 'execa';
import { existsSync } from 'node:fs';
import { readJson } from '../common/files';
import { inRoot } from '../common/paths';

export interface Counts {
	passed: number;
	failed: number;
}

export interface Outcome extends Counts {
	output: string;
}

export interface Step {
	name: string;
	command: [program: string, ...args: string[]];
	folder?: string;
	environment?: Record<string, string>;
	/** The JSON file in which a test runner counts its tests. A step without one counts as a single check. */
	report?: string;
	emulators?: 'test' | 'secondTest';
}

type JestReport = { numPassedTests: number; numFailedTests: number };
type PlaywrightReport = { stats: { expected: number; unexpected: number; flaky: number } };

async function countsIn(file: string): Promise<Counts> {
	if (!existsSync(file)) return { passed: 0, failed: 1 };
	const report = await readJson<JestReport | PlaywrightReport>(file);
	return 'stats' in report
		? { passed: report.stats.expected + report.stats.flaky, failed: report.stats.unexpected }
		: { passed: report.numPassedTests, failed: report.numFailedTests };
}

export async function runStep(step: Step, environment: Record<string, string>): Promise<Outcome> {
	const [program, ...args] = step.command;
	const result = await execa(program, args, {
		cwd: inRoot(step.folder ?? ''),
		env: { ...environment, ...step.environment },
		preferLocal: true,
		stdin: 'ignore',
		all: true,
		reject: false
	});
	const { passed, failed } = step.report ? await countsIn(step.report) : { passed: Number(!result.failed), failed: 0 };
	// A runner can fail with no failed test, as when a file does not load.
	return { passed, failed: Math.max(failed, Number(result.failed)), output: result.all || (result.shortMessage ?? '') };
}
