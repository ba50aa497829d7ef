import { DEPLOYMENT_FILE } from '@bim/domain';
import { execa } from 'execa';
import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { inRoot } from '../common/paths';
import { runCommand } from '../common/problem';
import { assembleRelease } from '../release/assemble';
import { configureRelease, loadDeployment } from '../release/configure';
import { projectManifest } from '../release/manifest';

await runCommand(async () => {
	const deployment = existsSync(inRoot(DEPLOYMENT_FILE)) ? await loadDeployment() : undefined;
	const { name, version } = await projectManifest();
	const folder = inRoot('dist', name);
	const archive = `${folder}-${version}.tar.gz`;

	console.log('Building the release…');
	await assembleRelease(folder);
	if (deployment) {
		await cp(inRoot(DEPLOYMENT_FILE), inRoot('dist', name, DEPLOYMENT_FILE));
		await configureRelease(folder, deployment);
	}
	await execa('tar', ['-czf', archive, name], { cwd: inRoot('dist') });
	console.log(`Wrote ${archive}, ${deployment ? `configured for ${deployment.projectId}` : 'which names no project yet'}.`);
});
