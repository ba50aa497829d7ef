import type { DeviceView, MemberDetail, MemberStatus, MemberView } from '@bim/domain';
import { awaitsInvitation } from '@bim/domain';
import type { AdminCommand, Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import { t } from '../desk/words';
import { addMemberCommand } from './add-member';
import { editMemberCommand, emailChangeCommand, legalHoldCommand } from './edit-member';

type CommandFor = (desk: Desk, member: MemberView) => AdminCommand;

const ENDINGS = {
	suspend: { action: 'member.suspend', icon: 'pause-circle-outline' },
	remove: { action: 'member.remove', icon: 'account-remove-outline' },
	uninvite: { action: 'invitation.cancel', icon: 'account-remove-outline' }
} as const;

function endAccess(how: keyof typeof ENDINGS): CommandFor {
	const { action, icon } = ENDINGS[how];
	return (desk, { id, displayName: name }) => {
		const warning = { title: t(`${how}.title`, { name }), message: t(id === desk.myId ? 'member.ownAccess' : `${how}.message`) };
		return commandOf(desk, { label: t(`${how}.label`), icon, destructive: true, warning }, async () => {
			await desk.call(action, { memberId: id });
			return t(`${how}.done`, { name });
		});
	};
}

const reactivate: CommandFor = (desk, { id, displayName: name }) =>
	commandOf(desk, { label: t('reactivate.label'), icon: 'account-check-outline' }, async () => {
		await desk.call('member.reactivate', { memberId: id });
		return t('reactivate.done', { name });
	});

const invite: CommandFor = (desk, { id, displayName: name, invitationSentAt }) =>
	commandOf(desk, { label: t(invitationSentAt ? 'invitation.resend' : 'invitation.send'), icon: 'email-fast-outline' }, async () => {
		await desk.call('invitation.send', { memberId: id });
		return t('invitation.sent', { name });
	});

const ACCESS_COMMANDS: Record<MemberStatus, CommandFor[]> = {
	invited: [endAccess('suspend'), endAccess('uninvite')],
	active: [endAccess('suspend'), endAccess('remove')],
	suspended: [reactivate, endAccess('remove')],
	removed: [addMemberCommand]
};

function accessCommands(desk: Desk, member: MemberView): AdminCommand[] {
	// A removed member whose address went to someone else cannot come back.
	if (!member.email) return [];
	return [...(awaitsInvitation(member) ? [invite] : []), ...ACCESS_COMMANDS[member.status]].map((make) => make(desk, member));
}

/** What can be done to a member straight from the list. */
export function memberRowCommands(desk: Desk, member: MemberView): AdminCommand[] {
	const edits = member.status === 'removed' ? [] : [editMemberCommand(desk, member)];
	return [...edits, ...accessCommands(desk, member)];
}

/** All that can be done to a member, on their own page. */
export function memberCommands(desk: Desk, member: MemberDetail): AdminCommand[] {
	const edits = member.status === 'removed' ? [] : [editMemberCommand(desk, member), emailChangeCommand(desk, member)];
	return [...edits, legalHoldCommand(desk, member), ...accessCommands(desk, member)];
}

export function signOutDeviceCommand(desk: Desk, { id, name }: DeviceView) {
	const warning = { title: t('devices.signOutTitle', { name }), message: t('devices.signOutMessage') };
	return commandOf(desk, { label: t('devices.signOut'), icon: 'logout', destructive: true, warning }, async () => {
		await desk.call('device.revoke', { deviceId: id });
		return t('devices.signedOut', { count: 1 });
	});
}

export function signOutEverywhereCommand(desk: Desk, { id, displayName: name }: MemberView) {
	const warning = { title: t('devices.signOutAllTitle', { name }), message: t('devices.signOutAllMessage') };
	return commandOf(desk, { label: t('devices.signOutAll'), icon: 'logout', destructive: true, warning }, async () =>
		t('devices.signedOut', await desk.call('device.revokeAll', { memberId: id }))
	);
}
