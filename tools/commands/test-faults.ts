import { rm } from 'node:fs/promises';
import { Problem, runCommand } from '../common/problem';
import { runInTerminal } from '../common/run';
import { planFor } from '../emulators/plan';
import { withEmulators } from '../emulators/throwaway';

/** Each has emulators of its own, since one kills the workers whose memory the other watches. */
const PARTS = [
	{ name: 'crashes', use: 'faults', program: 'playwright', args: ['test', '--config', 'tests/faults'] },
	{ name: 'endurance', use: 'endurance', program: 'vitest', args: ['run', '--config', 'tests/faults/vitest.config.ts'] }
] as const;

await runCommand(async () => {
	const [chosen, ...moreArgs] = process.argv.slice(2);
	const parts = PARTS.filter(({ name }) => !chosen || name === chosen);
	if (parts.length === 0) throw new Problem(`There is no part "${chosen}". Choose from: ${PARTS.map(({ name }) => name).join(', ')}.`);

	let exitCode = 0;
	for (const { use, program, args } of parts) {
		// An earlier run's workers noted their ids there, and those may belong to other programs by now.
		await rm(planFor(use).functionsFolder, { recursive: true, force: true });
		const partExitCode = await withEmulators(use, ({ environment }) => runInTerminal(program, [...args, ...moreArgs], environment), {
			functionsEntry: 'tests/faults/watched-functions.ts'
		});
		exitCode ||= partExitCode;
	}
	return exitCode;
});
