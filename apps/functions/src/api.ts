import { Refusal, REFUSAL_STATUS } from '@bim/domain';
import { logFailure, runAction } from '@bim/server';
import { HttpsError, onCall } from 'firebase-functions/https';
import { withSecurityHeaders } from './headers';
import { ALLOWED_ORIGINS, COMMON_OPTIONS, MIN_INSTANCES } from './options';

const CODE_BY_STATUS = { 400: 'invalid-argument', 403: 'permission-denied', 429: 'resource-exhausted', 503: 'unavailable' } as const;

function toHttpsError(error: unknown): HttpsError {
	if (error instanceof Refusal) {
		return new HttpsError(CODE_BY_STATUS[REFUSAL_STATUS[error.reason]], error.message, {
			reason: error.reason,
			field: error.field,
			message: error.message
		});
	}
	logFailure('An action', error);
	return new HttpsError('internal', 'The server met an unexpected fault.');
}

const OPTIONS = { ...COMMON_OPTIONS, cors: ALLOWED_ORIGINS, minInstances: MIN_INSTANCES };

export const api = withSecurityHeaders(
	onCall(OPTIONS, async ({ auth, data }) => {
		try {
			return await runAction(auth?.token, data);
		} catch (error) {
			throw toHttpsError(error);
		}
	})
);
