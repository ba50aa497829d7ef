import { backendConfigSchema } from '@bim/domain';

/** The emulators that the test command started. */
export const backend = backendConfigSchema.parse(JSON.parse(process.env.BIM_BACKEND));
