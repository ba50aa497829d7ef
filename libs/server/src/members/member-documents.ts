import type { EmailChangeDoc, MemberDoc, StoredTime } from '@bim/domain';
import { foldText, MEMBER_STATUSES } from '@bim/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Org, Writer } from '../core/org';
import { memberSearchKeys } from './search-keys';

/** `memberRecords/{memberId}`: what only admins may know of a member. Every member but the bot has one. */
export interface MemberRecordDoc {
	lastSignInAt: StoredTime | null;
	invitationSentAt: StoredTime | null;
	invitationError: string | null;
	/** From a change of address until the next sign-in, which shows that the new mailbox is theirs. */
	isAddressUntried?: boolean;
	/** Set from a removal until the member is out of every room. */
	leavingSince: StoredTime | null;
}

export type NewMember = Pick<MemberDoc, 'email' | 'displayName' | 'departmentId' | 'role' | 'status'>;
export type MemberChange = Partial<NewMember & Pick<MemberDoc, 'authUserId' | 'avatarUrl'>>;

export const PRESENT_STATUSES = MEMBER_STATUSES.filter((status) => status !== 'removed');

export const memberRecordsOf = (org: Org) => org.collection<MemberRecordDoc>('memberRecords');
export const emailChangesOf = (org: Org) => org.collection<EmailChangeDoc>('emailChanges');

const lookupFields = ({ displayName, email }: Pick<MemberDoc, 'displayName' | 'email'>) => ({
	sortName: foldText(displayName),
	searchKeys: memberSearchKeys({ displayName, email })
});

export function stageNewMember(writer: Writer, org: Org, memberId: string, member: NewMember): void {
	const now = FieldValue.serverTimestamp();
	writer.create(org.members.doc(memberId), {
		...member,
		...lookupFields(member),
		orgId: org.id,
		authUserId: null,
		avatarUrl: null,
		createdAt: now,
		updatedAt: now
	});
	if (member.role === 'bot') return;
	writer.create(memberRecordsOf(org).doc(memberId), { lastSignInAt: null, invitationSentAt: null, invitationError: null, leavingSince: null });
}

/** The one way to change a member, which keeps the derived fields in step. A new name or address needs `current` read in the same transaction. */
export function stageMemberChange(writer: Writer, org: Org, memberId: string, current: MemberDoc, change: MemberChange): void {
	const isRenamed = change.displayName !== undefined || change.email !== undefined;
	writer.update(org.members.doc(memberId), {
		...change,
		...(isRenamed && lookupFields({ ...current, ...change })),
		updatedAt: FieldValue.serverTimestamp()
	});
}
