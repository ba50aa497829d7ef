import type { BackendConfig, Identity } from '@bim/domain';
import { Refusal } from '@bim/domain';
import { FirebaseError } from 'firebase/app';
import type { User } from 'firebase/auth';
import { onAuthStateChanged, sendEmailVerification, sendPasswordResetEmail, signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import { callerOver } from './api';
import type { Connection } from './connection';
import { connectInMemory, disconnect } from './connection';

export interface Credentials {
	email: string;
	password: string;
}

export interface OrganisationChoice {
	id: string;
	name: string;
}

export type SignInProblem = 'wrongCredentials' | 'notActive' | 'emailUnverified' | 'tooManyAttempts' | 'unanswered';

const PROBLEM_BY_CODE: Record<string, SignInProblem> = {
	'auth/invalid-credential': 'wrongCredentials',
	'auth/wrong-password': 'wrongCredentials',
	'auth/user-not-found': 'wrongCredentials',
	'auth/user-disabled': 'notActive',
	'auth/too-many-requests': 'tooManyAttempts',
	'auth/quota-exceeded': 'tooManyAttempts',
	notActive: 'notActive',
	emailUnverified: 'emailUnverified',
	rateLimited: 'tooManyAttempts'
};

/** Names a failure of signing in, proving a password or asking for a reset. Null for a refusal that has its own words. */
export function signInProblemOf(error: unknown): SignInProblem | null {
	if (error instanceof Refusal) return PROBLEM_BY_CODE[error.reason] ?? null;
	return (error instanceof FirebaseError && PROBLEM_BY_CODE[error.code]) || 'unanswered';
}

// The password step has its own connection: on the device's own it would replace the device token, and be remembered.
async function withPassword<Result>(
	config: BackendConfig,
	{ email, password }: Credentials,
	act: (user: User, passing: Connection) => Promise<Result>
) {
	const passing = connectInMemory(config);
	try {
		const { user } = await signInWithEmailAndPassword(passing.auth, email, password);
		return await act(user, passing);
	} finally {
		await disconnect(passing);
	}
}

/** Enrols this device and signs the connection in as it, unless the member must first pick an organisation. */
export function enrolDevice(
	connection: Connection,
	credentials: Credentials,
	name: string,
	orgId?: string
): Promise<Identity | OrganisationChoice[]> {
	return withPassword(connection.config, credentials, async (user, passing) => {
		const answer = await callerOver(passing)('device.enrol', { name, orgId }).catch(async (error: unknown) => {
			if (signInProblemOf(error) === 'emailUnverified') await sendEmailVerification(user);
			throw error;
		});
		if ('organisations' in answer) return answer.organisations;

		const { token, ...identity } = answer;
		await signInWithCustomToken(connection.auth, token);
		return identity;
	});
}

/** Gives the `passwordProof` that sensitive actions ask for. */
export const provePassword = (config: BackendConfig, credentials: Credentials) => withPassword(config, credentials, (user) => user.getIdToken());

export const requestPasswordReset = ({ auth }: Connection, email: string) => sendPasswordResetEmail(auth, email);

export async function deviceToken({ auth }: Connection, { renew = false } = {}): Promise<string | undefined> {
	await auth.authStateReady();
	return auth.currentUser?.getIdToken(renew);
}

/** Firebase drops a sign-in by itself once its refresh token is revoked, or when another tab signs out. */
export const watchSignInLoss = ({ auth }: Connection, onLost: () => void) => onAuthStateChanged(auth, (user) => user ?? onLost());

export const forgetSignIn = ({ auth }: Connection) => auth.signOut();
