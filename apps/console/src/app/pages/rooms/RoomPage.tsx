import type { RoomView } from '@bim/domain';
import { removeFromRoomCommand, roomCommands, roomFacts, roomStanding, useAnswer, useDesk, useTurnedPages } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { LinkButton } from '../../components/Button';
import { Card, Facts } from '../../components/Card';
import { CommandButton, CommandButtons } from '../../components/Commands';
import { Tag } from '../../components/Marks';
import { Page } from '../../components/Page';
import { PersonLink } from '../../components/PersonLink';
import { Awaited } from '../../components/States';
import { PagedTable } from '../../components/Table';

function RoomMembers({ room }: { room: RoomView }) {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const pages = useTurnedPages('room.members', { conversationId: room.id });
	return (
		<Card title={t('sections.members.title')} summary={t('rooms.addHint')}>
			<PagedTable
				label={t('sections.members.title')}
				pages={pages}
				empty={<p className="text-secondary">{t('rooms.noMembers')}</p>}
				columns={[
					{ title: t('field.name'), cell: (person) => <PersonLink person={person} /> },
					{ title: t('field.role'), shownFrom: 'md', cell: ({ id }) => t(id === room.ownerId ? 'rooms.owner' : 'role.member') },
					{
						title: t('actions'),
						isControl: true,
						cell: (person) => <CommandButton command={removeFromRoomCommand(desk, room, person)} subject={person.displayName} />
					}
				]}
			/>
		</Card>
	);
}

export function RoomPage() {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const { conversationId = '' } = useParams();
	const reading = useAnswer('room.get', { conversationId });
	const trailLink = (
		<LinkButton to={`/audit?targetId=${conversationId}`} icon="history">
			{t('rooms.trail')}
		</LinkButton>
	);

	return (
		<Awaited value={reading.answer} reading={reading}>
			{(room) => (
				<Page
					section="rooms"
					title={room.name}
					summary={<Tag {...roomStanding(room)} />}
					actions={<CommandButtons commands={roomCommands(desk, room)} />}
				>
					<Card title={t('member.details')} summary={room.description ?? undefined} actions={trailLink}>
						<Facts facts={roomFacts(desk, room)} />
					</Card>
					<RoomMembers room={room} />
				</Page>
			)}
		</Awaited>
	);
}
