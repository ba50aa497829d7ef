import { UnansweredError } from '@bim/client';
import { selectSettings } from '@bim/state';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { renderScreen } from '../../../testing/render';
import { DevicesScreen } from './Devices';
import { NotificationsScreen } from './Notifications';
import { ProfileScreen } from './Profile';
import { SettingsScreen } from './Settings';

jest.mock('@react-native-community/datetimepicker', () => ({
	__esModule: true,
	default: 'DateTimePicker',
	DateTimePickerAndroid: { open: jest.fn() }
}));
jest.mock('expo-localization', () => ({ useCalendars: () => [{ uses24hourClock: true }] }));
jest.useFakeTimers();

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function pickTime(title, date) {
	if (Platform.OS === 'ios') return fireEvent(screen.getByLabelText(title), 'valueChange', {}, date);
	await press(new RegExp(`^${title}`));
	await act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
}

test("refused notifications get a banner that leads to the phone's settings", async () => {
	await renderScreen(<SettingsScreen />, { state: { push: { permission: 'denied' } } });
	expect(screen.getByText(/^Notifications are refused for this app/)).toBeVisible();

	await press('Open settings');
	expect(Linking.openSettings).toHaveBeenCalled();
});

test('the banner can ask for the permission, and goes once it is given', async () => {
	const notifier = { askPermission: async () => 'granted' };
	await renderScreen(<SettingsScreen />, { state: { push: { permission: 'undetermined' } }, platform: { notifier } });
	await press('Allow');

	expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull();
});

test('a full device is pointed out', async () => {
	await renderScreen(<SettingsScreen />, { state: { device: { storageFailed: true } } });
	expect(screen.getByText(/^This device is out of space/)).toBeVisible();
});

test('with nothing unsent, signing out asks nothing', async () => {
	const { session } = await renderScreen(<SettingsScreen />);
	await press('Sign out');
	expect(session.signOut).toHaveBeenCalledTimes(1);
});

test("quiet hours are set with the system's picker, in the phone's time zone", async () => {
	const { store } = await renderScreen(<NotificationsScreen />, { platform: { timeZone: () => 'America/New_York' } });
	await fireEvent(screen.getByLabelText('Quiet hours'), 'valueChange', true);
	await pickTime('Start', new Date(2027, 0, 1, 21, 30));
	expect(selectSettings(store.getState())).toMatchObject({ quietStart: '21:30', quietEnd: '07:00', timeZone: 'America/New_York' });

	await pickTime('End', new Date(2027, 0, 1, 21, 30));
	expect(screen.getByText('Start and end are the same, so no time is quiet.')).toBeVisible();
});

test('a name that could not be saved stays in its field', async () => {
	const navigation = { goBack: jest.fn() };
	await renderScreen(<ProfileScreen navigation={navigation} />, { call: () => Promise.reject(new UnansweredError()) });
	await fireEvent.changeText(screen.getByLabelText('Display name'), 'Maya R.');
	await press('Save');

	expect(await screen.findByText(/^The server did not answer/)).toBeOnTheScreen();
	expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Maya R.');
	expect(navigation.goBack).not.toHaveBeenCalled();
});

test('a list of devices that failed to load can be tried again, and this device cannot sign itself out there', async () => {
	const items = [
		{ id: 'device', name: 'Pixel 10', createdAt: 0, lastUsedAt: Date.now() },
		{ id: 'old', name: 'iPad', createdAt: 0, lastUsedAt: Date.now() - 3 * 86_400_000 }
	];
	await renderScreen(<DevicesScreen />, { call: jest.fn().mockRejectedValueOnce(new UnansweredError()).mockResolvedValue({ items }) });
	await press('Try again');

	expect(await screen.findByText('Last used 3 days ago')).toBeVisible();
	expect(screen.getByRole('button', { name: 'Sign out iPad' })).toBeVisible();
	expect(screen.queryByRole('button', { name: 'Sign out Pixel 10' })).toBeNull();
});
