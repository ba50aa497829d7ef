import type { Socket } from 'node:net';
import { BlockList, isIP } from 'node:net';

type Method = (this: Socket, ...args: unknown[]) => unknown;

/** The parts of `node:net` and `node:dns` through which HTTP, fetch, TLS and gRPC all leave a process. */
export interface Network {
	socket: object;
	dns: object;
	dnsPromises: object;
}

const THIS_MACHINE = new BlockList();
THIS_MACHINE.addSubnet('127.0.0.0', 8);
THIS_MACHINE.addAddress('0.0.0.0');
THIS_MACHINE.addRange('::', '::1', 'ipv6');

export function isLoopback(host: string): boolean {
	const family = isIP(host);
	return family === 0 ? host === 'localhost' : THIS_MACHINE.check(host, family === 4 ? 'ipv4' : 'ipv6');
}

function hostOfConnect([first, second]: unknown[]): string {
	if (Array.isArray(first)) return hostOfConnect(first);
	const host = typeof first === 'object' ? (first as { host?: unknown } | null)?.host : second;
	return typeof host === 'string' ? host : 'localhost';
}

function replace(owner: object, name: string, wrap: (original: Method) => Method): void {
	const original = Reflect.get(owner, name) as Method;
	// Inheriting keeps the hidden properties that `util.promisify` reads.
	Reflect.set(owner, name, Object.setPrototypeOf(wrap(original), original));
}

/** Makes every connection and name look-up that would leave this machine fail before it starts, and reports its host. */
export function guardNetwork({ socket, dns, dnsPromises }: Network, report: (refusal: Error) => void): void {
	const refuse = (host: unknown) => {
		const refusal = Object.assign(new Error(`Refused to reach ${String(host)}, which is past loopback.`), { code: 'ENETUNREACH' });
		report(refusal);
		return refusal;
	};

	replace(socket, 'connect', (connect) => {
		return function (...args) {
			const host = hostOfConnect(args);
			if (isIP(host) && !isLoopback(host)) {
				const refusal = refuse(host);
				process.nextTick(() => this.destroy(refusal));
				return this;
			}
			// A caller may bring its own resolver, so the answer is checked as well as the question.
			this.on('lookup', (error, address) => error ?? (isLoopback(address) || this.destroy(refuse(address))));
			return connect.apply(this, args);
		};
	});

	const guardLookUps = (owner: object, fail: (refusal: Error, args: unknown[]) => unknown) => {
		for (const name of Object.keys(owner).filter((key) => /^(lookup$|resolve|reverse)/.test(key))) {
			replace(owner, name, (lookUp) => {
				return function (...args) {
					const host = String(args[0]);
					const needsNoServer = name === 'lookup' && (isIP(host) || isLoopback(host));
					return needsNoServer ? lookUp.apply(this, args) : fail(refuse(host), args);
				};
			});
		}
	};
	guardLookUps(dns, (refusal, args) => process.nextTick(args.at(-1) as Method, refusal));
	guardLookUps(dnsPromises, (refusal) => Promise.reject(refusal));
}
