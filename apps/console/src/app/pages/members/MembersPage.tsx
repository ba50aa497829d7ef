import type { MemberSelection } from '@bim/state';
import { addMemberCommand, exportMembersCommand, useDesk, useMemberSelection, useTurnedPages } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { CommandButton, CommandButtons } from '../../components/Commands';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Empty } from '../../components/States';
import { PagedTable } from '../../components/Table';
import { saveCsv } from '../../save-csv';
import { MemberFilters } from './MemberFilters';
import { useMemberColumns } from './use-member-columns';
import { useMemberFilter } from './use-member-filter';

// It floats, so that the rows do not move under the pointer, yet comes before them for the keyboard.
function SelectionBar({ selection: { label, commands, clear } }: { selection: MemberSelection }) {
	const { t } = useTranslation('admin');
	return (
		<div
			role="group"
			aria-label={label}
			className="fixed inset-x-4 bottom-6 z-10 mx-auto flex w-fit flex-wrap items-center gap-2 rounded-lg border border-accent bg-card p-2 shadow-2xl"
		>
			<p role="status" className="px-3 font-semibold">
				{label}
			</p>
			<CommandButtons commands={commands} />
			<IconButton label={t('bulk.clear')} onClick={clear}>
				<Icon name="close" size={20} />
			</IconButton>
		</div>
	);
}

export function MembersPage() {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const { filter, clear } = useMemberFilter();
	const pages = useTurnedPages('member.list', filter);
	const selection = useMemberSelection(filter, pages.items);
	const columns = useMemberColumns(pages.items ?? [], selection);

	const actions = (
		<>
			<LinkButton to="import" icon="tray-arrow-up">
				{t('import.label')}
			</LinkButton>
			<CommandButton command={exportMembersCommand(desk, filter, saveCsv)} />
			<CommandButton command={addMemberCommand(desk)} isPrimary />
		</>
	);
	const empty = (
		<Empty icon="account-multiple-outline" title={t('members.empty')} message={t('members.emptyHint')}>
			{clear && <Button onClick={clear}>{t('clearFilters')}</Button>}
		</Empty>
	);

	return (
		<Page section="members" actions={actions}>
			<Card>
				<MemberFilters />
				{selection.count > 0 && <SelectionBar selection={selection} />}
				<PagedTable label={t('sections.members.title')} pages={pages} columns={columns} empty={empty} />
			</Card>
		</Page>
	);
}
