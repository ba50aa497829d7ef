import { LIMITS, Refusal, SECOND_MS } from '@bim/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { auth } from './firebase';
import type { Caller } from './subject';

const isRecent = (at: number) => Date.now() - at <= LIMITS.recentPasswordMs;

export const isFreshPasswordSignIn = (token: DecodedIdToken) =>
	token.firebase.sign_in_provider === 'password' && isRecent(token.auth_time * SECOND_MS);

export const passwordNeeded = () => new Refusal('passwordNeeded', 'Enter your password again to do this.');

export async function requireRecentPassword(caller: Caller, passwordProof: unknown): Promise<void> {
	if (isRecent(caller.enrolledAt)) return;
	if (typeof passwordProof !== 'string') throw passwordNeeded();
	const proof = await auth()
		.verifyIdToken(passwordProof)
		.catch(() => null);
	if (!proof || proof.uid !== caller.member.authUserId || !isFreshPasswordSignIn(proof)) throw passwordNeeded();
}
