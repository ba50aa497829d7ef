import type { MemberDetail, MemberView } from '@bim/domain';
import type { Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import { t } from '../desk/words';
import { departmentOptions, roleChoice } from './member-filter';

// Only what was changed is sent, so that a form left open cannot undo another admin's work.
const ifChanged = <Value>(typed: Value, held: Value) => (typed === held ? undefined : typed);

function confirmRole(desk: Desk, { id, displayName: name }: MemberView, role: MemberView['role']) {
	const demotion = id === desk.myId ? 'demoteSelf' : 'demote';
	const change = role === 'admin' ? 'promote' : demotion;
	return desk.ask({
		title: t(`edit.${change}.title`, { name }),
		message: t(`edit.${change}.message`),
		answers: [{ value: role, label: t(`edit.make.${role}`), destructive: role === 'member' }]
	});
}

export const editMemberCommand = (desk: Desk, member: MemberView) =>
	commandOf(desk, { label: t('edit.label'), icon: 'pencil-outline' }, async () => {
		await desk.fill({
			title: t('edit.title'),
			submitLabel: t('save'),
			initial: { displayName: member.displayName, departmentId: member.departmentId ?? '', role: member.role },
			fields: [
				{ name: 'displayName', kind: 'text', label: t('field.displayName') },
				{ name: 'departmentId', kind: 'choice', label: t('field.department'), options: departmentOptions(desk) },
				roleChoice()
			],
			async submit({ displayName, departmentId, role }) {
				if (role !== member.role) await confirmRole(desk, member, role);
				await desk.call('member.update', {
					memberId: member.id,
					displayName: ifChanged(displayName, member.displayName),
					departmentId: ifChanged(departmentId || null, member.departmentId),
					role: ifChanged(role, member.role)
				});
			}
		});
		return t('saved');
	});

export function emailChangeCommand(desk: Desk, { id: memberId, displayName: name, lastSignInAt, pendingEmail }: MemberDetail) {
	if (pendingEmail) {
		return commandOf(desk, { label: t('emailChange.withdraw'), icon: 'close' }, async () => {
			await desk.call('member.cancelEmailChange', { memberId });
			return t('emailChange.withdrawn');
		});
	}
	return commandOf(desk, { label: t('emailChange.title'), icon: 'at' }, async () => {
		const { pending } = await desk.fill({
			title: t('emailChange.title'),
			intro: t(lastSignInAt ? 'emailChange.needsConsent' : 'emailChange.atOnce', { name }),
			submitLabel: t('emailChange.submit'),
			initial: { email: '' },
			fields: [{ name: 'email', kind: 'email', label: t('emailChange.label') }],
			submit: ({ email }) => desk.call('member.changeEmail', { memberId, email })
		});
		return pending ? t('emailChange.asked', { name }) : t('emailChange.done');
	});
}

export function legalHoldCommand(desk: Desk, { id: memberId, displayName: name, hold }: MemberDetail) {
	if (hold) {
		const warning = { title: t('hold.releaseTitle', { name }), message: t('hold.releaseMessage') };
		return commandOf(desk, { label: t('hold.release'), icon: 'gavel', destructive: true, warning }, async () => {
			await desk.call('hold.release', { memberId });
			return t('hold.released');
		});
	}
	return commandOf(desk, { label: t('hold.place'), icon: 'gavel' }, async () => {
		await desk.fill({
			title: t('hold.place'),
			intro: t('hold.intro', { name }),
			submitLabel: t('hold.submit'),
			initial: { reason: '' },
			fields: [{ name: 'reason', kind: 'text', label: t('hold.reason'), hint: t('hold.reasonHint') }],
			submit: ({ reason }) => desk.call('hold.place', { memberId, reason })
		});
		return t('hold.placed');
	});
}
