import { subscribe } from 'node:diagnostics_channel';
import type { Server } from 'node:http';

/** Node's servers close a connection after five idle seconds, and on a busy machine a client can be reusing it at that moment. */
export function keepIdleConnections(): void {
	subscribe('http.server.request.start', (exchange) => ((exchange as { server: Server }).server.keepAliveTimeout = 0));
}
