import type { Deployment } from '@bim/domain';
import { backendOf, DEPLOYMENT_FILE, readDeployment, webOriginsOf } from '@bim/domain';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { writeFunctionsSettings } from '../bundle/functions-settings';
import { writeJson, writeText } from '../common/files';
import { inRoot } from '../common/paths';
import { Problem } from '../common/problem';
import { WEB_APPS } from '../web/apps';
import { withPageSettings } from '../web/page-settings';

export async function loadDeployment(): Promise<Deployment> {
	const text = await readFile(inRoot(DEPLOYMENT_FILE), 'utf8').catch(() => {
		throw new Problem(`There is no ${DEPLOYMENT_FILE}: copy bim.config.example.json to that name and fill it in.`);
	});
	return readDeployment(text);
}

/** Points an assembled release at a real project. It can be done again. */
export async function configureRelease(folder: string, deployment: Deployment): Promise<void> {
	await writeJson(path.join(folder, '.firebaserc'), { projects: { default: deployment.projectId } });
	await writeFunctionsSettings(path.join(folder, 'functions'), { ...deployment, webOrigins: webOriginsOf(deployment) });
	for (const app of WEB_APPS) {
		const page = path.join(folder, 'web', app, 'index.html');
		await writeText(page, withPageSettings(await readFile(page, 'utf8'), backendOf(deployment)));
	}
}
