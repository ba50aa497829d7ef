import { reconnect } from '@bim/client';
import { noop } from 'es-toolkit';
import { selectHasNetwork, selectIsForeground, selectIsOffline } from '../../account/device.slice';
import type { AppSync } from '../../messenger/types';

/** Tries the server at once when the network, or the person, comes back. */
export const reconnectSync: AppSync = ({ services, getState, onChange }) => {
	const isCutOff = () => selectHasNetwork(getState()) && selectIsOffline(getState());
	const retryOnReturn = (hasReturned: boolean) => void (hasReturned && isCutOff() && reconnect(services).catch(noop));
	onChange(selectHasNetwork, retryOnReturn);
	onChange(selectIsForeground, retryOnReturn);
};
