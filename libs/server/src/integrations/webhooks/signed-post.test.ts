import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { checkWebhookAddress } from './address';
import { signedPost } from './signed-post';

const body = { id: 'one', event: 'ping', at: '2026-01-01T00:00:00.000Z', data: {} };

async function listen(answer) {
	const server = createServer(answer).listen(0, '127.0.0.1');
	const seen = { connections: 0, port: 0 };
	server.on('connection', () => seen.connections++);
	await once(server, 'listening');
	onTestFinished(() => server.close());
	seen.port = server.address().port;
	return seen;
}

describe('the address', () => {
	it.each([
		'http://hooks.example.com',
		'ftp://hooks.example.com',
		'https://10.0.0.8',
		'https://2130706433',
		'https://[fd00::1]',
		'https://intranet',
		'https://localhost.',
		'https://printer.local',
		'http://127.0.0.1:9000'
	])('%s is refused', (url) => {
		expect(() => checkWebhookAddress(new URL(url), { allowLoopback: false })).toThrow('The webhook URL must');
	});

	it('may be plain HTTP only to loopback, and only where that is allowed', () => {
		expect(() => checkWebhookAddress(new URL('https://hooks.example.com/a'), { allowLoopback: false })).not.toThrow();
		expect(() => checkWebhookAddress(new URL('http://127.0.0.1:9000'), { allowLoopback: true })).not.toThrow();
		expect(() => checkWebhookAddress(new URL('http://hooks.example.com'), { allowLoopback: true })).toThrow('https://');
	});
});

it('does not connect when a public name resolves to a private address', async () => {
	const receiver = await listen((_request, response) => response.end());
	const lookup = (_name, options, done) => (options.all ? done(null, [{ address: '127.0.0.1', family: 4 }]) : done(null, '127.0.0.1', 4));

	const attempt = await signedPost({ url: `https://hooks.example.com:${receiver.port}`, secret: 's' }, body, { allowLoopback: false, lookup });

	expect(attempt).toEqual({ accepted: false, outcome: 'The address is not a public one' });
	expect(receiver.connections).toBe(0);
});

it('does not follow a redirect', async () => {
	const elsewhere = await listen((_request, response) => response.end());
	const receiver = await listen((_request, response) => response.writeHead(307, { Location: `http://127.0.0.1:${elsewhere.port}` }).end());

	const attempt = await signedPost({ url: `http://127.0.0.1:${receiver.port}`, secret: 's' }, body, { allowLoopback: true });

	expect(attempt).toEqual({ accepted: false, outcome: 'HTTP 307' });
	expect(elsewhere.connections).toBe(0);
});
