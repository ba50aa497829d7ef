import { useSyncExternalStore } from 'react';
import type { Session } from './session';

export const useSessionState = <Store>(session: Session<Store>) => useSyncExternalStore(session.subscribe, session.getState);
