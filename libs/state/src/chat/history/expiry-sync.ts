import { DAY_MS, MINUTE_MS } from '@bim/domain';
import { noop } from 'es-toolkit';
import { selectCheckedInAt, selectOrganisation } from '../../account/account.slice';
import { selectIsForeground, selectIsOffline } from '../../account/device.slice';
import type { AppState, AppSync, AppThunk } from '../../messenger/types';
import { selectChatsByActivity } from '../list/chat-selectors';
import { chatsForgotten, previewOpened } from '../list/chats.slice';
import { restoreAllChats, uncacheChat } from '../list/load-chats';
import { historyPurged, selectHistories } from './histories.slice';
import { holdHistory, selectPurgedBefore } from './hold-history';

const LAST_PURGE = 'purgedBefore';

/** Drops the device's copies of what retention has removed from the server. */
function purgeBefore(time: number): AppThunk<Promise<void>> {
	return async (dispatch, getState, { cache }) => {
		if (time === 0 || time === (await cache.read<number>(LAST_PURGE))) return;
		await dispatch(restoreAllChats());
		for (const { id, conversation, tally } of selectChatsByActivity(getState())) {
			if (conversation.lastMessageAt < time) dispatch(previewOpened({ id, stored: conversation.preview, preview: null }));
			const mayHoldPurged = (tally.oldestAt ?? time) < time || id in selectHistories(getState());
			if (mayHoldPurged) await dispatch(holdHistory(id, () => dispatch(historyPurged(id, time))));
		}
		await cache.write(LAST_PURGE, time);
	};
}

function hasBeenAwayTooLong(state: AppState): boolean {
	const days = selectOrganisation(state)?.policies.offlineWipeDays;
	return selectIsOffline(state) && Date.now() - (selectCheckedInAt(state) ?? Infinity) > (days ?? Infinity) * DAY_MS;
}

/** Applies the organisation's two limits on how long a device keeps history: retention, and days without reaching the server. */
export const expirySync: AppSync = ({ services, dispatch, getState, onChange, onStop }) => {
	// One that is cut short is not recorded, so the next start runs it again.
	onChange(selectPurgedBefore, (time) => void dispatch(purgeBefore(time)).catch(noop));

	function dropOverdueHistory() {
		const chats = selectChatsByActivity(getState());
		if (chats.length === 0 || !hasBeenAwayTooLong(getState())) return;
		dispatch(chatsForgotten());
		// These queue behind any save that is under way, which clearing the storage would not.
		for (const { id } of chats) uncacheChat(services, id);
		services.platform.cacheStorage.clear().catch(noop);
	}

	onChange(selectIsForeground, dropOverdueHistory);
	onChange(selectIsOffline, dropOverdueHistory);
	const timer = setInterval(dropOverdueHistory, MINUTE_MS);
	onStop(() => clearInterval(timer));
};
