import { pick } from 'es-toolkit';
import type { BuildOptions } from 'esbuild';
import { build } from 'esbuild';
import path from 'node:path';
import { readJson, writeJson } from '../common/files';
import { inRoot, ROOT } from '../common/paths';

/** Left out of the bundles: Firebase must load its own packages, and sharp is native code. */
const RUNTIME_PACKAGES = ['@google-cloud/firestore', 'firebase-admin', 'firebase-functions', 'sharp'];

export async function runtimeDependencies(): Promise<Record<string, string>> {
	const { dependencies } = await readJson<{ dependencies: Record<string, string> }>(inRoot('libs/server/package.json'));
	return pick(dependencies, RUNTIME_PACKAGES);
}

export async function bundleForNode(entry: string, outfile: string, options: BuildOptions = {}): Promise<void> {
	await build({
		absWorkingDir: ROOT,
		entryPoints: [entry],
		outfile,
		bundle: true,
		platform: 'node',
		target: 'node20',
		format: 'cjs',
		external: RUNTIME_PACKAGES,
		logLevel: 'silent',
		...options
	});
}

// The process in which the emulator lists the functions inherits no environment, so the bundle has to say this itself.
const NO_METADATA_SERVER = `if (process.env.FUNCTIONS_EMULATOR) process.env.METADATA_SERVER_DETECTION = 'none';`;

/** Writes a folder that Firebase can deploy or emulate, with the workspace's libraries inlined. */
export async function bundleFunctions(folder: string, { entry = 'apps/functions/src/index.ts', preload = '' } = {}): Promise<void> {
	const banner = ['"use strict";', NO_METADATA_SERVER, preload ? `require(${JSON.stringify(preload)});` : ''].join('\n');
	await bundleForNode(entry, path.join(folder, 'index.js'), { banner: { js: banner } });
	await writeJson(path.join(folder, 'package.json'), {
		name: 'bim-functions',
		private: true,
		main: 'index.js',
		engines: { node: '22' },
		dependencies: await runtimeDependencies()
	});
}
