import { createSelector } from '@reduxjs/toolkit';
import { difference } from 'es-toolkit';
import { selectOrganisation } from '../account/account.slice';
import { deviceChanged } from '../account/device.slice';
import { restoreOutbox } from '../chat/outbox/outbox-storage';
import { selectUnsentMediaIds } from '../chat/outbox/outbox.slice';
import type { AppState, AppSync } from '../messenger/types';
import { filesToEvict } from './eviction';
import { selectCachedFiles } from './media.slice';
import { mediaStoresOf } from './stores';
import { removeFiles } from './transfers';

const selectPurgedBefore = (state: AppState) => selectOrganisation(state)?.purgedBefore ?? 0;
const selectEvictedIds = createSelector([selectCachedFiles, selectPurgedBefore], filesToEvict);

/** Keeps the device store to what the outbox needs and the cache has room for. */
export const mediaSync: AppSync = ({ services, dispatch, getState, onChange }) => {
	const removeUnlessUnsent = (ids: string[]) => dispatch(removeFiles(difference(ids, selectUnsentMediaIds(getState()))));

	async function start() {
		services.platform.media.closeAll();
		const storedIds = await mediaStoresOf(services).device.ids();
		const hasOutbox = await dispatch(restoreOutbox());
		// Without the outbox there is no telling which files still have to be sent.
		if (!hasOutbox || services.signal.aborted) return;

		// An unlisted file was cut short, or its list was dropped with the history of a device that stayed offline too long.
		removeUnlessUnsent(difference(storedIds, Object.keys(selectCachedFiles(getState()))));
		onChange(selectEvictedIds, removeUnlessUnsent);
	}

	start().catch(() => dispatch(deviceChanged({ storageFailed: true })));
};
