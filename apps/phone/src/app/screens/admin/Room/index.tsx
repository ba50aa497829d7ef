import type { RoomView } from '@bim/domain';
import { removeFromRoomCommand, roomCommands, roomFacts, roomStanding, useAnswer, useDesk, useTurnedPages } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Avatar, FormScreen, MenuGroup, MenuRow } from '../../../componentUI';
import { Awaited } from '../parts/Awaited';
import { CommandRows, RowCommand } from '../parts/Commands';
import { FactRows } from '../parts/Details';
import { Portrait } from '../parts/Portrait';
import type { AdminScreenProps } from '../routes';

function RoomMembers({ room }: { room: RoomView }) {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const { items, turnBack, turnOn, ...reading } = useTurnedPages('room.members', { conversationId: room.id });
	return (
		<Awaited value={items} reading={reading}>
			{(people) => (
				<MenuGroup title={t('sections.members.title')} footer={t('rooms.addHint')}>
					{turnBack && <MenuRow icon="chevron-up" title={t('pages.previous')} onPress={turnBack} />}
					{people.map((person) => (
						<MenuRow
							key={person.id}
							leading={<Avatar name={person.displayName} size={32} />}
							title={person.displayName}
							description={person.email}
							trailing={<RowCommand command={removeFromRoomCommand(desk, room, person)} subject={person.displayName} />}
						/>
					))}
					{people.length === 0 && <MenuRow title={t('rooms.noMembers')} disabled />}
					{turnOn && <MenuRow icon="chevron-down" title={t('pages.next')} onPress={turnOn} />}
				</MenuGroup>
			)}
		</Awaited>
	);
}

export function RoomScreen({ route, navigation }: AdminScreenProps<'room'>) {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const reading = useAnswer('room.get', route.params);
	return (
		<FormScreen title={t('rooms.title')}>
			<Awaited value={reading.answer} reading={reading} skeletonRows={6}>
				{(room) => (
					<>
						<Portrait kind="group" name={room.name} description={room.description} standing={roomStanding(room)} />
						<MenuGroup>
							<FactRows facts={roomFacts(desk, room)} />
							<MenuRow title={t('rooms.trail')} chevron onPress={() => navigation.push('audit', { targetId: room.id })} />
						</MenuGroup>
						<MenuGroup>
							<CommandRows commands={roomCommands(desk, room)} />
						</MenuGroup>
						<RoomMembers room={room} />
					</>
				)}
			</Awaited>
		</FormScreen>
	);
}
