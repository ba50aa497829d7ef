import pMap from 'p-map';
import { glob } from 'tinyglobby';
import { ROOT } from '../common/paths';
import { runCommand } from '../common/problem';
import { runInTerminal } from '../common/run';

await runCommand(async () => {
	const named = process.argv.slice(2);
	const projects = named.length > 0 ? named : await glob('{apps/*,libs/*,tools}/tsconfig.json', { cwd: ROOT });
	const exitCodes = await pMap(projects, (project) => runInTerminal('tsc', ['--project', project]), { concurrency: 1 });
	return Math.max(...exitCodes);
});
