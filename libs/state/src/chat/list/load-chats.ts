import type { Conversation, Participant } from '@bim/client';
import { fetchConversation, fetchParticipants, IDS_PER_QUERY } from '@bim/client';
import { partnerIdOf } from '@bim/domain';
import DataLoader from 'dataloader';
import { chunk, compact, keyBy } from 'es-toolkit';
import { forgetConversationMedia } from '../../media/transfers';
import type { AppThunk, Services } from '../../messenger/types';
import { CacheFolder } from '../background/cache-folder';
import { perSignIn } from '../background/per-sign-in';
import { cachedHistories } from '../history/hold-history';
import { loadMembers, restoreMembers } from '../members/load-members';
import { abandonEntriesOf } from '../outbox/outbox-storage';
import type { Chat } from './chat';
import {
	chatDropped,
	chatsRestored,
	conversationsReceived,
	participantsReceived,
	selectChat,
	selectHasMoreChats,
	selectWindow,
	windowWidened
} from './chats.slice';

const RESTORED_AT_ONCE = 100;

export const cachedChats = new CacheFolder<Chat>('chat/');

const participantLoaderOf = perSignIn(
	(services) =>
		new DataLoader<string, Participant | undefined>(
			async (ids) => {
				const found = keyBy(await fetchParticipants(services, ids), ({ conversationId }) => conversationId);
				return ids.map((id) => found[id]);
			},
			{ maxBatchSize: IDS_PER_QUERY, cache: false }
		)
);

const partnerIdsIn = (conversations: Conversation[], { identity }: Services) =>
	compact(conversations.map((conversation) => partnerIdOf(conversation, identity.memberId)));

export function receiveConversations(conversations: Conversation[]): AppThunk {
	return (dispatch, _getState, services) => {
		if (conversations.length === 0) return;
		dispatch(conversationsReceived(conversations));
		void dispatch(loadMembers(partnerIdsIn(conversations, services)));
	};
}

/** Reads chats from the cache, each with the colleague whose name it bears. */
export function restoreChats(ids: string[]): AppThunk<Promise<void>> {
	return async (dispatch, getState, services) => {
		const chats = await cachedChats.readMany(
			services,
			ids.filter((id) => !selectChat(getState(), id))
		);
		if (chats.length === 0) return;
		const partnerIds = partnerIdsIn(
			chats.map(({ conversation }) => conversation),
			services
		);
		await dispatch(restoreMembers(partnerIds));
		dispatch(chatsRestored(chats));
		void dispatch(loadMembers(partnerIds));
	};
}

export function restoreAllChats(): AppThunk<Promise<void>> {
	return async (dispatch, _getState, services) => {
		for (const ids of chunk(await cachedChats.ids(services), RESTORED_AT_ONCE)) await dispatch(restoreChats(ids));
	};
}

export function loadMoreChats(): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		if (!selectHasMoreChats(getState())) return;
		const window = selectWindow(getState());
		await dispatch(restoreAllChats());
		if (selectWindow(getState()) === window) dispatch(windowWidened());
	};
}

export function uncacheChat(services: Services, id: string): void {
	cachedChats.remove(services, id);
	cachedHistories.remove(services, id);
}

function dropChat(id: string): AppThunk {
	return (dispatch, _getState, services) => {
		dispatch(chatDropped(id));
		dispatch(abandonEntriesOf(id));
		dispatch(forgetConversationMedia(id));
		uncacheChat(services, id);
	};
}

/** Asks the server whether the member takes part in a conversation. If so it is loaded, and if not every trace of it is dropped. */
export function confirmChat(id: string): AppThunk<Promise<boolean>> {
	return async (dispatch, getState, services) => {
		const participant = await participantLoaderOf(services).load(id);
		if (!participant) {
			if (selectChat(getState(), id)) dispatch(dropChat(id));
			return false;
		}
		if (!selectChat(getState(), id)) dispatch(receiveConversations([await fetchConversation(services, id)]));
		dispatch(participantsReceived([participant]));
		return true;
	};
}
