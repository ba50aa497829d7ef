import path from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { scratchFolder } from '../../tests/support/scratch-folder';
import { writeText } from './files';
import { firebaseCommand, requireBrowser, requireJava } from './programs';

afterEach(() => vi.unstubAllEnvs());

test('a missing Java or browser gets one line that says what to do', async () => {
	vi.stubEnv('PATH', await scratchFolder());
	vi.stubEnv('BIM_BROWSER', 'no-such-browser');
	expect(requireJava).toThrow(/^.*install Java.*$/);
	expect(requireBrowser).toThrow(/^.*set BIM_BROWSER.*$/);
});

test("an installed firebase command comes before the project's own", async () => {
	const folder = await scratchFolder();
	const [own, installed] = ['node_modules/.bin', 'bin'].map((bin) => path.join(folder, bin));
	for (const bin of [own, installed]) await writeText(path.join(bin, 'firebase'), '');
	vi.stubEnv('PATH', [own, installed].join(path.delimiter));
	expect(firebaseCommand()).toBe(path.join(installed, 'firebase'));
});
