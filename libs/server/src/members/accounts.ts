import { Refusal } from '@bim/domain';
import type { UserRecord } from 'firebase-admin/auth';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { auth, firestore, hasCode } from '../core/firebase';
import type { Collection, Org, Writer } from '../core/org';

/** `accounts/{SHA-256 of the address}`: reserves an address and a uid, so that simultaneous adds agree on one Auth account. */
export interface AccountDoc {
	email: string;
	uid: string;
	/** The member who holds the address in each organisation, by organisation id. A removed member still holds it. */
	members: Record<string, string>;
	/** Someone who gave the address up knows the password, so it is replaced before the next member is bound. */
	passwordSpent: boolean;
}

export const accounts = () => firestore().collection('accounts') as Collection<AccountDoc>;
export const accountRef = (email: string) => accounts().doc(createHash('sha256').update(email).digest('hex'));

export function stageAddressClaim(writer: Writer, org: Org, memberId: string, email: string, account: AccountDoc | undefined): void {
	const reserved = account ?? { email, uid: randomUUID(), members: {}, passwordSpent: false };
	writer.set(accountRef(email), { ...reserved, members: { ...reserved.members, [org.id]: memberId } });
}

// The suffix satisfies any password policy that a project may have.
const unknowablePassword = () => `${randomBytes(24).toString('base64url')}aA1!`;

async function createUnlessTaken(uid: string, email: string): Promise<boolean> {
	try {
		await auth().createUser({ uid, email, password: unknowablePassword() });
		return true;
	} catch (error) {
		if (hasCode(error, 'auth/email-already-exists') || hasCode(error, 'auth/uid-already-exists')) return false;
		throw error;
	}
}

async function isBoundUnderAnotherAddress({ uid, email }: UserRecord): Promise<boolean> {
	const { docs } = await accounts().where('uid', '==', uid).limit(2).get();
	return docs.map((doc) => doc.data()).some((account) => account.email !== email && Object.keys(account.members).length > 0);
}

async function settleUid({ uid, email, passwordSpent }: AccountDoc): Promise<string> {
	if (await createUnlessTaken(uid, email)) return uid;

	const [holder] = (await auth().getUsers([{ email }])).users;
	// Firebase lets people move their account to another address, which takes the reserved uid with it.
	if (!holder) return (await auth().createUser({ email, password: unknowablePassword() })).uid;

	if (holder.uid !== uid) {
		if (await isBoundUnderAnotherAddress(holder)) throw new Refusal('conflict', "Another member's sign-in account uses this address.", 'email');
		if (!holder.emailVerified) {
			// Anyone can register any address. Adopting the account would let them in once the real owner verified it.
			await auth().deleteUsers([holder.uid]);
			await createUnlessTaken(uid, email);
			return uid;
		}
	}
	if (passwordSpent) await auth().updateUser(holder.uid, { password: unknowablePassword() });
	return holder.uid;
}

/** Gives the uid of a reserved address's Auth account, which it creates when there is none. Safe to repeat. */
export async function ensureAuthAccount(email: string): Promise<string> {
	const account = (await accountRef(email).get()).data();
	if (!account) throw new Error('The address has not been reserved.');

	const uid = await settleUid(account);
	if (uid !== account.uid || account.passwordSpent) await accountRef(email).update({ uid, passwordSpent: false });
	return uid;
}
