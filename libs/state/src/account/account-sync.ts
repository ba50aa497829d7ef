import { watchDepartments, watchOrganisation, watchOwnDevice, watchOwnMember } from '@bim/client';
import { MINUTE_MS } from '@bim/domain';
import { noop } from 'es-toolkit';
import type { CoreSync } from '../core/sync';
import { accountChanged } from './account.slice';
import { deviceChanged, selectIsForeground, selectIsOffline } from './device.slice';

const CHECK_IN_EVERY_MS = 5 * MINUTE_MS;

/** Keeps the organisation and the member's own record current, and ends the sign-in when the server has. */
export const accountSync: CoreSync = ({ services, dispatch, getState, onChange, onStop }) => {
	onStop(watchOwnDevice(services, { onGone: services.endSignIn, onReach: (reachesServer) => dispatch(deviceChanged({ reachesServer })) }));
	onStop(watchOrganisation(services, (organisation) => dispatch(accountChanged({ organisation }))));
	onStop(watchOwnMember(services, (me) => dispatch(accountChanged({ me })), services.endSignIn));
	onStop(watchDepartments(services, (departments) => dispatch(accountChanged({ departments }))));

	const isInUse = () => selectIsForeground(getState()) && !selectIsOffline(getState());
	const noteCheckIn = ({ now }: { now: number }) => dispatch(accountChanged({ clockOffsetMs: now - Date.now(), checkedInAt: Date.now() }));
	// One that goes unanswered is made up for by the next.
	const checkIn = () => void (isInUse() && services.call('device.checkIn', {}).then(noteCheckIn, noop));

	onChange(isInUse, checkIn);
	const timer = setInterval(checkIn, CHECK_IN_EVERY_MS);
	onStop(() => clearInterval(timer));
};
