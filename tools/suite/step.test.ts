import path from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../tests/support/scratch-folder';
import { writeJson } from '../common/files';
import { runStep } from './step';

test.each([
	['Jest or Vitest', { numPassedTests: 5, numFailedTests: 2 }, 1, { passed: 5, failed: 2 }],
	['Playwright', { stats: { expected: 4, unexpected: 0, flaky: 0 } }, 0, { passed: 4, failed: 0 }],
	['a runner that fails with no failed test', { numPassedTests: 5, numFailedTests: 0 }, 1, { passed: 5, failed: 1 }],
	['a runner that leaves no report', undefined, 0, { passed: 0, failed: 1 }]
])('counts the tests of %s', async (name, written, exitCode, counts) => {
	const report = path.join(await scratchFolder(), 'report.json');
	if (written) await writeJson(report, written);
	expect(await runStep({ name, report, command: ['node', '-e', `process.exit(${exitCode})`] }, {})).toMatchObject(counts);
});
