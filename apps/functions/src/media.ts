import { MEDIA_INFO_HEADER, Refusal, REFUSAL_STATUS } from '@bim/domain';
import { logFailure, runMediaRequest } from '@bim/server';
import { onRequest } from 'firebase-functions/https';
import { setSecurityHeaders } from './headers';
import { ALLOWED_ORIGINS, COMMON_OPTIONS } from './options';

// A request holds one 4 MiB part, or at worst one decoded photo of 200 MB.
const ROOM_FOR_PHOTOS = { memory: '2GiB', concurrency: 8 } as const;

export const media = onRequest({ ...COMMON_OPTIONS, ...ROOM_FOR_PHOTOS, cors: ALLOWED_ORIGINS }, async (request, response) => {
	setSecurityHeaders(response);
	try {
		const { method, path, headers, rawBody } = request;
		const download = await runMediaRequest({ method, path, authorization: headers.authorization, body: rawBody });
		if (!download) return void response.status(204).end();

		// The real type travels in a header, so that no browser ever renders a member's file from this origin.
		response
			.set({ [MEDIA_INFO_HEADER]: JSON.stringify(download.info), 'Access-Control-Expose-Headers': MEDIA_INFO_HEADER })
			.attachment()
			.type('application/octet-stream')
			.end(download.bytes);
	} catch (error) {
		if (error instanceof Refusal) {
			response.status(REFUSAL_STATUS[error.reason]).json({ reason: error.reason, field: error.field, message: error.message });
		} else {
			logFailure('A media request', error);
			response.status(500).json({ message: 'The server met an unexpected fault.' });
		}
	}
});
