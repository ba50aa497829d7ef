import { provePassword } from '@bim/client';
import { MINUTE_MS } from '@bim/domain';
import { selectMe, selectOrganisation } from '../account/account.slice';
import { deviceChanged } from '../account/device.slice';
import type { AppState, AppSync, AppThunk } from '../messenger/types';

/** Long enough to pick a photo or copy a line from another app. */
const GRACE_MS = MINUTE_MS;

export const selectIsAppLockRequired = (state: AppState) => selectOrganisation(state)?.policies.requireAppLock ?? false;
export const selectHasAppLock = (state: AppState) => state.settings.appLock || selectIsAppLockRequired(state);
export const selectIsLocked = (state: AppState) => state.device.isLocked;
/** Someone is looking at the locked app. */
export const selectAwaitsUnlock = (state: AppState) => state.device.isLocked && state.device.isForeground;

export const appUnlocked = () => deviceChanged({ isLocked: false });

/** For a browser, or a phone with no passcode of its own. Rejects as signing in does. */
export const unlockWithPassword =
	(password: string): AppThunk<Promise<void>> =>
	async (dispatch, getState, { connection }) => {
		await provePassword(connection.config, { email: selectMe(getState())?.email ?? '', password });
		dispatch(appUnlocked());
	};

/** Locks at the start and whenever the app leaves the screen. Only a quick return unlocks it without asking. */
export const appLockSync: AppSync = ({ dispatch, getState, onChange }) => {
	const lock = () => dispatch(deviceChanged({ isLocked: selectHasAppLock(getState()) }));
	lock();

	onChange(
		(state) => state.device.isForeground,
		(isForeground) => {
			if (isForeground || selectIsLocked(getState())) return;
			const leftAt = Date.now();
			lock();
			return () => {
				// A clock that was set back earns no grace.
				const awayMs = Date.now() - leftAt;
				if (awayMs >= 0 && awayMs < GRACE_MS) dispatch(appUnlocked());
				else lock();
			};
		}
	);
	onChange(selectHasAppLock, (hasAppLock) => void (hasAppLock || dispatch(appUnlocked())));
};
