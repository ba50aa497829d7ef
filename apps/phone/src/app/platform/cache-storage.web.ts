import { indexedStorage } from './indexed-storage.web';

export const cacheStorage = indexedStorage('bim-history');
