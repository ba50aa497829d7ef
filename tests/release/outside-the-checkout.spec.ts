import { test as base, expect } from '@playwright/test';
import { execa } from 'execa';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { readJson, writeJson } from '../../tools/common/files';
import { inRoot, ROOT } from '../../tools/common/paths';
import { planFor } from '../../tools/emulators/plan';
import { projectManifest } from '../../tools/release/manifest';
import { WEB_APPS } from '../../tools/web/apps';
import { serveWeb } from '../../tools/web/serve';
import { runScript } from './installation';
import { runMainJob } from './main-job';

const test = base.extend({
	elsewhere: async ({}, provide) => {
		const folder = await mkdtemp(path.join(tmpdir(), 'bim trial '));
		await provide(folder);
		await rm(folder, { recursive: true, maxRetries: 3 });
	}
});

test('the unpacked archive runs the main job, and can be pointed at a real project', async ({ browser, elsewhere }) => {
	const { name, version } = await projectManifest();
	await execa('tar', ['-xzf', inRoot(`dist/${name}-${version}.tar.gz`), '--strip-components=1'], { cwd: elsewhere });
	await runMainJob(browser, elsewhere);

	await test.step('its release builds refuse the emulators', async () => {
		for (const app of WEB_APPS) {
			const server = await serveWeb(path.join(elsewhere, 'web', app), planFor('test').backend);
			const page = await browser.newPage();
			const [error] = await Promise.all([page.waitForEvent('pageerror'), page.goto(server.url)]);
			expect(error.message).toContain('A release build cannot use the emulators');
			server.close();
		}
	});

	await test.step('one file configures the functions and both web builds', async () => {
		const example = await readJson(path.join(elsewhere, 'bim.config.example.json'));
		await writeJson(path.join(elsewhere, 'bim.config.json'), { ...example, apiKey: `AIza${'x'.repeat(35)}` });
		await runScript(elsewhere, 'configure');

		const read = (file) => readFile(path.join(elsewhere, file), 'utf8');
		expect(await read('functions/.env')).toContain(`BIM_ALLOWED_ORIGINS=${example.appUrl},${example.consoleUrl}`);
		for (const app of WEB_APPS) {
			expect(await read(`web/${app}/index.html`)).toContain(`https://${example.region}-${example.projectId}.cloudfunctions.net`);
		}
	});
});

test('a clone of the last commit runs the main job', async ({ browser, elsewhere }) => {
	await execa('git', ['clone', pathToFileURL(ROOT).href, elsewhere]);
	await runMainJob(browser, elsewhere);
	expect((await execa('git', ['status', '--porcelain'], { cwd: elsewhere })).stdout).toBe('');
});
