import { logFailure, POST_STATUS, postToRoom } from '@bim/server';
import { onRequest } from 'firebase-functions/https';
import { setSecurityHeaders } from './headers';
import { COMMON_OPTIONS } from './options';

/** `POST /{roomId}` with a bearer key, or `POST /{roomId}/{key}` for tools that know only a URL. */
export const post = onRequest(COMMON_OPTIONS, async (request, response) => {
	setSecurityHeaders(response);
	response.type('text/plain');
	if (request.method !== 'POST') return void response.status(405).set('Allow', 'POST').send('method_not_allowed');

	const [roomId = '', keyInUrl] = request.path.split('/').filter(Boolean);
	const key = keyInUrl ?? request.get('Authorization')?.replace(/^Bearer +/i, '') ?? '';
	try {
		const answer = await postToRoom(key, roomId, request.rawBody ?? new Uint8Array());
		if (answer === 'rate_limited') response.set('Retry-After', String(60 - new Date().getUTCSeconds()));
		response.status(POST_STATUS[answer]).send(answer);
	} catch (error) {
		logFailure('A post', error);
		response.status(500).send('internal_error');
	}
});
