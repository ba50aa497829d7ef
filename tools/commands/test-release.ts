import { runCommand } from '../common/problem';
import { requireBrowser, requireJava } from '../common/programs';
import { runInTerminal } from '../common/run';

await runCommand(async () => {
	requireJava();
	requireBrowser();
	return (
		(await runInTerminal('npm', ['run', '-s', 'package'])) ||
		runInTerminal('playwright', ['test', '--config', 'tests/release', ...process.argv.slice(2)])
	);
});
