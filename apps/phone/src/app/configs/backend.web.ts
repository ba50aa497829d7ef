import { BACKEND_META, backendOfBuild } from '@bim/domain';

const meta = document.querySelector<HTMLMetaElement>(`meta[name=${BACKEND_META}]`);

export const backendConfig = backendOfBuild(meta?.content, process.env.EXPO_PUBLIC_BIM_BUILD);
