import { appLockSync, deviceChanged, selectIsForeground, startSync } from '@bim/state';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { AppLock } from '.';
import { renderScreen } from '../../../testing/render';
import { Text } from '../../componentUI';

jest.mock('expo-local-authentication', () => ({
	SecurityLevel: { NONE: 0 },
	getEnrolledLevelAsync: jest.fn(async () => 1),
	authenticateAsync: jest.fn(async () => ({ success: false }))
}));
jest.mock('expo-screen-capture', () => ({
	enableAppSwitcherProtectionAsync: jest.fn(),
	disableAppSwitcherProtectionAsync: jest.fn(),
	preventScreenCaptureAsync: jest.fn(),
	allowScreenCaptureAsync: jest.fn()
}));

const CHOSEN = { settings: { appLock: true } };
const REQUIRED = { account: { organisation: { policies: { requireAppLock: true } } } };
const coverSwitcher = Platform.OS === 'ios' ? ScreenCapture.enableAppSwitcherProtectionAsync : ScreenCapture.preventScreenCaptureAsync;

async function start(state) {
	const { store } = await renderScreen(
		<AppLock>
			<Text>Salaries</Text>
		</AppLock>,
		{ state }
	);
	await act(() => startSync(store, appLockSync));
	return store;
}

async function stayAway(store, ms) {
	await act(() => store.dispatch(deviceChanged({ isForeground: false })));
	const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + ms);
	await act(() => store.dispatch(deviceChanged({ isForeground: true })));
	clock.mockRestore();
}

test('with no lock, nothing is asked or covered', async () => {
	await stayAway(await start({}), 3_600_000);

	expect(screen.getByText('Salaries')).toBeVisible();
	expect(authenticateAsync).not.toHaveBeenCalled();
	expect(coverSwitcher).not.toHaveBeenCalled();
});

test.each([
	['chosen', CHOSEN],
	['required', REQUIRED]
])('a lock that is %s hides the app until the phone knows its owner', async (_how, state) => {
	const store = await start(state);
	await waitFor(() => expect(authenticateAsync).toHaveBeenCalledTimes(1));
	await stayAway(store, 1000);
	expect(screen.queryByText('Salaries')).toBeNull();
	expect(selectIsForeground(store.getState())).toBe(false);
	expect(coverSwitcher).toHaveBeenCalledTimes(1);

	authenticateAsync.mockResolvedValueOnce({ success: true });
	await fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
	expect(await screen.findByText('Salaries')).toBeVisible();
});

test.each([
	['half a minute away', 30_000, false],
	['a minute away', 60_000, true],
	['setting the clock back', -3_600_000, true]
])('after %s (%d ms) the app is locked: %s', async (_what, awayMs, isLocked) => {
	authenticateAsync.mockResolvedValueOnce({ success: true });
	const store = await start(CHOSEN);
	await screen.findByText('Salaries');
	await stayAway(store, awayMs);

	expect(screen.queryByText('Salaries') === null).toBe(isLocked);
});

test('a phone with no passcode asks for the account password', async () => {
	getEnrolledLevelAsync.mockResolvedValueOnce(0);
	await start(REQUIRED);

	expect(await screen.findByLabelText('Your password')).toBeOnTheScreen();
	expect(authenticateAsync).not.toHaveBeenCalled();
});
