import { runCommand } from '../common/problem';
import { runInTerminal } from '../common/run';
import { withEmulators } from '../emulators/throwaway';

await runCommand(() =>
	withEmulators('test', ({ environment }) => runInTerminal('vitest', ['run', '--project', 'emulator', ...process.argv.slice(2)], environment))
);
