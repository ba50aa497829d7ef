import express from 'express';
import { once } from 'node:events';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

// The emulator lets every origin in, so the functions are loaded here as production loads them.

const CONSOLE = 'https://admin.example.com';
const APP = 'https://chat.example.com';

vi.mock('@bim/server', async (importOriginal) => ({ ...(await importOriginal()), runMediaRequest: vi.fn() }));

afterEach(() => vi.unstubAllEnvs());

async function loadFunctions(allowedOrigins) {
	vi.resetModules();
	vi.stubEnv('GCLOUD_PROJECT', 'demo-origins');
	vi.stubEnv('BIM_ALLOWED_ORIGINS', allowedOrigins);
	return import('.');
}

/** The origins whose pages a browser would let call a function. */
async function admittedBy(endpoint) {
	const server = express().use(endpoint).listen(0, '127.0.0.1');
	await once(server, 'listening');
	onTestFinished(() => server.close());

	const admitted = [];
	for (const origin of [CONSOLE, APP, 'http://chat.example.com', `${APP}.example.net`, 'null']) {
		const headers = { Origin: origin, 'Access-Control-Request-Method': 'POST' };
		const answer = await fetch(`http://127.0.0.1:${server.address().port}`, { method: 'OPTIONS', headers });
		if ([origin, '*'].includes(answer.headers.get('Access-Control-Allow-Origin'))) admitted.push(origin);
	}
	return admitted;
}

describe.each(['api', 'media'])('%s', (name) => {
	it.each([
		[`${CONSOLE},${APP}`, [CONSOLE, APP]],
		[APP, [APP]],
		['', []],
		[undefined, []]
	])('with the allowed origins %j admits %j', async (allowedOrigins, admitted) => {
		expect(await admittedBy((await loadFunctions(allowedOrigins))[name])).toEqual(admitted);
	});
});

it('binds the master secret to every function, which the emulator does not ask for', async () => {
	for (const [name, { __endpoint }] of Object.entries(await loadFunctions(APP))) {
		expect(__endpoint.secretEnvironmentVariables, name).toEqual([{ key: 'BIM_MASTER_SECRET' }]);
	}
});
