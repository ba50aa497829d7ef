import pMap from 'p-map';
import { runCommand } from '../common/problem';
import { runInTerminal } from '../common/run';

/** Between them these hold all source, and the apps check the libraries that they use without Node's types. */
const EVERYTHING = ['.', 'apps/console', 'apps/phone'];

await runCommand(async () => {
	const named = process.argv.slice(2);
	const check = (project: string) => runInTerminal('tsc', ['--project', project]);
	return Math.max(...(await pMap(named.length > 0 ? named : EVERYTHING, check, { concurrency: 1 })));
});
