import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { LocationScreen } from '.';
import { renderScreen } from '../../../testing/render';
import { PinMap } from '../../components/media/PinMap';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const location = { lat: -33.85678, lng: 151.2153, senderId: 'me' };

test.each([true, false])("the system's map shows the pin, except on Android without a key (key: %s)", async (hasAndroidMapKey) => {
	Constants.expoConfig.extra = { hasAndroidMapKey };
	await renderScreen(<PinMap {...location} width={390} height={600} />);

	const markers = screen.container.queryAll(({ type }) => type === 'Marker').map(({ props }) => props.coordinate);
	expect(markers).toEqual(Platform.OS === 'ios' || hasAndroidMapKey ? [{ latitude: -33.85678, longitude: 151.2153 }] : []);
	expect(screen.getByLabelText('Map pin at -33.85678, 151.21530')).toBeOnTheScreen();
});

test("Open in maps hands the position to the phone's own maps app", async () => {
	Linking.openURL.mockResolvedValueOnce(true);
	await renderScreen(<LocationScreen route={{ params: location }} />);
	await fireEvent.press(screen.getByRole('button', { name: 'Open in maps' }));

	const position = '-33.856780,151.215300';
	expect(Linking.openURL).toHaveBeenCalledWith(
		{ ios: `maps:?ll=${position}&q=${position}`, android: `geo:${position}?q=${position}` }[Platform.OS]
	);
});
