import { Refusal } from '@bim/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../core/firebase';
import { logFailure } from '../core/log';
import type { Org } from '../core/org';
import { ensureAuthAccount } from './accounts';
import { memberRecordsOf, stageMemberChange } from './member-documents';
import { sendResetMail } from './reset-mail';

async function bindAccount(org: Org, memberId: string, email: string): Promise<void> {
	const authUserId = await ensureAuthAccount(email);
	await firestore().runTransaction(async (transaction) => {
		const member = (await transaction.get(org.members.doc(memberId))).data();
		if (member?.email === email && member.authUserId !== authUserId) stageMemberChange(transaction, org, memberId, member, { authUserId });
	});
}

/** The repeat-safe steps after an address is reserved: account, binding and mail. Gives what went wrong, which is also kept for admins. */
export async function admit(org: Org, memberId: string, email: string, { invite }: { invite: boolean }): Promise<string | null> {
	const record = memberRecordsOf(org).doc(memberId);
	try {
		await bindAccount(org, memberId, email);
		if (!invite) return null;
		await sendResetMail(email);
		await record.update({ invitationSentAt: FieldValue.serverTimestamp(), invitationError: null });
		return null;
	} catch (error) {
		if (!(error instanceof Refusal)) logFailure('An invitation', error);
		const invitationError = error instanceof Refusal ? error.message : 'The invitation could not be sent. Send it again.';
		await record.update({ invitationError });
		return invitationError;
	}
}
