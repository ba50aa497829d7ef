import { roomStanding, useGrowingList, useSearchText } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, Screen } from '../../../componentUI';
import { ListRow, ListSearch, ServerList } from '../parts/Lists';
import { StandingTag } from '../parts/StandingTag';
import type { AdminScreenProps } from '../routes';

export function RoomsScreen({ navigation }: AdminScreenProps<'rooms'>) {
	const { t } = useTranslation('admin');
	const { search, ...searchBox } = useSearchText();
	const list = useGrowingList('room.list', { search });
	const empty = <EmptyState icon="forum-outline" title={t('rooms.empty')} description={t(search ? 'picker.emptyHint' : 'rooms.emptyHint')} />;

	return (
		<Screen title={t('sections.rooms.title')}>
			<ListSearch placeholder={t('rooms.search')} {...searchBox} />
			<ServerList list={list} empty={empty}>
				{(room) => (
					<ListRow
						leading={<Avatar kind="group" name={room.name} />}
						title={room.name}
						notes={[t('departments.size', { count: room.memberCount })]}
						trailing={room.archived && <StandingTag {...roomStanding(room)} />}
						onPress={() => navigation.push('room', { conversationId: room.id })}
					/>
				)}
			</ServerList>
		</Screen>
	);
}
