import { SECOND_MS } from '@bim/domain';
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import http from 'node:http';
import https from 'node:https';
import type { LookupFunction } from 'node:net';
import { useAgent as filteringAgent } from 'request-filtering-agent';
import { checkWebhookAddress } from './address';

export interface WebhookTarget {
	url: string;
	secret: string;
}

export interface WebhookBody {
	id: string;
	event: string;
	at: string;
	data: object;
}

interface Reach {
	allowLoopback: boolean;
	lookup?: LookupFunction;
}

const ANSWER_WITHIN_MS = 10 * SECOND_MS;

function causeOf(error: unknown): string {
	if (!(error instanceof Error) || !('code' in error)) return 'The address is not a public one';
	return error.name === 'AbortError' ? 'No answer within 10 seconds' : `Could not connect (${String(error.code)})`;
}

/** Makes one attempt. The agent connects only to addresses it has checked, redirects are not followed, and the reply is not read. */
export async function signedPost({ url, secret }: WebhookTarget, body: WebhookBody, reach: Reach): Promise<{ accepted: boolean; outcome: string }> {
	const json = JSON.stringify(body);
	try {
		checkWebhookAddress(new URL(url), reach);
		const request = (url.startsWith('https:') ? https : http).request(url, {
			method: 'POST',
			agent: filteringAgent(url, { allowIPAddressList: reach.allowLoopback ? ['127.0.0.1', '::1'] : [] }),
			lookup: reach.lookup,
			signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
			headers: {
				'Content-Type': 'application/json',
				'User-Agent': 'bim-webhook',
				'X-Hub-Signature-256': `sha256=${createHmac('sha256', secret).update(json).digest('hex')}`,
				// Receivers built on GitHub's webhook middleware refuse a delivery without these two.
				'X-GitHub-Event': body.event,
				'X-GitHub-Delivery': body.id
			}
		});
		const [response] = (await once(request.end(json), 'response')) as [IncomingMessage];
		response.destroy();
		const status = response.statusCode ?? 0;
		return { accepted: status >= 200 && status < 300, outcome: `HTTP ${status}` };
	} catch (error) {
		return { accepted: false, outcome: causeOf(error) };
	}
}
