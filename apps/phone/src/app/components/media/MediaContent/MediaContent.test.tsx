import { fireEvent, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { MediaContent } from '.';
import { renderScreen } from '../../../../testing/render';
import { PhotoScreen } from '../../../screens/media/PhotoScreen';

const mockPlayers = {};

jest.mock('expo-audio', () => ({
	useAudioPlayer: (uri) => (mockPlayers[uri] ??= { play: jest.fn(), pause: jest.fn() }),
	useAudioPlayerStatus: () => ({ currentTime: 3.2, error: null }),
	setAudioModeAsync: jest.fn()
}));
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));

const content = (kind, mediaId) => <MediaContent key={mediaId} message={{ id: mediaId, kind, status: 'sent', body: { mediaId, durationSec: 70 } }} />;
const withOpen = (...ids) => ({ state: { media: { uris: Object.fromEntries(ids.map((id) => [id, id])) } }, platform: { deviceKey: {} } });

test('a voice message gets a player only when tapped, sounds in silent mode, counts down, and pauses for the next', async () => {
	await renderScreen([content('voice', 'first'), content('voice', 'second')], withOpen('first', 'second'));
	const [first, second] = screen.getAllByRole('button', { name: 'Play voice message, 1:10' });
	expect(mockPlayers).toEqual({});

	await fireEvent.press(first);
	expect(mockPlayers.first.play).toHaveBeenCalled();
	expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
	expect(first).toHaveTextContent('1:07');

	await fireEvent.press(second);
	expect(mockPlayers.first.pause).toHaveBeenCalled();
	expect(mockPlayers.second.play).toHaveBeenCalled();
});

test("a row shows the thumbnail and the viewer the whole photo, both kept out of the image library's disk cache", async () => {
	await renderScreen(
		[content('image', 'photo'), <PhotoScreen key="viewer" route={{ params: { mediaId: 'photo' } }} />],
		withOpen('photo', 'photo-thumbnail')
	);
	expect(screen.container.queryAll(({ type }) => type === 'ExpoImage').map(({ props }) => [props.source, props.cachePolicy])).toEqual([
		['photo-thumbnail', 'memory'],
		['photo', 'memory']
	]);
});
