import type { MemberDoc } from '@bim/domain';
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { firestore } from '../../core/firebase';
import type { Org } from '../../core/org';
import { accountRef, stageAddressClaim } from '../../members/accounts';
import { admit } from '../../members/admit';

const AT_ONCE = { concurrency: 10 };
const FIELDS = ['email', 'authUserId', 'status'] as const;

async function membersWithAddresses(org: Org) {
	const { docs } = await org.members.select(...FIELDS).get();
	return docs
		.map((snapshot) => ({ ...(snapshot.data() as Pick<MemberDoc, (typeof FIELDS)[number]>), id: snapshot.id }))
		.filter(({ email }) => email);
}

export async function releaseAddresses(org: Org): Promise<void> {
	const release = ({ email }: { email: string }) =>
		firestore().runTransaction(async (transaction) => {
			const { exists, ref } = await transaction.get(accountRef(email));
			if (exists) transaction.update(ref, `members.${org.id}`, FieldValue.delete());
		});
	await pMap(await membersWithAddresses(org), release, AT_ONCE);
}

/**
 * Gives each restored member their address and sign-in account back. An account that still exists keeps its password;
 * a lost one is made again under its old uid, and its owner uses "Forgot password". Names the addresses that failed.
 */
export async function restoreAccounts(org: Org): Promise<string[]> {
	const failures = await pMap(
		await membersWithAddresses(org),
		async ({ id, email, authUserId, status }) => {
			const backedUp = authUserId ? { email, uid: authUserId, members: {}, passwordSpent: false } : undefined;
			await firestore().runTransaction(async (transaction) => {
				stageAddressClaim(transaction, org, id, email, (await transaction.get(accountRef(email))).data() ?? backedUp);
			});
			return status !== 'removed' && (await admit(org, id, email, { invite: false })) ? [email] : [];
		},
		AT_ONCE
	);
	return failures.flat();
}
