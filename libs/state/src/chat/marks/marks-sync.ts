import type { Participant } from '@bim/client';
import { fetchPinnedParticipants, updateMarks, watchParticipants } from '@bim/client';
import { SECOND_MS } from '@bim/domain';
import { noop } from 'es-toolkit';
import { selectIsOffline } from '../../account/device.slice';
import type { AppSync, AppThunk } from '../../messenger/types';
import { selectSettings } from '../../personal/settings.slice';
import { createListSelector } from '../background/selectors';
import { workThrough } from '../background/work-through';
import { applyMarkChanges } from '../list/chat';
import { chatIdsWhere } from '../list/chat-selectors';
import { marksSaved, participantsDoubted, participantsReceived, selectChat, selectChatsById, selectConfirmedIds } from '../list/chats.slice';
import { confirmChat, restoreChats } from '../list/load-chats';

/** Reading a busy conversation costs a write this often, and not one for each message. */
const SAVE_EVERY_MS = SECOND_MS;

const selectUnconfirmedIds = createListSelector([selectChatsById, selectConfirmedIds], (chats, confirmed) =>
	Object.keys(chats).filter((id) => !confirmed[id])
);

function saveMarks(id: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, services) => {
		const { markChanges: changes, conversation } = selectChat(getState(), id) ?? {};
		if (!changes) return;
		const hasRead = changes.read?.movesBack === false;
		const withReceipt = hasRead && conversation?.type === 'direct' && selectSettings(getState()).sendReceipts;
		const before = await updateMarks(services, id, (marks) => applyMarkChanges(marks, changes), { withReceipt });
		dispatch(marksSaved({ before, changes }));
	};
}

/** A pinned chat is listed however long it has been quiet. */
function receiveParticipants(participants: Participant[]): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		dispatch(participantsReceived(participants));
		const pinnedIds = participants.filter(({ pinned }) => pinned).map(({ conversationId }) => conversationId);
		await dispatch(restoreChats(pinnedIds));
		await Promise.allSettled(pinnedIds.filter((id) => !selectChat(getState(), id)).map((id) => dispatch(confirmChat(id))));
	};
}

/** Keeps what is read, muted and pinned the same on all of a member's devices. */
export const marksSync: AppSync = (context) => {
	const { services, dispatch, getState, onChange, onStop } = context;
	const onChanges = (participants: Participant[]) => void dispatch(receiveParticipants(participants));
	const fetchPinned = () => void fetchPinnedParticipants(services).then(onChanges, noop);

	function onOverflow() {
		dispatch(participantsDoubted(Object.keys(selectChatsById(getState()))));
		fetchPinned();
	}

	onStop(watchParticipants(services, { onChanges, onOverflow }));
	onChange(selectIsOffline, (isOffline) => (isOffline ? undefined : fetchPinned()));
	workThrough(context, { selectDueIds: selectUnconfirmedIds, work: (id) => dispatch(confirmChat(id)) });
	workThrough(context, {
		selectDueIds: chatIdsWhere((chat) => chat.markChanges !== null),
		work: (id, restFor) => dispatch(saveMarks(id)).then(() => restFor(SAVE_EVERY_MS))
	});
};
