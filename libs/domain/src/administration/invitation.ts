import type { MemberView } from '../actions/members';

/** An active member can be waiting for the mail too: the first admin, and someone whose address has just changed. */
export function awaitsInvitation({ status, invitationError, invitationSentAt, lastSignInAt }: MemberView): boolean {
	if (status !== 'active') return status === 'invited';
	return invitationError !== null || (lastSignInAt ?? 0) <= (invitationSentAt ?? 0);
}
