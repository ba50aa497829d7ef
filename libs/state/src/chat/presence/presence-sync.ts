import type { Leases, Stop } from '@bim/client';
import { IDS_PER_QUERY, watchLeases } from '@bim/client';
import { PRESENCE_LEASE_MS } from '@bim/domain';
import { noop, uniq } from 'es-toolkit';
import { selectIsForeground } from '../../account/device.slice';
import type { AppSync } from '../../messenger/types';
import { createListSelector, serverNow } from '../background/selectors';
import { presenceReceived, selectShownIds } from './presence.slice';

/** Lets a list finish mounting its rows, or scrolling, before the listener is replaced. */
const SETTLE_MS = 250;

const selectWatchedIds = createListSelector([selectShownIds, selectIsForeground], (shownIds, isForeground) =>
	isForeground
		? uniq([...shownIds].reverse())
				.slice(0, IDS_PER_QUERY)
				.sort()
		: []
);

/** One listener for the members most recently put on screen. */
export const presenceSync: AppSync = ({ services, dispatch, getState, onChange, onStop }) => {
	let expiry: ReturnType<typeof setTimeout> | undefined;

	function show(members: Leases[]) {
		const timeLeft = ({ renewedAt }: Leases) => Math.max(...Object.values(renewedAt)) + PRESENCE_LEASE_MS - serverNow(getState());
		dispatch(presenceReceived(members.map((leases) => ({ id: leases.memberId, isOnline: timeLeft(leases) > 0, lastSeenAt: leases.lastSeenAt }))));

		// A lease that simply runs out changes no document.
		const running = members.map(timeLeft).filter((left) => left > 0);
		clearTimeout(expiry);
		if (running.length > 0) expiry = setTimeout(() => show(members), Math.min(...running));
	}

	onStop(() => clearTimeout(expiry));
	onChange(selectWatchedIds, (memberIds) => {
		if (memberIds.length === 0) return;
		let stop: Stop = noop;
		const settling = setTimeout(() => (stop = watchLeases(services, memberIds, show)), SETTLE_MS);
		return () => {
			clearTimeout(settling);
			stop();
		};
	});
};
