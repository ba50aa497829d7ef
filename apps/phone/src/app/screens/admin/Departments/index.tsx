import type { DepartmentView } from '@bim/domain';
import { commandOf, createDepartmentCommand, departmentCommands, useAnswer, useDesk } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, Icon, Screen } from '../../../componentUI';
import { CommandIcon, useCommandSheet } from '../parts/Commands';
import { ListRow, ServerList } from '../parts/Lists';
import type { AdminScreenProps } from '../routes';

export function DepartmentsScreen({ navigation }: AdminScreenProps<'departments'>) {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const offer = useCommandSheet();
	const reading = useAnswer('department.list', {});
	const create = createDepartmentCommand(desk);

	function open(department: DepartmentView) {
		const showMembers = commandOf(desk, { label: t('departments.showMembers'), icon: 'account-multiple-outline' }, async () =>
			navigation.push('members', { departmentId: department.id })
		);
		offer(department.name, [showMembers, ...departmentCommands(desk, department)]);
	}

	const action = { label: create.label, onPress: () => void create.run() };
	const empty = <EmptyState icon="sitemap-outline" title={t('departments.empty')} description={t('departments.emptyHint')} action={action} />;
	return (
		<Screen title={t('sections.departments.title')} actions={<CommandIcon command={create} />}>
			<ServerList list={{ ...reading, items: reading.answer?.items }} empty={empty}>
				{(department) => (
					<ListRow
						leading={<Avatar name={department.name} />}
						title={department.name}
						notes={[t('departments.size', { count: department.memberCount })]}
						trailing={<Icon name="dots-horizontal" tone="muted" />}
						onPress={() => open(department)}
					/>
				)}
			</ServerList>
		</Screen>
	);
}
