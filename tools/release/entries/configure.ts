import { ROOT } from '../../common/paths';
import { runCommand } from '../../common/problem';
import { configureRelease, loadDeployment } from '../configure';

await runCommand(async () => {
	const deployment = await loadDeployment();
	await configureRelease(ROOT, deployment);
	console.log(`This release now points at ${deployment.projectId}. Go on with docs/deployment.md.`);
});
