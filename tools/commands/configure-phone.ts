import { backendOf, DEPLOYMENT_FILE } from '@bim/domain';
import { writeText } from '../common/files';
import { inRoot } from '../common/paths';
import { Problem, runCommand } from '../common/problem';
import { loadDeployment } from '../release/configure';

await runCommand(async () => {
	const deployment = await loadDeployment();
	const { appId, androidMapsKey, projectId } = deployment;
	if (!appId) throw new Problem(`A phone build needs appId in ${DEPLOYMENT_FILE}, such as com.example.chat.`);

	const settings = { EXPO_PUBLIC_BIM_BACKEND: JSON.stringify(backendOf(deployment)), BIM_APP_ID: appId, BIM_ANDROID_MAPS_KEY: androidMapsKey };
	const lines = Object.entries(settings).flatMap(([name, value]) => (value ? `${name}='${value}'\n` : []));
	// Expo reads this file itself, also when Xcode or Gradle runs the bundler.
	await writeText(inRoot('apps/phone/.env'), lines.join(''));
	console.log(`Phone builds now point at ${projectId}.`);
});
