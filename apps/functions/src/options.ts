import { SECOND_MS } from '@bim/domain';
import { LONGEST_FUNCTION_MS, MASTER_SECRET_NAME } from '@bim/server';
import { defineInt, defineString } from 'firebase-functions/params';

// A deploy lists the functions before it reads `.env`, so what decides where and how they run must be a parameter.
const REGION = defineString('BIM_REGION');
export const MIN_INSTANCES = defineInt('BIM_MIN_INSTANCES');

/** What every function shares. One that does not list the master secret would read it as empty. */
export const COMMON_OPTIONS = {
	region: REGION,
	secrets: [MASTER_SECRET_NAME],
	timeoutSeconds: LONGEST_FUNCTION_MS / SECOND_MS,
	memory: '512MiB' as const,
	concurrency: 40,
	maxInstances: 50
};

/** The web origins that may call from a browser. Phones send no origin. */
export const ALLOWED_ORIGINS = process.env.BIM_ALLOWED_ORIGINS?.split(',') ?? [];
