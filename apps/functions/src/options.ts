import { SECOND_MS } from '@bim/domain';
import { LONGEST_FUNCTION_MS, MASTER_SECRET_NAME } from '@bim/server';

/** What every function shares. One that does not list the master secret would read it as empty. */
export const COMMON_OPTIONS = {
	region: process.env.BIM_REGION ?? 'us-central1',
	secrets: [MASTER_SECRET_NAME],
	timeoutSeconds: LONGEST_FUNCTION_MS / SECOND_MS,
	memory: '512MiB' as const,
	maxInstances: 50
};

/** The web origins that may call from a browser. Phones send no origin. */
export const ALLOWED_ORIGINS = process.env.BIM_ALLOWED_ORIGINS?.split(',') ?? [];
