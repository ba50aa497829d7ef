import type { OrganisationDoc } from '@bim/domain';
import { idField, Refusal } from '@bim/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Org } from '../core/org';
import { readOrganisation } from '../organisation/read-organisation';
import { readManagedMember } from './access-member';
import { accountRef } from './accounts';

/** What a removed member is left with when someone else is given their address. */
export const WITHOUT_ADDRESS = { email: '', authUserId: null };

/** Why the organisation does not take this address, or null when it does. */
export function domainProblem({ allowedDomains }: OrganisationDoc, email: string): string | null {
	const isAllowed = allowedDomains.length === 0 || allowedDomains.some((domain) => email.endsWith(`@${domain}`));
	return isAllowed ? null : `The e-mail address must be at ${allowedDomains.join(' or ')}.`;
}

/** Refuses an address that is not allowed or is in use. Gives its record, and the removed member who still holds it, if any. */
export async function readFreeAddress(transaction: Transaction, org: Org, email: string) {
	const problem = domainProblem(await readOrganisation(org), email);
	if (problem) throw new Refusal('invalid', problem, 'email');

	const account = (await transaction.get(accountRef(email))).data();
	const holderId = account?.members[org.id];
	const holder = holderId ? await readManagedMember(transaction, org, holderId) : undefined;
	if (holder && holder.status !== 'removed') {
		throw new Refusal('conflict', `This e-mail address is a duplicate: ${holder.displayName} already has it.`, 'email');
	}
	return { account, holder };
}

/** The id of the member whom the operator names by address or by id. */
export async function findMemberId(org: Org, addressOrId: string): Promise<string> {
	const account = (await accountRef(addressOrId.trim().toLowerCase()).get()).data();
	const memberId = account?.members[org.id] ?? idField.safeParse(addressOrId).data;
	if (memberId && (await org.members.doc(memberId).get()).exists) return memberId;
	throw new Refusal('invalid', `This organisation has no member "${addressOrId}".`, 'member');
}
