import type { Conversation } from '@bim/client';
import { watchLatestConversations } from '@bim/client';
import { isEqual, noop } from 'es-toolkit';
import type { AppSync, AppSyncContext, AppThunk } from '../../messenger/types';
import { createListSelector } from '../background/selectors';
import { workThrough } from '../background/work-through';
import { openPreview } from '../keys/open-messages';
import { chatIdsWhere, isPinned, selectChatsByActivity } from './chat-selectors';
import {
	chatsBecameReadable,
	FIRST_WINDOW_SIZE,
	participantsDoubted,
	previewOpened,
	selectAreChatsLoading,
	selectChatsById,
	selectConversation,
	selectWindow,
	selectWindowIds,
	windowListed
} from './chats.slice';
import { cachedChats, receiveConversations, restoreChats } from './load-chats';

/** Names the few chats that a start reads, however many are cached. */
const STARTING_IDS = 'startingChats';

const selectStartingIds = createListSelector(
	[chatIdsWhere((chat, rank) => rank < FIRST_WINDOW_SIZE || isPinned(chat) || chat.markChanges !== null)],
	(ids) => [...ids].sort()
);

function receiveWindow(changed: Conversation[], ids: string[], size: number): AppThunk {
	return (dispatch, getState) => {
		dispatch(receiveConversations(changed));
		if (selectAreChatsLoading(getState()) || !isEqual(ids, selectWindowIds(getState()))) dispatch(windowListed(ids));

		// A chat that is recent enough for the window, yet is not in it, has probably lost this member.
		const lastId = ids[size - 1];
		const windowStart = (lastId && selectConversation(getState(), lastId)?.lastMessageAt) || 0;
		const listed = new Set(ids);
		const missing = selectChatsByActivity(getState()).filter(
			({ id, conversation }) => !listed.has(id) && conversation.lastMessageAt > windowStart
		);
		if (missing.length > 0) dispatch(participantsDoubted(missing.map(({ id }) => id)));
	};
}

function refreshPreview(id: string): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const stored = selectConversation(getState(), id)?.preview ?? null;
		dispatch(previewOpened({ id, stored, preview: stored && (await dispatch(openPreview(id, stored))) }));
	};
}

async function restoreThenListen({ services, dispatch, onChange }: AppSyncContext): Promise<void> {
	const startingIds = await services.cache.read<string[]>(STARTING_IDS).catch(() => undefined);
	if (startingIds?.length) {
		await dispatch(restoreChats(startingIds));
		dispatch(chatsBecameReadable());
	}
	if (services.signal.aborted) return;

	onChange(selectStartingIds, (ids) => void services.cache.write(STARTING_IDS, ids).catch(noop));
	onChange(selectWindow, ({ size }) => watchLatestConversations(services, size, (changed, ids) => dispatch(receiveWindow(changed, ids, size))));
}

export const listSync: AppSync = (context) => {
	cachedChats.mirror(context, selectChatsById);
	workThrough(context, { selectDueIds: chatIdsWhere((chat) => chat.isPreviewStale), work: (id) => context.dispatch(refreshPreview(id)) });
	void restoreThenListen(context);
};
