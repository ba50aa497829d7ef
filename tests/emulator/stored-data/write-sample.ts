// Adds a sample of what this release stores. Samples are never rewritten, since later releases must open them all.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { withEmulators } from '../../../tools/emulators/throwaway';

const { version } = JSON.parse(await readFile('package.json', 'utf8'));
const folder = new URL(`samples/${version}/`, import.meta.url);
await mkdir(folder);

await withEmulators('test', async ({ environment }) => {
	Object.assign(process.env, environment);
	const { makeSample } = await import('./make-sample');
	const { backup, ...parts } = await makeSample();
	await writeFile(new URL('server.backup', folder), backup);
	for (const [name, part] of Object.entries(parts)) await writeFile(new URL(`${name}.json`, folder), `${JSON.stringify(part, null, '\t')}\n`);
});
process.exit();
