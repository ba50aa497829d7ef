import type { SealedMessage, Stop } from '@bim/client';
import { watchMessageChanges } from '@bim/client';
import { LIMITS, SECOND_MS } from '@bim/domain';
import { delay, noop } from 'es-toolkit';
import type { AppThunk } from '../../messenger/types';
import { keyLoaderOf } from '../keys/conversation-keys';
import { participantsDoubted } from '../list/chats.slice';
import { viewChanged } from '../view/views.slice';
import { fetchMissedChanges, fillHistory, settledUpTo, takeInChanges } from './catch-up';
import { selectHistory } from './histories.slice';
import { holdHistory, inTurn } from './hold-history';

const RETRY_AFTER_MS = 2 * SECOND_MS;

/** Applies changes as they happen, until `closed` resolves. At the first that fails it rejects, so no later one can step over it. */
function listenUntil(conversationId: string, closed: Promise<unknown>): AppThunk<Promise<void>> {
	return async (dispatch, getState, services) => {
		const count = LIMITS.messagePage;
		const since = settledUpTo(selectHistory(getState(), conversationId));
		// When everything that the listener holds is new, more may have slipped past it.
		const apply = (changed: SealedMessage[]): AppThunk<Promise<unknown>> =>
			changed.length === count ? fetchMissedChanges(conversationId) : takeInChanges(conversationId, changed);

		let stop: Stop = noop;
		let applied: Promise<unknown> = Promise.resolve();
		const failed = new Promise((_resolve, reject) => {
			function onChanges(changed: SealedMessage[]) {
				applied = applied.then(() => dispatch(inTurn(conversationId, () => dispatch(apply(changed)))));
				applied.catch(reject);
			}
			stop = watchMessageChanges(services, conversationId, { since, count }, onChanges, () => dispatch(participantsDoubted([conversationId])));
			dispatch(fillHistory(conversationId, LIMITS.cachedMessages)).catch(reject);
		});
		await Promise.race([closed, failed]).finally(stop);
	};
}

/** Keeps the history of a conversation that is on screen in the store, and live. */
export function followHistory(conversationId: string): AppThunk<Stop> {
	return (dispatch, getState, services) => {
		const life = new AbortController();
		const closed = new Promise((resolve) => life.signal.addEventListener('abort', resolve));

		async function follow() {
			while (!life.signal.aborted) {
				try {
					// Asked for now, so that the first message to arrive does not wait for its key.
					keyLoaderOf(services).load(conversationId).catch(noop);
					const hasFirstPage = selectHistory(getState(), conversationId).syncedAt !== null;
					if (hasFirstPage) await dispatch(listenUntil(conversationId, closed));
					else await dispatch(inTurn(conversationId, () => dispatch(fetchMissedChanges(conversationId))));
				} catch {
					dispatch(viewChanged({ id: conversationId, changes: { hasFailed: true } }));
					await Promise.race([closed, delay(RETRY_AFTER_MS)]);
				}
			}
		}

		void dispatch(holdHistory(conversationId, follow));
		return () => life.abort();
	};
}
