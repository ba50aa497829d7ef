import { Refusal } from '@bim/domain';
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { firestore } from '../core/firebase';
import { logFailure } from '../core/log';
import type { Org } from '../core/org';
import { readAll } from '../core/read';
import { accountRef, ensureAuthAccount } from './accounts';
import { memberRecordsOf, stageMemberChange } from './member-documents';
import { sendResetMail } from './reset-mail';

export interface Entrant {
	memberId: string;
	email: string;
}

interface Admission extends Entrant {
	authUserId?: string;
	/** What went wrong, in words for admins. */
	error: string | null;
}

// Far below Firebase Authentication's 500 requests a second.
const AUTH_CALLS_AT_ONCE = 10;

/** Takes a step for everyone who has come this far. One person's failure stops only them. */
function advance(admissions: Admission[], step: (admission: Admission, index: number) => Promise<void>) {
	const attempt = async (admission: Admission, index: number) => {
		try {
			if (!admission.error) await step(admission, index);
		} catch (error) {
			if (!(error instanceof Refusal)) logFailure('An invitation', error);
			admission.error = error instanceof Refusal ? error.message : 'The invitation could not be sent. Send it again.';
		}
	};
	return pMap(admissions, attempt, { concurrency: AUTH_CALLS_AT_ONCE });
}

function bindAccounts(org: Org, admissions: Admission[]): Promise<void> {
	const refs = admissions.map(({ memberId }) => org.members.doc(memberId));
	return firestore().runTransaction(async (transaction) => {
		const members = await readAll(refs, transaction);
		admissions.forEach(({ memberId, email, authUserId }, index) => {
			const member = members[index];
			const needsBinding = authUserId && member?.email === email && member.authUserId !== authUserId;
			if (needsBinding) stageMemberChange(transaction, org, memberId, member, { authUserId });
		});
	});
}

/** Each mail is recorded as it goes, so that a job which dies repeats only those that were on their way. */
async function mailInvitation(org: Org, { memberId, email }: Entrant): Promise<void> {
	await sendResetMail(email);
	await memberRecordsOf(org).doc(memberId).update({ invitationError: null, invitationSentAt: FieldValue.serverTimestamp() });
}

/** The repeat-safe steps after addresses are reserved: account, binding and mail. Errors are also kept on the members' records. */
export async function admitAll(org: Org, entrants: Entrant[], { invite }: { invite: boolean }): Promise<Admission[]> {
	if (entrants.length === 0) return [];
	const admissions = entrants.map(({ memberId, email }): Admission => ({ memberId, email, error: null }));
	const accounts = await readAll(entrants.map(({ email }) => accountRef(email)));

	await advance(admissions, async (admission, index) => {
		const account = accounts[index];
		if (!account) throw new Error('The address has not been reserved.');
		admission.authUserId = await ensureAuthAccount(account);
	});
	await bindAccounts(org, admissions);
	if (invite) await advance(admissions, (admission) => mailInvitation(org, admission));

	const batch = firestore().batch();
	for (const { memberId, error } of admissions) {
		if (error) batch.update(memberRecordsOf(org).doc(memberId), { invitationError: error });
	}
	await batch.commit();
	return admissions;
}

/** Admits one member, and gives what went wrong. */
export async function admit(org: Org, memberId: string, email: string, options: { invite: boolean }): Promise<string | null> {
	const [admission] = await admitAll(org, [{ memberId, email }], options);
	return admission?.error ?? null;
}
