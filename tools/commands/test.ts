import { clamp, difference, sumBy } from 'es-toolkit';
import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pMap from 'p-map';
import { writeText } from '../common/files';
import { Problem, runCommand } from '../common/problem';
import { requireBrowser, requireJava } from '../common/programs';
import { withEmulators } from '../emulators/throwaway';
import { prepareLoopbackGuard } from '../offline/loopback-guard';
import type { Counts, Outcome, Step } from '../suite/step';
import { runStep } from '../suite/step';
import { STEPS, SUITE_FOLDER } from '../suite/steps';

const tally = ({ passed, failed }: Counts) => `${passed} passed, ${failed} failed`;

function chooseSteps(names: string[]): Step[] {
	const known = STEPS.map(({ name }) => name);
	const [unknown] = difference(names, known);
	if (unknown) throw new Problem(`There is no step "${unknown}". The steps are ${known.join(', ')}.`);
	return STEPS.filter(({ name }) => names.length === 0 || names.includes(name));
}

async function runOffline(step: Step): Promise<Outcome> {
	if (step.emulators) return withEmulators(step.emulators, ({ environment }) => runStep(step, environment));
	const guard = await prepareLoopbackGuard(path.join(SUITE_FOLDER, step.name));
	const outcome = await runStep(step, { ...guard.environment, METADATA_SERVER_DETECTION: 'none' });
	await guard.verify();
	return outcome;
}

async function runAndReport(step: Step): Promise<Counts> {
	const startedAt = Date.now();
	const outcome = await runOffline(step).catch((error: Error) => ({ passed: 0, failed: 1, output: error.message }));
	await writeText(path.join(SUITE_FOLDER, `${step.name}.log`), outcome.output);
	if (outcome.failed > 0) console.log(outcome.output);
	const seconds = Math.round((Date.now() - startedAt) / 1000);
	console.log(
		`${outcome.failed > 0 ? 'FAIL' : 'ok  '} ${step.name.padEnd(9)} ${outcome.passed} of ${outcome.passed + outcome.failed} (${seconds} s)`
	);
	return outcome;
}

await runCommand(async () => {
	const steps = chooseSteps(process.argv.slice(2));
	if (steps.some(({ name }) => name === 'browser')) requireBrowser();
	if (steps.some(({ emulators }) => emulators)) requireJava();
	await rm(SUITE_FOLDER, { recursive: true, force: true });

	console.log(`Running ${steps.map(({ name }) => name).join(', ')}. Each step leaves its output in ${SUITE_FOLDER}.`);
	const counts = await pMap(steps, runAndReport, { concurrency: clamp(availableParallelism() - 1, 2, 4) });
	const total = { passed: sumBy(counts, ({ passed }) => passed), failed: sumBy(counts, ({ failed }) => failed) };
	console.log(`\n${tally(total)}`);
	return total.failed > 0 ? 1 : 0;
});
