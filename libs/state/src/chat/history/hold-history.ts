import { Mutex } from 'es-toolkit';
import { selectOrganisation } from '../../account/account.slice';
import type { AppState, AppThunk } from '../../messenger/types';
import { CacheFolder } from '../background/cache-folder';
import { perSignIn } from '../background/per-sign-in';
import { selectChat } from '../list/chats.slice';
import { historyReleased, historyRestored } from './histories.slice';
import type { History } from './history';
import { cachedPartOf, EMPTY_HISTORY, withoutMessagesBefore } from './history';

interface Hold {
	holders: number;
	restored: Promise<void>;
	turns: Mutex;
}

export const cachedHistories = new CacheFolder<History>('history/', cachedPartOf);

const holdsOf = perSignIn(() => new Map<string, Hold>());

export const selectPurgedBefore = (state: AppState) => selectOrganisation(state)?.purgedBefore ?? 0;

function restoreHistory(conversationId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, services) => {
		const cached = (await cachedHistories.read(services, conversationId)) ?? EMPTY_HISTORY;
		dispatch(historyRestored({ conversationId, history: withoutMessagesBefore(cached, selectPurgedBefore(getState())) }));
	};
}

/** Has a conversation's history in the store while `work` runs. When nothing holds it any more, it is only on disk. */
export function holdHistory<Result>(conversationId: string, work: (turns: Mutex) => Result | Promise<Result>): AppThunk<Promise<Result>> {
	return async (dispatch, getState, services) => {
		const holds = holdsOf(services);
		const hold = holds.get(conversationId) ?? { holders: 0, restored: dispatch(restoreHistory(conversationId)), turns: new Mutex() };
		holds.set(conversationId, hold);
		hold.holders += 1;
		try {
			await hold.restored;
			return await work(hold.turns);
		} finally {
			hold.holders -= 1;
			if (hold.holders === 0) {
				holds.delete(conversationId);
				dispatch(historyReleased(conversationId));
				// A page that was on its way when the chat was dropped must not outlast it.
				if (!selectChat(getState(), conversationId)) cachedHistories.remove(services, conversationId);
			}
		}
	};
}

/** Fetching and applying take turns, or a page read just before an edit could be applied just after it, and keep the old text. */
export function inTurn<Result>(conversationId: string, work: () => Promise<Result>): AppThunk<Promise<Result>> {
	return holdHistory(conversationId, async (turns) => {
		await turns.acquire();
		return work().finally(() => turns.release());
	});
}
