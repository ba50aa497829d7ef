import { indexedStorage } from './indexed-storage.web';

// On the web AsyncStorage is localStorage, which reaches the disk seconds later: a browser that is killed would lose unsent messages.
export const settingsStorage = indexedStorage('bim-settings');
