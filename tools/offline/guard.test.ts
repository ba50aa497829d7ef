import { EventEmitter } from 'node:events';
import { describe, expect, test, vi } from 'vitest';
import { guardNetwork } from './guard';

/** Stand-ins for `node:net` and `node:dns`, so that nothing can connect even if the guard fails. */
function guardedStandIns() {
	const originals = { connect: vi.fn(), lookup: vi.fn(), resolve4: vi.fn() };
	const socket = Object.assign(new EventEmitter(), { connect: originals.connect, destroy: vi.fn() });
	const dns = { lookup: originals.lookup };
	const dnsPromises = { resolve4: originals.resolve4 };
	const report = vi.fn();
	guardNetwork({ socket, dns, dnsPromises }, report);
	return { originals, socket, dns, dnsPromises, report };
}

describe('connections', () => {
	test.each([
		[{ host: '127.0.0.1' }],
		[{ host: '::1' }],
		[{ host: '::ffff:127.0.0.2' }],
		[{ path: '/tmp/worker.sock' }],
		[8080, 'localhost'],
		[8080]
	])('%j goes through', (...args) => {
		const { socket, originals, report } = guardedStandIns();
		socket.connect(...args);
		expect(originals.connect).toHaveBeenCalledWith(...args);
		expect(report).not.toHaveBeenCalled();
	});

	test.each([[{ host: '192.0.2.1' }], [[{ host: '192.0.2.1' }, null]], [443, '2001:db8::1']])('%j is refused and reported', async (...args) => {
		const { socket, originals, report } = guardedStandIns();
		socket.connect(...args);
		await vi.waitFor(() => expect(socket.destroy).toHaveBeenCalled());
		expect(originals.connect).not.toHaveBeenCalled();
		expect(report).toHaveBeenCalledOnce();
	});

	test("an outside address from the caller's own resolver is refused", () => {
		const { socket, report } = guardedStandIns();
		socket.connect({ host: 'hooks.example' });
		socket.emit('lookup', null, '127.0.0.1');
		expect(socket.destroy).not.toHaveBeenCalled();
		socket.emit('lookup', null, '192.0.2.1');
		expect(socket.destroy).toHaveBeenCalledWith(report.mock.calls[0][0]);
	});
});

test('only localhost may be looked up', async () => {
	const { dns, dnsPromises, originals, report } = guardedStandIns();
	expect(await new Promise((resolve) => dns.lookup('hooks.example', {}, resolve))).toMatchObject({ code: 'ENETUNREACH' });
	await expect(dnsPromises.resolve4('hooks.example')).rejects.toThrow('past loopback');
	expect(report).toHaveBeenCalledTimes(2);
	expect(originals.resolve4).not.toHaveBeenCalled();

	dns.lookup('localhost');
	expect(originals.lookup.mock.calls).toEqual([['localhost']]);
});
