import type { DeviceView, MemberDetail, MemberStatus, MemberView } from '@bim/domain';
import { awaitsInvitation } from '@bim/domain';
import type { Desk } from '../desk/desk';
import type { AdminTone, Fact, Standing } from '../desk/display';
import { t } from '../desk/words';

const TONE_BY_STATUS: Record<MemberStatus, AdminTone> = { invited: 'waiting', active: 'good', suspended: 'bad', removed: 'neutral' };

export const memberStanding = ({ status }: Pick<MemberView, 'status'>): Standing => ({ label: t(`status.${status}`), tone: TONE_BY_STATUS[status] });

export const departmentNameOf = ({ departments }: Desk, departmentId: string | null) =>
	departments.find(({ id }) => id === departmentId)?.name ?? t('departments.none');

export const lastSignInOf = (desk: Desk, { lastSignInAt }: MemberView) => (lastSignInAt ? desk.timeOf(lastSignInAt) : t('never'));

/** Why a member who waits for an invitation has no mail to act on, if that is so. */
export function invitationProblemOf(member: MemberView): string | undefined {
	if (!awaitsInvitation(member)) return undefined;
	return member.invitationError ?? (member.invitationSentAt ? undefined : t('invitation.notSent'));
}

export function memberFacts(desk: Desk, member: MemberView): Fact[] {
	const invitedAt = awaitsInvitation(member) && member.invitationSentAt;
	return [
		{ label: t('field.email'), value: member.email || t('member.addressGivenUp') },
		{ label: t('field.department'), value: departmentNameOf(desk, member.departmentId) },
		{ label: t('field.role'), value: t(`role.${member.role}`) },
		{ label: t('field.createdAt'), value: desk.timeOf(member.createdAt) },
		{ label: t('field.lastSignIn'), value: lastSignInOf(desk, member) },
		...(invitedAt ? [{ label: t('invitation.sentAt'), value: desk.timeOf(invitedAt) }] : [])
	];
}

/** What an admin should know before acting on this member. */
export function memberAlerts(desk: Desk, member: MemberDetail): string[] {
	const { pendingEmail, hold, displayName: name } = member;
	return [
		invitationProblemOf(member) ?? [],
		pendingEmail ? t('emailChange.waiting', { email: pendingEmail, name }) : [],
		hold ? t('hold.since', { time: desk.timeOf(hold.placedAt), reason: hold.reason }) : []
	].flat();
}

export const deviceUseOf = (desk: Desk, { createdAt, lastUsedAt }: DeviceView) =>
	t('devices.use', { signedIn: desk.timeOf(createdAt), lastUsed: desk.timeOf(lastUsedAt) });
