import type { DepartmentView } from '@bim/domain';
import { Refusal } from '@bim/domain';
import { PATIENTLY } from '../desk/checked-call';
import type { AdminCommand, Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import { t } from '../desk/words';
import { departmentOptions } from '../members/member-filter';

const nameField = () => ({ name: 'name', kind: 'text', label: t('departments.name') }) as const;

export const createDepartmentCommand = (desk: Desk) =>
	commandOf(desk, { label: t('departments.create'), icon: 'plus' }, async () => {
		await desk.fill({
			title: t('departments.create'),
			submitLabel: t('create'),
			initial: { name: '' },
			fields: [nameField()],
			submit: (department) => desk.call('department.create', department)
		});
		return t('departments.created');
	});

export function departmentCommands(desk: Desk, { id: departmentId, name, memberCount: count }: DepartmentView): AdminCommand[] {
	const others = (emptyLabel?: string) => departmentOptions(desk, emptyLabel).filter(({ value }) => value !== departmentId);

	const rename = commandOf(desk, { label: t('rename'), icon: 'pencil-outline' }, async () => {
		await desk.fill({
			title: t('departments.renameTitle'),
			submitLabel: t('save'),
			initial: { name },
			fields: [nameField()],
			submit: (typed) => desk.call('department.rename', { departmentId, ...typed })
		});
		return t('saved');
	});

	const merge = commandOf(desk, { label: t('departments.merge'), icon: 'call-merge' }, async () => {
		await desk.fill({
			title: t('departments.mergeTitle', { name }),
			intro: t('departments.mergeIntro', { name, count }),
			submitLabel: t('departments.merge'),
			destructive: true,
			initial: { intoId: '' },
			fields: [{ name: 'intoId', kind: 'choice', label: t('departments.mergeInto'), options: others(t('departments.choose')) }],
			async submit({ intoId }) {
				if (!intoId) throw new Refusal('invalid', t('departments.chooseFirst'), 'intoId');
				await desk.call('department.merge', { departmentId, intoId }, PATIENTLY);
			}
		});
		return t('departments.merged', { name });
	});

	const remove = commandOf(desk, { label: t('departments.delete'), icon: 'delete-outline', destructive: true }, async () => {
		await desk.fill({
			title: t('departments.deleteTitle', { name }),
			intro: t('departments.deleteIntro', { count }),
			submitLabel: t('departments.delete'),
			destructive: true,
			initial: { moveToId: '' },
			fields: [{ name: 'moveToId', kind: 'choice', label: t('departments.moveTo'), options: others(), shownWhen: () => count > 0 }],
			submit: ({ moveToId }) => desk.call('department.delete', { departmentId, moveToId: moveToId || null }, PATIENTLY)
		});
		return t('departments.deleted', { name });
	});

	return desk.departments.length > 1 ? [rename, merge, remove] : [rename, remove];
}
