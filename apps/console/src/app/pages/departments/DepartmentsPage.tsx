import type { DepartmentView } from '@bim/domain';
import { createDepartmentCommand, departmentCommands, useAnswer, useDesk } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Card } from '../../components/Card';
import { CommandButton, CommandMenu } from '../../components/Commands';
import { Page } from '../../components/Page';
import { Awaited, Empty } from '../../components/States';
import type { Column } from '../../components/Table';
import { Table } from '../../components/Table';

export function DepartmentsPage() {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const reading = useAnswer('department.list', {});

	const columns: Column<DepartmentView>[] = [
		{ title: t('field.name'), cell: ({ name }) => <span className="font-medium wrap-anywhere">{name}</span> },
		{
			title: t('sections.members.title'),
			cell: ({ id, memberCount }) => (
				<Link to={`/members?departmentId=${id}`} className="link whitespace-nowrap">
					{t('departments.size', { count: memberCount })}
				</Link>
			)
		},
		{
			title: t('actions'),
			isControl: true,
			cell: (department) => <CommandMenu subject={department.name} commands={departmentCommands(desk, department)} />
		}
	];

	return (
		<Page section="departments" actions={<CommandButton command={createDepartmentCommand(desk)} isPrimary />}>
			<Card>
				<Awaited value={reading.answer} reading={reading}>
					{({ items }) =>
						items.length > 0 ? (
							<Table label={t('sections.departments.title')} columns={columns} rows={items} keyOf={({ id }) => id} />
						) : (
							<Empty icon="sitemap-outline" title={t('departments.empty')} message={t('departments.emptyHint')} />
						)
					}
				</Awaited>
			</Card>
		</Page>
	);
}
