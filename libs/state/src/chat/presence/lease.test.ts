import { fetchOwnLeases, releaseLeases, renewLease } from '@bim/client';
import { MINUTE_MS } from '@bim/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { deviceChanged } from '../../account/device.slice';
import { startSync } from '../../core/sync';
import { createTestStore } from '../../testing';
import { leaseSync, noteUse } from './lease';

vi.mock('@bim/client', async (original) => ({
	...(await original()),
	renewLease: vi.fn(async () => {}),
	releaseLeases: vi.fn(async () => {}),
	fetchOwnLeases: vi.fn(async () => ({ lastSeenAt: 0, renewedAt: {} }))
}));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().clearAllMocks());

const releasedIds = () => releaseLeases.mock.calls.flatMap(([, deviceIds]) => deviceIds);

function openApp() {
	const store = createTestStore({}, {});
	startSync(store, leaseSync);
	return store;
}

it('gives the lease up when the app is left untouched, and takes it again at a touch', async () => {
	const store = openApp();
	await vi.advanceTimersByTimeAsync(3 * MINUTE_MS);
	expect(releasedIds()).toEqual(['device']);

	renewLease.mockClear();
	await vi.advanceTimersByTimeAsync(60 * MINUTE_MS);
	expect(renewLease).not.toHaveBeenCalled();
	store.dispatch(noteUse());
	expect(renewLease).toHaveBeenCalledOnce();
});

it('holds the lease while the app is used, and releases it the moment that it leaves the screen', async () => {
	const store = openApp();
	for (let minute = 0; minute < 10; minute++) {
		store.dispatch(noteUse());
		await vi.advanceTimersByTimeAsync(MINUTE_MS);
	}
	expect(renewLease).toHaveBeenCalledTimes(21);
	expect(releasedIds()).toEqual([]);

	store.dispatch(deviceChanged({ isForeground: false }));
	expect(releasedIds()).toEqual(['device']);
});

it("clears other devices' expired leases, and only those", async () => {
	fetchOwnLeases.mockResolvedValueOnce({ lastSeenAt: 10 * MINUTE_MS, renewedAt: { laptop: 9 * MINUTE_MS, lostPhone: MINUTE_MS } });
	openApp();
	await vi.advanceTimersByTimeAsync(MINUTE_MS);
	expect(releasedIds()).toEqual(['lostPhone']);
});
