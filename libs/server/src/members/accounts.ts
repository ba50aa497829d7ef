import { Refusal } from '@bim/domain';
import { omit } from 'es-toolkit';
import type { UserRecord } from 'firebase-admin/auth';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { hasCode, ignoring } from '../core/error-codes';
import { auth, firestore } from '../core/firebase';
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

const accounts = () => firestore().collection('accounts') as Collection<AccountDoc>;
export const accountRef = (email: string) => accounts().doc(createHash('sha256').update(email).digest('hex'));

export function stageAddressClaim(writer: Writer, org: Org, memberId: string, email: string, account: AccountDoc | undefined): void {
	const reserved = account ?? { email, uid: randomUUID(), members: {}, passwordSpent: false };
	writer.set(accountRef(email), { ...reserved, members: { ...reserved.members, [org.id]: memberId } });
}

/** An address's record once this organisation's member gives it up, so that they cannot sign in as its next holder. */
export function releasedFrom(org: Org, account: AccountDoc, knowsPassword: boolean): AccountDoc {
	const members = omit(account.members, [org.id]);
	if (Object.keys(members).length === 0) return { ...account, members, uid: randomUUID(), passwordSpent: true };
	// An organisation that merely invited an address must not be able to void the password it has in another.
	return { ...account, members, passwordSpent: account.passwordSpent || knowsPassword };
}

// The suffix satisfies any password policy that a project may have.
const unknowablePassword = () => `${randomBytes(24).toString('base64url')}aA1!`;

async function createUnlessTaken(uid: string, email: string): Promise<boolean> {
	try {
		await auth().createUser({ uid, email, password: unknowablePassword() });
		return true;
	} catch (error) {
		if (hasCode(error, 'auth/email-already-exists', 'auth/uid-already-exists')) return false;
		throw error;
	}
}

async function isBoundUnderAnotherAddress({ uid, email }: UserRecord): Promise<boolean> {
	const { docs } = await accounts().where('uid', '==', uid).limit(2).get();
	return docs.map((doc) => doc.data()).some((account) => account.email !== email && Object.keys(account.members).length > 0);
}

const holderOf = async (email: string) => (await auth().getUsers([{ email }])).users[0];

async function settleUid({ uid, email, passwordSpent }: AccountDoc): Promise<string> {
	if (await createUnlessTaken(uid, email)) return uid;

	const holder = await holderOf(email);
	if (holder?.uid === uid) {
		if (passwordSpent) await auth().updateUser(uid, { password: unknowablePassword() });
		return uid;
	}
	if (holder) {
		if (await isBoundUnderAnotherAddress(holder)) throw new Refusal('conflict', "Another member's sign-in account uses this address.", 'email');
		if (holder.emailVerified && !passwordSpent) return holder.uid;
		// Anyone can register any address. Adopting the account would let them in once the real owner verified it.
		await auth().deleteUser(holder.uid).catch(ignoring('auth/user-not-found'));
		if ((await createUnlessTaken(uid, email)) || (await holderOf(email))?.uid === uid) return uid;
	}
	// Firebase lets people move their account to another address, which takes the reserved uid with it.
	return (await auth().createUser({ email, password: unknowablePassword() })).uid;
}

/** Gives the uid of a reserved address's Auth account, which it creates when there is none. Safe to repeat. */
export async function ensureAuthAccount(account: AccountDoc): Promise<string> {
	const uid = await settleUid(account);
	if (uid !== account.uid || account.passwordSpent) await accountRef(account.email).update({ uid, passwordSpent: false });
	return uid;
}
