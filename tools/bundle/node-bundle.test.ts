import { execa } from 'execa';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readJson } from '../common/files';
import { inCache } from '../common/paths';
import { bundleFunctions } from './node-bundle';

// The emulator ignores these settings, so this reads them the way `firebase deploy` does: from the SDK, without `.env`.
test('every deployed function has the secret, the configured region and limits of its own', async () => {
	const folder = inCache('deployed-functions');
	const manifest = path.join(folder, 'manifest.json');
	await bundleFunctions(folder);
	await execa('firebase-functions', {
		cwd: folder,
		preferLocal: true,
		env: { FUNCTIONS_MANIFEST_OUTPUT_PATH: manifest, METADATA_SERVER_DETECTION: 'none' }
	});

	const { endpoints } = await readJson(manifest);
	expect(endpoints.api.minInstances).toBe('{{ params.BIM_MIN_INSTANCES }}');
	expect(endpoints.messageCreated.eventTrigger.retry).toBe(true);
	for (const [name, endpoint] of Object.entries(endpoints)) {
		expect(endpoint, name).toMatchObject({
			region: '{{ params.BIM_REGION }}',
			secretEnvironmentVariables: [{ key: 'BIM_MASTER_SECRET' }],
			availableMemoryMb: expect.any(Number),
			concurrency: expect.any(Number),
			maxInstances: expect.any(Number)
		});
	}
});
