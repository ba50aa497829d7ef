import { SECOND_MS } from '@bim/domain';
import { noop } from 'es-toolkit';
import { deviceChanged, selectStorageFailed } from '../account/device.slice';
import { restoreOutbox } from '../chat/outbox/outbox-storage';
import type { AppSync } from '../messenger/types';

const RETRY_EVERY_MS = 3 * SECOND_MS;

/** Nothing announces that space has been freed, so this keeps trying to save what is only in memory. Once it has, the warning goes. */
export const storageRecoverySync: AppSync = ({ services: { settings, cache }, dispatch, onChange }) => {
	async function recover() {
		if (!(await dispatch(restoreOutbox()))) return;
		// Unsent messages and drafts get the first of the room, and some may have been refused while the cache took the rest.
		for (const storage of [settings, cache, settings]) await storage.saveRefused();
		dispatch(deviceChanged({ storageFailed: false }));
	}

	onChange(selectStorageFailed, (hasFailed) => {
		if (!hasFailed) return;
		const timer = setInterval(() => void recover().catch(noop), RETRY_EVERY_MS);
		return () => clearInterval(timer);
	});
};
