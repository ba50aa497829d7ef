import { fetchMessage } from '@bim/client';
import { LIMITS } from '@bim/domain';
import type { AppThunk } from '../../messenger/types';
import { fetchMissedChanges, fillHistory, readPage } from '../history/catch-up';
import {
	excerptReceived,
	latestShown,
	looseMessagesReceived,
	newerExcerptPageReceived,
	olderExcerptPageReceived,
	selectHistory
} from '../history/histories.slice';
import { messageIn, oldestIn, shownCountOf } from '../history/history';
import { inTurn } from '../history/hold-history';
import type { Message } from '../history/message';
import { openMessage } from '../keys/open-messages';

function extendExcerpt(conversationId: string, towards: 'older' | 'newer'): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const { excerpt } = selectHistory(getState(), conversationId);
		if (!excerpt || (towards === 'older' && excerpt.reachesStart)) return;
		const pageReceived = towards === 'older' ? olderExcerptPageReceived : newerExcerptPageReceived;

		await dispatch(
			inTurn(conversationId, async () => {
				const history = selectHistory(getState(), conversationId);
				// An earlier call has already brought this page.
				if (history.excerpt !== excerpt) return;
				const edge = towards === 'older' ? oldestIn(history, excerpt) : messageIn(history, excerpt.ids[0]);
				dispatch(pageReceived(conversationId, await dispatch(readPage(conversationId, towards, edge))));
			})
		);
	};
}

/** Shows one more page: from the cache while it lasts, and then from the server. */
export function loadOlderMessages(conversationId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const history = selectHistory(getState(), conversationId);
		if (history.excerpt) return dispatch(extendExcerpt(conversationId, 'older'));
		const count = shownCountOf(history) + LIMITS.messagePage;
		if (history.hiddenCount === 0) await dispatch(fillHistory(conversationId, count));
		if (!selectHistory(getState(), conversationId).excerpt) dispatch(latestShown(conversationId, count));
	};
}

export const loadNewerMessages = (conversationId: string) => extendExcerpt(conversationId, 'newer');

export function showLatestMessages(conversationId: string): AppThunk {
	return (dispatch, getState) => void (selectHistory(getState(), conversationId).excerpt && dispatch(latestShown(conversationId, 0)));
}

function findMessage(conversationId: string, messageId: string): AppThunk<Promise<Message | null>> {
	return async (dispatch, getState, services) => {
		const held = messageIn(selectHistory(getState(), conversationId), messageId);
		if (held) return held;
		const sealed = await fetchMessage(services, conversationId, messageId);
		return sealed && dispatch(openMessage(sealed));
	};
}

/** Fetches a quoted or pinned message without listing it. False when it no longer exists. */
export function loadMessage(conversationId: string, messageId: string): AppThunk<Promise<boolean>> {
	return (dispatch) =>
		dispatch(
			inTurn(conversationId, async () => {
				const message = await dispatch(findMessage(conversationId, messageId));
				if (message) dispatch(looseMessagesReceived(conversationId, [message]));
				return message !== null;
			})
		);
}

/** Puts a message among the rows, at the cost of two pages however far back it is. False when it no longer exists. */
export function showMessage(conversationId: string, messageId: string): AppThunk<Promise<boolean>> {
	return (dispatch, getState) => {
		function showIfHeld() {
			const { excerpt, latest } = selectHistory(getState(), conversationId);
			if (excerpt?.ids.includes(messageId)) return true;
			const place = latest.ids.indexOf(messageId);
			if (place >= 0) dispatch(latestShown(conversationId, place + LIMITS.messagePage / 2));
			return place >= 0;
		}

		async function fetchAndShow() {
			if (showIfHeld()) return true;
			// It may be newer than all that is held, as when a notification is tapped.
			await dispatch(fetchMissedChanges(conversationId));
			if (showIfHeld()) return true;

			const message = await dispatch(findMessage(conversationId, messageId));
			if (!message) return false;
			const [older, newer] = await Promise.all([
				dispatch(readPage(conversationId, 'older', message)),
				dispatch(readPage(conversationId, 'newer', message))
			]);
			dispatch(excerptReceived(conversationId, { message, older, newer }));
			return true;
		}

		return showIfHeld() ? Promise.resolve(true) : dispatch(inTurn(conversationId, fetchAndShow));
	};
}
