import { backendOfBuild } from '@bim/domain';

const settings = import.meta.env as Record<string, string | undefined>;

export const backendConfig = backendOfBuild(settings.VITE_BIM_BACKEND, settings.VITE_BIM_BUILD);
