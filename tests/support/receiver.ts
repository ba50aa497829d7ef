import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A webhook receiver on loopback. `answer` gives the status for each delivery. */
export async function startReceiver(answer = async (_delivery) => 200) {
	const deliveries = [];
	const server = createServer(async (request, response) => {
		const raw = await text(request);
		const delivery = { headers: request.headers, raw, ...JSON.parse(raw) };
		deliveries.push(delivery);
		response.writeHead(await answer(delivery)).end();
	}).listen(0, '127.0.0.1');
	await once(server, 'listening');
	return { url: `http://127.0.0.1:${server.address().port}/hook`, deliveries, close: () => server.close() };
}
