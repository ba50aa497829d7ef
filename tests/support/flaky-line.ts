import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { backend } from './backend';

const OUTBOX_ACTIONS = ['message.send', 'message.forward', 'message.cancel'];

/** Stands between one device and the functions emulator, and mistreats the calls that its outbox makes. */
export async function openFlakyLine(hasNetwork) {
	const { host, functions: port } = backend.emulators;
	const faults = [];
	const calls = [];

	async function relay(request, response) {
		const body = await buffer(request);
		const call = request.url.endsWith('/api') && JSON.parse(body).data;
		if (call) calls.push(call);
		if (!hasNetwork()) return response.destroy();

		const fault = OUTBOX_ACTIONS.includes(call.action) && faults.shift();
		if (fault === 'dropRequest') return response.destroy();
		await fault;
		const { url: path, method, headers } = request;
		const [reply] = await once(forward({ host, port, path, method, headers, agent: false }).end(body), 'response');
		const answer = await buffer(reply);
		if (fault === 'loseReply' || !hasNetwork()) response.destroy();
		else response.writeHead(reply.statusCode, reply.headers).end(answer);
		if (call) call.status = reply.statusCode;
	}

	const server = createServer((request, response) => relay(request, response).catch(() => response.destroy()));
	await once(server.listen(0, host), 'listening');
	return {
		port: server.address().port,
		/** Every `{ action, input }` that the device tried, with the `status` of those that the server has answered. */
		calls,
		/** One for each coming call: 'dropRequest', 'loseReply', or a promise that holds the request back. */
		faults,
		close: () => server.close().closeAllConnections()
	};
}
