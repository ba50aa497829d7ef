import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from 'vitest';
import { probesOf } from './probes';

test('each probe names what is wrong with a badly set-up project', async () => {
	const project = createServer(({ url }, response) => {
		if (url.includes('signInWithPassword')) response.writeHead(400).end('{"error":{"message":"EMAIL_NOT_FOUND"}}');
		else response.writeHead(url.endsWith('/api') ? 404 : 200).end('{}');
	}).listen(0, '127.0.0.1');
	await once(project, 'listening');
	const { port } = project.address();
	const backend = { projectId: 'demo-bim', region: 'europe-west1', emulators: { host: '127.0.0.1', auth: port, firestore: port, functions: port } };

	const faults = await Promise.all(probesOf(backend, ['https://chat.example.com']).map(([, check]) => check()));
	project.close();
	expect(faults).toEqual(
		['enumeration protection', 'Deploy firestore.rules', 'Deploy the functions to europe-west1', 'npm run configure'].map((advice) =>
			expect.stringContaining(advice)
		)
	);
});
