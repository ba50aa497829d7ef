import type { ServerResponse } from 'node:http';

export function setSecurityHeaders(response: ServerResponse): void {
	response.setHeader('Strict-Transport-Security', 'max-age=63072000; includeSubDomains');
	response.setHeader('X-Content-Type-Options', 'nosniff');
	response.setHeader('Cache-Control', 'no-store');
}

/** Also covers the answers that the SDK gives before a callable's own code runs. A proxy keeps the function's deployment settings. */
export function withSecurityHeaders<Endpoint extends (request: never, response: never) => unknown>(endpoint: Endpoint): Endpoint {
	return new Proxy(endpoint, {
		apply(target, self, exchange: [unknown, ServerResponse]): unknown {
			setSecurityHeaders(exchange[1]);
			return Reflect.apply(target, self, exchange);
		}
	});
}
