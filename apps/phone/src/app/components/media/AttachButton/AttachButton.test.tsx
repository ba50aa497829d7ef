import { LIMITS } from '@bim/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync, VideoExportPreset } from 'expo-image-picker';
import { getCurrentPositionAsync, getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { AttachButton } from '.';
import { files, largestRead } from '../../../../testing/file-system';
import { renderScreen } from '../../../../testing/render';
import { media } from '../../../platform/media';

jest.mock('expo-file-system', () => jest.requireActual('../../../../testing/file-system'));
jest.mock('expo-image-picker', () => ({
	...jest.requireActual('expo-image-picker'),
	launchImageLibraryAsync: jest.fn(),
	requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true }))
}));
jest.mock('expo-image-manipulator', () => {
	const image = { saveAsync: async () => ({ uri: 'cache/ImageManipulator/redrawn.jpg', width: 1920, height: 2560 }), release() {} };
	return { SaveFormat: {}, ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) } };
});
jest.mock('expo-location', () => ({
	...jest.requireActual('expo-location'),
	getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
	requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
	getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 51.5, longitude: -0.12 } }))
}));

async function openMenu() {
	const platform = { media, randomId: randomUUID, deviceKey: { load: async () => ({ encrypt: async (clear) => clear }) } };
	const { store } = await renderScreen(<AttachButton conversationId="room" />, {
		platform,
		settings: { names: async () => [], write: async () => {} }
	});
	await fireEvent.press(screen.getByRole('button', { name: 'Attach' }));
	return () => Object.values(store.getState().outbox.entities).map(({ message: { kind, body } }) => ({ kind, ...body }));
}

const option = (name) => screen.getByRole('button', { name: new RegExp(`^${name}`) });
const clearFiles = () => [...files.keys()].filter((uri) => uri.startsWith('cache/'));

function willPick(sizeBytes, asset) {
	files.set('cache/ImagePicker/picked', new Uint8Array(sizeBytes));
	launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'cache/ImagePicker/picked', ...asset }] });
}

beforeEach(() => files.clear());

test('a video is asked for as H.264, read a part at a time, and leaves no clear copy', async () => {
	const queued = await openMenu();
	willPick(2.5 * LIMITS.mediaPartBytes, { mimeType: 'video/mp4', duration: 12_400, width: 720, height: 1280 });
	await fireEvent.press(option('Video'));

	await waitFor(() => expect(queued()).toMatchObject([{ kind: 'video', durationSec: 12, width: 720, height: 1280 }]));
	expect(launchImageLibraryAsync.mock.calls).toMatchObject([
		[{ videoExportPreset: VideoExportPreset.H264_1280x720, preferredAssetRepresentationMode: 'compatible' }]
	]);
	expect(largestRead()).toBe(LIMITS.mediaPartBytes);
	expect(clearFiles()).toEqual([]);
});

test('a video past 100 MB is refused before anything is kept', async () => {
	const queued = await openMenu();
	willPick(LIMITS.videoBytes + 1, { mimeType: 'video/mp4' });
	await fireEvent.press(option('Video'));

	expect(await screen.findByText('A video can be at most 100 MB.')).toBeOnTheScreen();
	expect([queued(), files.size]).toEqual([[], 0]);
});

test('a HEIC photo is sent as its redrawn JPEG', async () => {
	const queued = await openMenu();
	willPick(900, { mimeType: 'image/heic', width: 4032, height: 3024 });
	files.set('cache/ImageManipulator/redrawn.jpg', new Uint8Array(300));
	await fireEvent.press(option('Photo'));

	await waitFor(() => expect(queued()).toMatchObject([{ kind: 'image', width: 1920, height: 2560 }]));
	expect(await media.read(`${queued()[0].mediaId}.0`)).toHaveLength(300);
	expect(clearFiles()).toEqual([]);
});

test('a refused photo library gets a prompt that explains how to allow it', async () => {
	await openMenu();
	requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
	await fireEvent.press(option('Photo'));

	expect(await screen.findByText(/open Settings and allow this app to use your photo library/)).toBeOnTheScreen();
	expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('a position that cannot be found says so, and the next try shares it', async () => {
	const queued = await openMenu();
	getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are off'));
	await fireEvent.press(option('Current location'));
	await screen.findByText(/could not be found/);

	await fireEvent.press(option('Current location'));
	await waitFor(() => expect(queued()).toMatchObject([{ kind: 'location', lat: 51.5, lng: -0.12 }]));
});

test('refusing location disables the option, with a note', async () => {
	await openMenu();
	requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
	await fireEvent.press(option('Current location'));

	expect(await screen.findByText('Allow location in Settings to share where you are')).toBeOnTheScreen();
	expect(option('Current location')).toBeDisabled();
});

test('after an earlier refusal only Android, which asks twice, offers location again', async () => {
	getForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });
	await openMenu();
	expect(option('Current location').props.accessibilityState.disabled).toBe(Platform.OS !== 'android');
});
