import { toMerged } from 'es-toolkit';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { bundleForNode, bundleFunctions } from '../bundle/node-bundle';
import { readJson, writeJson } from '../common/files';
import { inRoot } from '../common/paths';
import { WEB_APPS } from '../web/apps';
import { buildWeb, localWebBuild } from '../web/build';
import { lockVersions, writeReleaseManifest } from './manifest';

const COPIED = ['.npmrc', 'bim.config.example.json', 'docs', 'firestore.indexes.json', 'firestore.rules', 'tools/install.js'];

const COMMANDS = { start: 'tools/release/entries/start.ts', configure: 'tools/release/entries/configure.ts', bim: 'apps/cli/src/main.ts' };

// CommonJS packages inside a module bundle still expect these.
const COMMONJS_GLOBALS = `const require = process.getBuiltinModule('module').createRequire(import.meta.url), __dirname = import.meta.dirname;`;

/** Builds everything that a company deploys, and what `npm start` needs to run it on the emulators first. */
export async function assembleRelease(folder: string): Promise<void> {
	const inRelease = (...parts: string[]) => path.join(folder, ...parts);
	await rm(folder, { recursive: true, force: true });

	for (const file of COPIED) await cp(inRoot(file), inRelease(file), { recursive: true });
	await cp(inRoot('tools/release/README.md'), inRelease('README.md'));
	const firebaseSettings = await readJson<object>(inRoot('firebase.json'));
	await writeJson(inRelease('firebase.json'), toMerged(firebaseSettings, { functions: { source: 'functions' } }));

	await writeReleaseManifest(folder);
	await bundleFunctions(inRelease('functions'));
	await Promise.all([folder, inRelease('functions')].map(lockVersions));

	for (const [name, entry] of Object.entries(COMMANDS)) {
		await bundleForNode(entry, inRelease('tools/commands', `${name}.js`), { format: 'esm', banner: { js: COMMONJS_GLOBALS } });
	}
	for (const app of WEB_APPS) {
		await buildWeb(app, 'release', inRelease('web', app));
		await cp(await localWebBuild(app), inRelease('tools/local-web', app), { recursive: true });
	}
}
