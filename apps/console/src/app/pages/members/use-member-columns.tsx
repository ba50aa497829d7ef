import type { MemberView } from '@bim/domain';
import type { MemberFilter, MemberSelection } from '@bim/state';
import { departmentNameOf, invitationProblemOf, memberRowCommands, memberStanding, useDesk } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { CommandMenu } from '../../components/Commands';
import { Checkbox } from '../../components/Controls';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Marks';
import { PersonLink } from '../../components/PersonLink';
import type { Column } from '../../components/Table';
import { useMemberFilter } from './use-member-filter';

type Sort = NonNullable<MemberFilter['sort']>;

function useSorting() {
	const { filter, change } = useMemberFilter();
	const { sort: current = 'name' } = filter;
	const [order, arrow] = filter.direction === 'desc' ? (['descending', 'arrow-down'] as const) : (['ascending', 'arrow-up'] as const);
	return {
		orderOf: (...sorts: Sort[]) => (sorts.includes(current) ? order : undefined),
		button: (sort: Sort, label: string) => (
			<button
				type="button"
				className="inline-flex min-h-6 items-center gap-1 rounded-sm"
				onClick={() => change({ sort, direction: sort === current && order === 'ascending' ? 'desc' : '' })}
			>
				{label}
				<Icon name={sort === current ? arrow : 'unfold-more-horizontal'} size={14} className="text-secondary" />
			</button>
		)
	};
}

export function useMemberColumns(shown: MemberView[], { isSelected, select }: MemberSelection): Column<MemberView>[] {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const sorting = useSorting();

	return [
		{
			title: t('bulk.selectPage'),
			isControl: true,
			heading: <Checkbox label={t('bulk.selectPage')} isOn={shown.every(isSelected)} onChange={(isOn) => select(shown, isOn)} />,
			cell: (member) => (
				<Checkbox
					label={t('bulk.select', { name: member.displayName })}
					isOn={isSelected(member)}
					onChange={(isOn) => select([member], isOn)}
				/>
			)
		},
		{
			title: t('field.name'),
			isMain: true,
			sorted: sorting.orderOf('name', 'email'),
			heading: (
				<span className="flex flex-wrap gap-x-4">
					{sorting.button('name', t('field.name'))}
					{sorting.button('email', t('field.email'))}
				</span>
			),
			cell: (member) => (
				<PersonLink person={member}>
					<div className="text-xs text-warning-ink">{invitationProblemOf(member)}</div>
					<div className="mt-1 sm:hidden">
						<Tag {...memberStanding(member)} />
					</div>
				</PersonLink>
			)
		},
		{ title: t('field.status'), shownFrom: 'sm', cell: (member) => <Tag {...memberStanding(member)} /> },
		{
			title: t('field.department'),
			shownFrom: 'md',
			cell: ({ departmentId }) => <span className="wrap-anywhere">{departmentNameOf(desk, departmentId)}</span>
		},
		{ title: t('field.role'), shownFrom: 'md', cell: ({ role }) => t(`role.${role}`) },
		{
			title: t('field.createdAt'),
			shownFrom: 'xl',
			sorted: sorting.orderOf('createdAt'),
			heading: sorting.button('createdAt', t('field.createdAt')),
			cell: ({ createdAt }) => <span className="whitespace-nowrap text-secondary">{desk.timeOf(createdAt)}</span>
		},
		{
			title: t('actions'),
			isControl: true,
			cell: (member) => <CommandMenu subject={member.displayName} commands={memberRowCommands(desk, member)} />
		}
	];
}
