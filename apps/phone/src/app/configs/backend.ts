import { backendOfBuild } from '@bim/domain';

export const backendConfig = backendOfBuild(process.env.EXPO_PUBLIC_BIM_BACKEND, process.env.EXPO_PUBLIC_BIM_BUILD);
