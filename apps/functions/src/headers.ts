import type { ServerResponse } from 'node:http';

export function setSecurityHeaders(response: ServerResponse): void {
	response.setHeader('Strict-Transport-Security', 'max-age=63072000; includeSubDomains');
	response.setHeader('X-Content-Type-Options', 'nosniff');
	response.setHeader('Cache-Control', 'no-store');
}
