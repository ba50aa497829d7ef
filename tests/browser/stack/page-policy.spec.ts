import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '../support/fixtures';

test('both web builds refuse injected scripts and servers that their configuration does not name', async ({ openPhone, openConsole, pageFaults }) => {
	const heard = [];
	const otherServer = createServer((request, response) => response.end(String(heard.push(request.url)))).listen(0, '127.0.0.1');
	await once(otherServer, 'listening');

	for (const open of [openPhone, openConsole]) {
		const page = await open(null);
		await expect(page.getByLabel('Work e-mail', { exact: true })).toBeVisible();
		expect(pageFaults).toEqual([]);

		const outcome = await page.evaluate(async (url) => {
			document.body.append(Object.assign(document.createElement('script'), { text: 'document.title = "injected"' }));
			return fetch(url, { mode: 'no-cors' }).catch(() => 'refused');
		}, `http://127.0.0.1:${otherServer.address().port}`);

		expect(outcome).toBe('refused');
		expect(await page.title()).not.toBe('injected');
		await expect.poll(() => pageFaults.join()).toMatch(/script-src.*connect-src/s);
		await page.close();
		pageFaults.length = 0;
	}
	otherServer.close();
	expect(heard).toEqual([]);
});
