import { mapValues, retry } from 'es-toolkit';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { Problem } from '../common/problem';

export const LOOPBACK = '127.0.0.1';

const USUAL_PORTS = {
	auth: 9099,
	firestore: 8080,
	functions: 5001,
	hub: 4400,
	logging: 4500,
	websocket: 9150,
	eventarc: 9299,
	tasks: 9499,
	phone: 8081,
	console: 4200
};
const LARGEST_OFFSET = 50_000;

/** Each use has ports of its own, so that all can run at once. */
const SHIFT_BY_USE = { start: 0, test: 10, secondTest: 20, bench: 30, faults: 40, endurance: 50 };

export type Use = keyof typeof SHIFT_BY_USE;
export type Ports = typeof USUAL_PORTS;

export function portsFor(use: Use): Ports {
	const offset = Number(process.env.BIM_PORT_OFFSET ?? 0);
	if (!Number.isInteger(offset) || offset < 0 || offset > LARGEST_OFFSET) {
		throw new Problem(`BIM_PORT_OFFSET must be a whole number from 0 to ${LARGEST_OFFSET}.`);
	}
	return mapValues(USUAL_PORTS, (port) => port + offset + SHIFT_BY_USE[use]);
}

async function listenBriefly(port: number): Promise<void> {
	const probe = createServer().listen(port, LOOPBACK);
	await once(probe, 'listening');
	await once(probe.close(), 'close');
}

/** Waits a moment for each, since emulators whose launcher has just died take one to stop. */
export async function requireFreePorts(ports: number[]): Promise<void> {
	for (const port of ports) {
		await retry(() => listenBriefly(port), { retries: 8, delay: 400 }).catch(() => {
			throw new Problem(`Port ${port} is in use: stop the program that holds it, or shift every port, as in BIM_PORT_OFFSET=1000.`);
		});
	}
}
