import type { MessageCursor, SealedMessage } from '@bim/client';
import { fetchMessageChanges, fetchMessagePage } from '@bim/client';
import { LIMITS, SECOND_MS } from '@bim/domain';
import { forgetMedia } from '../../media/transfers';
import type { AppThunk } from '../../messenger/types';
import { openMessages } from '../keys/open-messages';
import { selectConversation } from '../list/chats.slice';
import { changesReceived, historyCaughtUp, newestPageReceived, olderPageReceived, selectHistory } from './histories.slice';
import type { History } from './history';
import { messageIn, oldestIn } from './history';
import { inTurn } from './hold-history';
import type { Message } from './message';

/** A change can commit after one that bears a later time, so each look goes back a little before the last change seen. */
const OVERLAP_MS = 10 * SECOND_MS;

/** Past this, starting again from the newest page is cheaper than catching up. */
const MOST_CHANGES = 2 * LIMITS.cachedMessages;

/** Every change from before this time has been taken in. */
export const settledUpTo = ({ syncedAt }: History) => Math.max(0, (syncedAt ?? 0) - OVERLAP_MS);

export function readPage(
	conversationId: string,
	towards: 'older' | 'newer',
	from?: MessageCursor,
	count: number = LIMITS.messagePage
): AppThunk<Promise<Message[]>> {
	return async (dispatch, _getState, services) =>
		dispatch(openMessages(await fetchMessagePage(services, conversationId, { towards, from, count })));
}

export function takeInChanges(conversationId: string, sealed: SealedMessage[]): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const changes = await dispatch(openMessages(sealed));
		const before = selectHistory(getState(), conversationId);
		dispatch(changesReceived(conversationId, changes));

		for (const { id, deletedAt } of changes) {
			const mediaId = deletedAt && messageIn(before, id)?.body?.mediaId;
			if (mediaId) dispatch(forgetMedia(mediaId));
		}
	};
}

/** Gives the number of changes that it read. */
export function fetchMissedChanges(conversationId: string): AppThunk<Promise<number>> {
	return async (dispatch, getState, services) => {
		const history = selectHistory(getState(), conversationId);
		const changes = history.syncedAt
			? await fetchMessageChanges(services, conversationId, { since: settledUpTo(history), count: MOST_CHANGES })
			: null;
		if (changes && changes.length < MOST_CHANGES) await dispatch(takeInChanges(conversationId, changes));
		else dispatch(newestPageReceived(conversationId, await dispatch(readPage(conversationId, 'older'))));
		return changes?.length ?? 0;
	};
}

/** Fetches older pages until the newest `count` messages, or all there are, are held. Arrivals get their turn between pages. */
export function fillHistory(conversationId: string, count: number): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const held = () => selectHistory(getState(), conversationId);
		const isShort = () => held().syncedAt !== null && !held().latest.reachesStart && held().latest.ids.length < count;
		async function addPage() {
			if (isShort())
				dispatch(olderPageReceived(conversationId, await dispatch(readPage(conversationId, 'older', oldestIn(held(), held().latest)))));
		}
		while (isShort()) await dispatch(inTurn(conversationId, addPage));
	};
}

/** Brings a held history up to its conversation's revision, and gives the number of changes that it read. */
export function catchUp(conversationId: string): AppThunk<Promise<number>> {
	return async (dispatch, getState) => {
		const revision = selectConversation(getState(), conversationId)?.revision;
		if (revision === undefined || revision === selectHistory(getState(), conversationId).revision) return 0;
		const changeCount = await dispatch(inTurn(conversationId, () => dispatch(fetchMissedChanges(conversationId))));
		await dispatch(fillHistory(conversationId, LIMITS.cachedMessages));
		dispatch(historyCaughtUp(conversationId, revision));
		return changeCount;
	};
}
