import path from 'node:path';
import { inCache } from '../common/paths';
import { EXPO_SETTINGS } from '../web/build';
import type { Step } from './step';

export const SUITE_FOLDER = inCache('suite');

const reportOf = (name: string) => path.join(SUITE_FOLDER, `${name}.json`);

const vitest = (name: string): Step => ({
	name,
	command: ['vitest', 'run', '--project', name, '--reporter=default', '--reporter=json', `--outputFile=${reportOf(name)}`],
	report: reportOf(name)
});

// Hermes has no compiler for Linux on Arm.
const BYTECODE_FLAGS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Slowest first, so that the last to start end soon. */
export const STEPS: Step[] = [
	{
		name: 'browser',
		command: ['playwright', 'test', '--forbid-only', '--reporter=list,json'],
		environment: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportOf('browser') },
		report: reportOf('browser'),
		emulators: 'secondTest'
	},
	{ ...vitest('emulator'), emulators: 'test' },
	{
		name: 'screens',
		command: ['jest', '--runInBand', '--json', `--outputFile=${reportOf('screens')}`],
		folder: 'apps/phone',
		report: reportOf('screens')
	},
	{
		name: 'bundles',
		command: ['expo', 'export', '-p', 'ios', '-p', 'android', '--max-workers', '2', '--output-dir', inCache('native'), ...BYTECODE_FLAGS],
		folder: 'apps/phone',
		environment: EXPO_SETTINGS
	},
	{ name: 'types', command: ['npm', 'run', '-s', 'typecheck'] },
	vitest('unit'),
	{ name: 'lint', command: ['npm', 'run', '-s', 'lint'] },
	{ name: 'format', command: ['prettier', '--check', '--cache', '.'] },
	{ name: 'unused', command: ['knip'] }
];
