import { BACKEND_META, backendOfBuild } from '@bim/domain';

const meta = document.querySelector<HTMLMetaElement>(`meta[name=${BACKEND_META}]`);

export const backendConfig = backendOfBuild(meta?.content, import.meta.env.VITE_BIM_BUILD as string | undefined);
