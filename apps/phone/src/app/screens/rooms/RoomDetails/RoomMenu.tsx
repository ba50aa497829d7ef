import type { Conversation } from '@bim/state';
import { selectIsMuted, selectMyId, setChatMuted, useAppDispatch, useAppSelector, useCall } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow, SwitchRow, toast, useOverlay } from '../../../componentUI';
import { useAppNavigation } from '../../../navigation/routes';
import { useShowChats } from '../../../navigation/useShowConversation';

function standingIn({ memberIds, ownerId }: Conversation, memberId: string) {
	if (memberIds.length === 1) return 'last';
	return ownerId === memberId ? 'owner' : 'member';
}

export function RoomMenu({ room, mayManage }: { room: Conversation; mayManage: boolean }) {
	const { id: conversationId, archived } = room;
	const name = room.name ?? '';
	const { t } = useTranslation('rooms');
	const dispatch = useAppDispatch();
	const call = useCall();
	const navigation = useAppNavigation();
	const showChats = useShowChats();
	const { confirm } = useOverlay();
	const myId = useAppSelector(selectMyId);
	const isMuted = useAppSelector((state) => selectIsMuted(state, conversationId));

	async function toggleArchive() {
		if (archived) return call('room.unarchive', { conversationId });
		const question = { title: t('archive.title', { name }), message: t('archive.message'), confirmLabel: t('archive.confirm') };
		if (await confirm(question)) await call('room.archive', { conversationId });
	}

	async function leave() {
		const question = { title: t('leave.title', { name }), message: t(`leave.${standingIn(room, myId)}`), confirmLabel: t('leave.confirm') };
		if (!(await confirm({ ...question, destructive: true }))) return;
		await call('room.leave', { conversationId });
		showChats();
	}

	return (
		<>
			<MenuGroup>
				<SwitchRow
					icon="bell-off-outline"
					title={t('details.mute')}
					description={t('details.muteDescription')}
					value={isMuted}
					onChange={(muted) => void dispatch(setChatMuted(conversationId, muted))}
				/>
				{mayManage && !archived && (
					<>
						<MenuRow
							chevron
							icon="pencil-outline"
							title={t('edit.action')}
							onPress={() => navigation.navigate('EditRoom', { conversationId })}
						/>
						<MenuRow
							chevron
							icon="account-plus-outline"
							title={t('add.title')}
							onPress={() => navigation.navigate('AddRoomMembers', { conversationId })}
						/>
					</>
				)}
			</MenuGroup>
			<MenuGroup>
				{mayManage && (
					<MenuRow
						icon={archived ? 'archive-arrow-up-outline' : 'archive-outline'}
						title={t(archived ? 'archive.undo' : 'archive.action')}
						onPress={() => void toggleArchive().catch(toast.failure)}
					/>
				)}
				<MenuRow destructive icon="exit-to-app" title={t('leave.action')} onPress={() => void leave().catch(toast.failure)} />
			</MenuGroup>
		</>
	);
}
