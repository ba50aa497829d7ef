import { compact, noop } from 'es-toolkit';
import { deviceChanged } from '../../account/device.slice';
import { discardMedia } from '../../media/transfers';
import type { AppState, AppThunk } from '../../messenger/types';
import { perSignIn } from '../background/per-sign-in';
import type { OutboxEntry } from './outbox.slice';
import { entriesSet, entryRemoved, ownMediaIdOf, selectEntries, selectEntry } from './outbox.slice';

/** Each message is stored under a name of its own, so that two browser tabs cannot overwrite each other's. */
const PREFIX = 'outbox/';

const restoreOf = perSignIn((): { outcome?: Promise<boolean> } => ({}));

/** Reads what an earlier run left unsent. New messages wait for it, so that they queue behind. After a `false`, the next call tries again. */
export function restoreOutbox(): AppThunk<Promise<boolean>> {
	return (dispatch, getState, services) => {
		async function restore() {
			const names = await services.settings.names(PREFIX);
			const stored = compact(await Promise.all(names.map((name) => services.settings.read<OutboxEntry>(name))));
			dispatch(entriesSet(stored.filter(({ id }) => !selectEntry(getState(), id))));
			return true;
		}
		function giveUp() {
			delete restoreOf(services).outcome;
			dispatch(deviceChanged({ storageFailed: true }));
			return false;
		}
		return (restoreOf(services).outcome ??= restore().catch(giveUp));
	};
}

export const nextPlace = (state: AppState) => Math.max(Date.now(), (selectEntries(state).at(-1)?.place ?? 0) + 1);

/** On a full device the message still goes, from memory, and the person is told that nothing is being saved. */
export function saveEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
	return async (dispatch, _getState, services) => {
		// Queued before the store hears of it, so that the attempt which that starts finds it stored.
		const written = services.settings.write(PREFIX + entry.id, entry);
		dispatch(entriesSet([entry]));
		try {
			await written;
		} catch {
			dispatch(deviceChanged({ storageFailed: true }));
			// The copy from before it was cancelled would be sent after a restart.
			if (entry.isCancelled) await services.settings.dropOutdated(PREFIX + entry.id).catch(noop);
		}
	};
}

export function removeEntry(id: string): AppThunk {
	return (dispatch, _getState, { settings }) => {
		// One that stays behind is sent again at the next start, which the server takes as a repeat.
		settings.remove(PREFIX + id).catch(noop);
		dispatch(entryRemoved(id));
	};
}

/** Waits until an entry is stored, and takes in that another tab has finished or cancelled it. */
export function checkEntry(id: string): AppThunk<Promise<OutboxEntry | undefined>> {
	return async (dispatch, getState, services) => {
		const stored = await services.settings.read<OutboxEntry>(PREFIX + id);
		if (!stored) dispatch(entryRemoved(id));
		else if (stored?.isCancelled && selectEntry(getState(), id)) dispatch(entriesSet([stored]));
		return selectEntry(getState(), id);
	};
}

export function abandonEntry(entry: OutboxEntry): AppThunk {
	return (dispatch) => {
		const mediaId = ownMediaIdOf(entry);
		dispatch(removeEntry(entry.id));
		if (mediaId) dispatch(discardMedia(mediaId));
	};
}

export function abandonEntriesOf(conversationId: string): AppThunk {
	return (dispatch, getState) => {
		for (const entry of selectEntries(getState())) if (entry.message.conversationId === conversationId) dispatch(abandonEntry(entry));
	};
}
