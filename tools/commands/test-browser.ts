import { runCommand } from '../common/problem';
import { requireBrowser } from '../common/programs';
import { runInTerminal } from '../common/run';
import { withEmulators } from '../emulators/throwaway';

await runCommand(() => {
	requireBrowser();
	return withEmulators('test', ({ environment }) => runInTerminal('playwright', ['test', ...process.argv.slice(2)], environment));
});
