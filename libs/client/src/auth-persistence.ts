import type { Persistence } from 'firebase/auth';
import { indexedDBLocalPersistence } from 'firebase/auth';
import type { TextStorage } from './device-storage';

export const authPersistence: (storage?: TextStorage) => Persistence = () => indexedDBLocalPersistence;
