import { randomInt, retry } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import { hasCode } from '../core/error-codes';

const RETRIES = 20;
const SPREAD_MS = 20;

/**
 * Reads and writes again when a write's `lastUpdateTime` shows that someone else got there first. A transaction would do the same
 * job, but would lock the conversation against every send meanwhile.
 */
export const retryIfOutrun = <Result>(readAndWrite: () => Promise<Result>) =>
	retry(readAndWrite, {
		retries: RETRIES,
		delay: (attempts) => randomInt(SPREAD_MS * (attempts + 1)),
		shouldRetry: (error) => hasCode(error, GrpcStatus.FAILED_PRECONDITION)
	});
