import type { ActionInput, MemberView } from '@bim/domain';
import { failureOf } from '../../core/failure';
import type { Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import { t } from '../desk/words';
import { departmentOptions, roleChoice } from './member-filter';

// No id can start with a plus sign.
const NEW_DEPARTMENT = '+new';

async function addAskingWho(desk: Desk, member: ActionInput<'member.add'>) {
	try {
		return await desk.call('member.add', member);
	} catch (error) {
		if (failureOf(error).reason !== 'formerMember') throw error;
		const former = await desk.ask({
			title: t('former.title'),
			message: t('former.message', { email: member.email }),
			answers: [
				{ value: 'newPerson', label: t('former.newPerson') },
				{ value: 'samePerson', label: t('former.samePerson') }
			]
		});
		return desk.call('member.add', { ...member, former });
	}
}

/** With a removed member, the form starts from what is known of them. */
export const addMemberCommand = (desk: Desk, removed?: MemberView) =>
	commandOf(desk, { label: t(removed ? 'add.again' : 'add.title'), icon: 'account-plus-outline' }, async () => {
		const { invitationError, name } = await desk.fill({
			title: t('add.title'),
			intro: t('add.intro'),
			submitLabel: t('add.submit'),
			initial: {
				email: removed?.email ?? '',
				displayName: removed?.displayName ?? '',
				departmentId: desk.departments.find(({ id }) => id === removed?.departmentId)?.id ?? '',
				departmentName: '',
				role: 'member' as MemberView['role']
			},
			fields: [
				{ name: 'email', kind: 'email', label: t('field.email') },
				{ name: 'displayName', kind: 'text', label: t('field.displayName') },
				{
					name: 'departmentId',
					kind: 'choice',
					label: t('field.department'),
					options: [...departmentOptions(desk), { value: NEW_DEPARTMENT, label: t('add.newDepartment') }]
				},
				{
					name: 'departmentName',
					kind: 'text',
					label: t('departments.name'),
					shownWhen: ({ departmentId }) => departmentId === NEW_DEPARTMENT
				},
				roleChoice()
			],
			async submit({ departmentId, departmentName, ...person }) {
				const department = departmentId === NEW_DEPARTMENT ? { departmentName } : { departmentId: departmentId || null };
				return { ...(await addAskingWho(desk, { ...person, ...department })), name: person.displayName.trim() };
			}
		});
		return invitationError ? desk.notices.error(t('add.notInvited', { name, reason: invitationError })) : t('invitation.sent', { name });
	});
