import { Refusal } from '@bim/domain';
import { isIP } from 'node:net';

const LOOPBACK_HOSTS = new Set(['localhost', '127.0.0.1', '[::1]']);
const PRIVATE_NAME = /^[^.]*\.?$|\.(localhost|local|internal)\.?$/;

const isLoopback = ({ hostname }: URL) => LOOPBACK_HOSTS.has(hostname);

/** What can be told from the address alone. What its name resolves to is checked at each delivery. */
export function checkWebhookAddress(url: URL, { allowLoopback }: { allowLoopback: boolean }): void {
	const refuse = (message: string) => new Refusal('invalid', message, 'url');
	if (allowLoopback && isLoopback(url) && url.protocol === 'http:') return;
	if (url.protocol !== 'https:') throw refuse('The webhook URL must start with https://.');
	if (isIP(url.hostname) || PRIVATE_NAME.test(url.hostname)) throw refuse('The webhook URL must name a public host, such as hooks.example.com.');
}
