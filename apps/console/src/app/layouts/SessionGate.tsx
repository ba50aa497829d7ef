import { useSessionState } from '@bim/state';
import { lazy, Suspense } from 'react';
import { SignInPage } from '../pages/sign-in/SignInPage';
import { session } from '../session';
import { Crashed } from './DeadEnds';
import { Splash } from './Splash';

// Firestore comes in with this module, and so stays out of the first paint.
const AdminGate = lazy(async () => ({ default: (await import('./AdminGate')).AdminGate }));

export function SessionGate() {
	const state = useSessionState(session);
	if (state.status === 'starting') return <Splash />;
	if (state.status === 'unreadable') return <Crashed />;
	if (state.status === 'signedOut') return <SignInPage endedByServer={state.endedByServer} />;
	return (
		<Suspense fallback={<Splash />}>
			<AdminGate store={state.store} />
		</Suspense>
	);
}
