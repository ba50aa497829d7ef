import type { BackendConfig } from '@bim/domain';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { LOOPBACK } from '../emulators/ports';
import { withPageSettings } from './page-settings';

interface ServeOptions {
	/** Any free port, unless given. */
	port?: number;
	routes?: Record<string, RequestListener>;
}

/** Serves a web build, pointed at this backend. */
export async function serveWeb(folder: string, backend: BackendConfig, { port = 0, routes }: ServeOptions = {}) {
	const page = withPageSettings(await readFile(path.join(folder, 'index.html'), 'utf8'), backend);
	const sendPage: RequestListener = (_request, response) =>
		response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store', 'X-Frame-Options': 'DENY' }).end(page);
	const listeners = new Map(Object.entries({ '/': sendPage, '/index.html': sendPage, ...routes }));
	const sendFile = sirv(folder, { etag: true, extensions: [] });

	const server = createServer((request, response) => {
		const [route = '/'] = (request.url ?? '/').split('?');
		(listeners.get(route) ?? sendFile)(request, response);
	}).listen(port, LOOPBACK);
	await once(server, 'listening');
	return {
		url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
		close: () => server.close().closeAllConnections()
	};
}
