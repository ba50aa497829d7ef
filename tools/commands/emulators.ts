import { delay } from 'es-toolkit';
import { Problem, runCommand } from '../common/problem';
import { untilInterrupted } from '../common/signals';
import { planFor } from '../emulators/plan';
import { ownerOf, withEmulators } from '../emulators/throwaway';

await runCommand(async () => {
	const plan = planFor('test');
	const owner = await ownerOf(plan);
	if (process.argv[2] === 'stop') {
		if (owner) process.kill(owner.pid);
		while (await ownerOf(plan)) await delay(200);
		return;
	}
	if (owner) throw new Problem('The test emulators are running already.');
	await withEmulators('test', () => {
		console.log(`The test emulators are ready, and log to ${plan.logFile}. Stop them with Ctrl-C or \`npm run emulators -- stop\`.`);
		return untilInterrupted();
	});
});
