import type { MemberView } from '@bim/domain';
import type { MemberFilter, MemberSelection } from '@bim/state';
import {
	addMemberCommand,
	departmentNameOf,
	invitationProblemOf,
	memberStanding,
	useDesk,
	useGrowingList,
	useMemberSelection,
	useSearchText
} from '@bim/state';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, EmptyState, Header, IconButton, Screen } from '../../../componentUI';
import { CommandIcon, useCommandSheet } from '../parts/Commands';
import { ListRow, ListSearch, ServerList, tickable } from '../parts/Lists';
import { StandingTag } from '../parts/StandingTag';
import type { AdminScreenProps } from '../routes';
import { useAdminNavigation } from '../routes';
import { MemberChips } from './MemberChips';

function SelectionHeader({ selection: { label, commands, clear } }: { selection: MemberSelection }) {
	const { t } = useTranslation('admin');
	const offer = useCommandSheet();
	const actions = <Button kind="plain" label={t('actions')} disabled={commands.length === 0} onPress={() => offer(label, commands)} />;
	return <Header title={label} actions={actions} onBack={clear} />;
}

function MemberRow({ member, selection }: { member: MemberView; selection: MemberSelection }) {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const navigation = useAdminNavigation();
	const isSelected = selection.isSelected(member);
	const toggle = () => selection.select([member], !isSelected);

	return (
		<ListRow
			leading={<Avatar name={member.displayName} avatarUrl={member.avatarUrl} />}
			title={member.displayName}
			notes={[member.email, `${t(`role.${member.role}`)} · ${departmentNameOf(desk, member.departmentId)}`, invitationProblemOf(member)]}
			trailing={<StandingTag {...memberStanding(member)} />}
			onPress={() => navigation.push('member', { memberId: member.id })}
			onLongPress={toggle}
			{...(selection.hasBegun && { ...tickable(isSelected), onPress: toggle })}
		/>
	);
}

export function MembersScreen({ route }: AdminScreenProps<'members'>) {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const { search, ...searchBox } = useSearchText();
	const [filter, setFilter] = useState<MemberFilter>(route.params ?? {});
	const list = useGrowingList('member.list', { ...filter, search, direction: filter.sort === 'createdAt' ? 'desc' : 'asc' });
	const selection = useMemberSelection({ ...filter, search }, list.items);

	const actions = (
		<>
			<IconButton kind="filled" icon="format-list-checks" label={t('bulk.start')} onPress={() => selection.select([], true)} />
			<CommandIcon command={addMemberCommand(desk)} />
		</>
	);

	return (
		<Screen
			title={t('sections.members.title')}
			actions={actions}
			header={selection.hasBegun ? <SelectionHeader selection={selection} /> : undefined}
		>
			<ListSearch placeholder={t('members.search')} {...searchBox} />
			<MemberChips filter={filter} onChange={setFilter} />
			<ServerList
				list={list}
				empty={<EmptyState icon="account-search-outline" title={t('members.empty')} description={t('members.emptyHint')} />}
			>
				{(member) => <MemberRow member={member} selection={selection} />}
			</ServerList>
		</Screen>
	);
}
