import { functionsUrl } from '@bim/domain';
import { backend } from '../../../support/backend';

export const request = (token, path, { headers = {}, ...options } = {}) =>
	fetch(`${functionsUrl(backend)}/${path}`, { ...options, headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) } });

/** Calls an action with exactly this token, which the SDK would refresh or drop, and gives the HTTP status with the answer. */
export async function callWith(token, action, input) {
	const body = JSON.stringify({ data: { action, input } });
	const response = await request(token, 'api', { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
	return { status: response.status, ...(await response.json()) };
}
