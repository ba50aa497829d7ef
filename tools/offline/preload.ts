import dns from 'node:dns';
import { appendFileSync } from 'node:fs';
import { Socket } from 'node:net';
import { keepIdleConnections } from '../emulators/keep-connections';
import { guardNetwork } from './guard';

/** Set by the bundler: some of the processes that load this file inherit no environment. */
declare const REFUSALS_FILE: string;

guardNetwork({ socket: Socket.prototype, dns, dnsPromises: dns.promises }, (refusal) =>
	appendFileSync(REFUSALS_FILE, `${process.argv[1]}: ${refusal.stack}\n`)
);
keepIdleConnections();
