import type { AppStore, Session } from '@bim/state';
import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

export const SessionContext = createContext<Session<AppStore> | null>(null);

export function useSession(): Session<AppStore> {
	const session = use(SessionContext);
	invariant(session, 'useSession needs a SessionContext above it.');
	return session;
}
