import { fetchOwnLeases, releaseLeases, renewLease } from '@bim/client';
import { MINUTE_MS, PRESENCE_LEASE_MS } from '@bim/domain';
import { noop, once, pickBy } from 'es-toolkit';
import { selectIsForeground, selectIsOffline } from '../../account/device.slice';
import type { AppState, AppSync, AppThunk, Services } from '../../messenger/types';
import { perSignIn } from '../background/per-sign-in';
import { idlenessChanged, selectIsIdle } from './presence.slice';

/** Twice within a lease, with time to spare, so that one slow write does not end it. */
const RENEW_EVERY_MS = 0.4 * PRESENCE_LEASE_MS;

/** After this an open laptop stops counting as connected, and so stops silencing the phone. */
const IDLE_AFTER_MS = 2 * MINUTE_MS;

const lastUseOf = perSignIn(() => ({ at: Date.now() }));

/** Call it at any touch or key. */
export function noteUse(): AppThunk {
	return (dispatch, getState, services) => {
		lastUseOf(services).at = Date.now();
		if (selectIsIdle(getState())) dispatch(idlenessChanged(false));
	};
}

/** Clears up after devices that were killed or signed out while they held a lease. */
async function releaseExpiredLeases(services: Services): Promise<void> {
	const { lastSeenAt, renewedAt } = await fetchOwnLeases(services);
	const deviceIds = Object.keys(pickBy(renewedAt, (at) => lastSeenAt - at > PRESENCE_LEASE_MS));
	if (deviceIds.length > 0) await releaseLeases(services, deviceIds);
}

const selectIsConnected = (state: AppState) => selectIsForeground(state) && !selectIsIdle(state) && !selectIsOffline(state);

/** Holds this device's "connected" lease while the app is on screen and in use. A lost write needs no retry, since leases expire. */
export const leaseSync: AppSync = ({ services, dispatch, onChange }) => {
	const tidyOnce = once(() => releaseExpiredLeases(services));

	function renew() {
		if (Date.now() - lastUseOf(services).at > IDLE_AFTER_MS) dispatch(idlenessChanged(true));
		else renewLease(services).then(tidyOnce).catch(noop);
	}

	onChange(selectIsForeground, (isForeground) => (isForeground ? dispatch(noteUse()) : undefined));
	onChange(selectIsConnected, (isConnected) => {
		if (!isConnected) return;
		renew();
		const timer = setInterval(renew, RENEW_EVERY_MS);
		return () => {
			clearInterval(timer);
			if (!services.signal.aborted) releaseLeases(services, [services.identity.deviceId]).catch(noop);
		};
	});
};
