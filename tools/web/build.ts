import { DAY_MS } from '@bim/domain';
import { execa } from 'execa';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, rm, stat } from 'node:fs/promises';
import { glob } from 'tinyglobby';
import { inCache, inRoot, ROOT } from '../common/paths';
import { Problem } from '../common/problem';
import type { WebApp } from './apps';

export const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

const BUILDERS = {
	phone: { program: 'expo', args: ['export', '--platform', 'web', '--max-workers', '2', '--output-dir'] },
	console: { program: 'vite', args: ['build', '--emptyOutDir', '--outDir'] }
};

/** Only a `local` build accepts the emulators. Neither kind names a server: `withPageSettings` adds that. */
export async function buildWeb(app: WebApp, kind: 'local' | 'release', folder: string): Promise<void> {
	const { program, args } = BUILDERS[app];
	const { failed, all } = await execa(program, [...args, folder], {
		cwd: inRoot('apps', app),
		env: { ...EXPO_SETTINGS, NODE_ENV: 'production', EXPO_PUBLIC_BIM_BUILD: kind, VITE_BIM_BUILD: kind },
		preferLocal: true,
		all: true,
		reject: false
	});
	if (failed) throw new Problem(`${all}\nThe web build of apps/${app} failed.`);
}

async function hashOfSources(app: WebApp): Promise<string> {
	const files = await glob([`apps/${app}/**`, 'libs/**', 'package-lock.json', 'tools/web/build.ts'], {
		cwd: ROOT,
		ignore: ['**/{node_modules,dist}/**', 'apps/phone/{ios,android}/**', 'libs/server/**', '**/*.{test.ts,test.tsx,tsbuildinfo,log}']
	});
	const hash = createHash('sha256');
	for (const file of files.sort()) hash.update(file).update(await readFile(inRoot(file)));
	return hash.digest('hex').slice(0, 16);
}

async function removeOldBuilds(app: WebApp): Promise<void> {
	for (const folder of await glob(`${app}-*`, { cwd: inCache('web'), onlyDirectories: true, expandDirectories: false, absolute: true })) {
		if ((await stat(folder)).mtimeMs < Date.now() - 3 * DAY_MS) await rm(folder, { recursive: true });
	}
}

/** The folder of a local build of today's sources, which is made only if there is none yet. */
export async function localWebBuild(app: WebApp): Promise<string> {
	const folder = inCache('web', `${app}-${await hashOfSources(app)}`);
	if (existsSync(folder)) return folder;

	await removeOldBuilds(app);
	const unfinished = `${folder}.${process.pid}`;
	await buildWeb(app, 'local', unfinished);
	await (existsSync(folder) ? rm(unfinished, { recursive: true }) : rename(unfinished, folder));
	return folder;
}
