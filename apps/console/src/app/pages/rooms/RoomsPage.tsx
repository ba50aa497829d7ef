import type { RoomView } from '@bim/domain';
import { figureOf, roomCommands, roomStanding, useDesk, useSearchText, useTurnedPages } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Card } from '../../components/Card';
import { CommandMenu } from '../../components/Commands';
import { SearchBox } from '../../components/Controls';
import { Tag } from '../../components/Marks';
import { Page } from '../../components/Page';
import { Empty } from '../../components/States';
import type { Column } from '../../components/Table';
import { PagedTable } from '../../components/Table';

const nameCell = ({ id, name, description }: RoomView) => (
	<div className="wrap-anywhere">
		<Link to={id} className="font-medium hover:underline">
			{name}
		</Link>
		<div className="line-clamp-1 text-secondary">{description}</div>
	</div>
);

export function RoomsPage() {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const { text, setText, search } = useSearchText();
	const pages = useTurnedPages('room.list', { search });

	const columns: Column<RoomView>[] = [
		{ title: t('field.name'), isMain: true, cell: nameCell },
		{ title: t('field.status'), cell: (room) => <Tag {...roomStanding(room)} /> },
		{ title: t('rooms.owner'), shownFrom: 'md', cell: ({ ownerName }) => ownerName ?? t('rooms.noOwner') },
		{ title: t('sections.members.title'), shownFrom: 'md', cell: ({ memberCount }) => figureOf(memberCount) },
		{
			title: t('rooms.lastActivity'),
			shownFrom: 'xl',
			cell: ({ lastMessageAt }) => <span className="whitespace-nowrap text-secondary">{desk.timeOf(lastMessageAt)}</span>
		},
		{ title: t('actions'), isControl: true, cell: (room) => <CommandMenu subject={room.name} commands={roomCommands(desk, room)} /> }
	];
	const empty = <Empty icon="forum-outline" title={t('rooms.empty')} message={t(search ? 'picker.emptyHint' : 'rooms.emptyHint')} />;

	return (
		<Page section="rooms">
			<Card>
				<div role="search" className="max-w-sm">
					<SearchBox label={t('rooms.search')} value={text} onChange={setText} />
				</div>
				<PagedTable label={t('sections.rooms.title')} pages={pages} columns={columns} empty={empty} />
			</Card>
		</Page>
	);
}
