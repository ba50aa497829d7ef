import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, expect, test, vi } from 'vitest';
import { portsFor, requireFreePorts } from './ports';

afterEach(() => vi.unstubAllEnvs());

test('the local stack has its documented ports, and no two uses share one', () => {
	vi.stubEnv('BIM_PORT_OFFSET', undefined);
	expect(portsFor('start')).toMatchObject({ auth: 9099, firestore: 8080, functions: 5001, phone: 8081, console: 4200 });
	const all = ['start', 'test', 'secondTest', 'bench'].flatMap((use) => Object.values(portsFor(use)));
	expect(new Set(all).size).toBe(all.length);
});

test.each(['-1', '1.5', 'ten', '60000'])('the offset %s is refused', (offset) => {
	vi.stubEnv('BIM_PORT_OFFSET', offset);
	expect(() => portsFor('start')).toThrow('BIM_PORT_OFFSET must be');
});

test('a busy port is named', async () => {
	const holder = createServer().listen(0, '127.0.0.1');
	await once(holder, 'listening');
	const { port } = holder.address();
	await expect(requireFreePorts([port])).rejects.toThrow(`Port ${port} is in use`);
	holder.close();
});
