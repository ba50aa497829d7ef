import { fetchDirectoryPage } from '@bim/client';
import { directConversationId, foldText, searchKeyFor } from '@bim/domain';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { selectIsOffline } from '../../account/device.slice';
import { useAppDispatch, useAppSelector } from '../../messenger/hooks';
import type { AppState, AppThunk } from '../../messenger/types';
import { adoptMembers } from '../members/load-members';
import { selectMember } from '../members/members.slice';
import { selectChatIds, selectChatsByActivity, selectPartnerId } from './chat-selectors';
import { selectChat, selectHasMoreChats } from './chats.slice';
import { confirmChat, restoreAllChats } from './load-chats';

const TYPING_PAUSE_MS = 200;

/** Loads the chats of that name that the list has not reached: from the cache, then as many as the server answers with. */
export function loadChatsNamed(search: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, services) => {
		const searchKey = searchKeyFor(search);
		if (!searchKey || !selectHasMoreChats(getState())) return;
		await dispatch(restoreAllChats());
		if (selectIsOffline(getState())) return;

		const loadUnknown = (ids: string[]) => Promise.all(ids.filter((id) => !selectChat(getState(), id)).map((id) => dispatch(confirmChat(id))));
		async function loadDirectChats() {
			const colleagues = await fetchDirectoryPage(services, searchKey, null);
			dispatch(adoptMembers(colleagues));
			await loadUnknown(colleagues.map(({ id }) => directConversationId(services.identity.memberId, id)));
		}
		await Promise.allSettled([
			services.call('room.search', { search }).then(({ conversationIds }) => loadUnknown(conversationIds)),
			loadDirectChats()
		]);
	};
}

export function selectChatIdsNamed(state: AppState, query: string): string[] {
	const words = foldText(query).split(/\s+/).filter(Boolean);
	if (words.length === 0) return selectChatIds(state);
	const named = selectChatsByActivity(state).filter(({ id, conversation }) => {
		const name = foldText(conversation.name ?? selectMember(state, selectPartnerId(state, id))?.displayName ?? '');
		return words.every((word) => name.includes(word));
	});
	return named.map(({ id }) => id);
}

/** With an empty query, the ids are the whole list's. */
export function useChatSearch(query: string) {
	const dispatch = useAppDispatch();
	const search = query.trim();
	const [settled] = useDebounce(search, TYPING_PAUSE_MS);
	const [answered, setAnswered] = useState('');

	useEffect(() => {
		let isWanted = true;
		void dispatch(loadChatsNamed(settled)).finally(() => isWanted && setAnswered(settled));
		return () => void (isWanted = false);
	}, [dispatch, settled]);

	return { ids: useAppSelector((state) => selectChatIdsNamed(state, search), shallowEqual), isSearching: search !== '' && search !== answered };
}
