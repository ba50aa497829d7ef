import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { Linking, Platform } from 'react-native';
import { VoiceButton } from '.';
import { renderScreen } from '../../../../testing/render';
import { releaseCapture } from '../../../platform/media-file';

const mockSend = jest.fn(async () => {});
const mockRecorder = {
	uri: 'file:///cache/recording.m4a',
	durationMillis: 0,
	prepareToRecordAsync: jest.fn(),
	record: jest.fn(() => (mockRecorder.isRecording = true)),
	pause: jest.fn(() => (mockRecorder.isRecording = false)),
	stop: jest.fn(),
	getStatus: () => mockRecorder
};

jest.mock('expo-audio', () => ({
	RecordingPresets: jest.requireActual('../../../../../../../node_modules/expo-audio/src/RecordingConstants').RecordingPresets,
	useAudioRecorder: () => mockRecorder,
	getRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })),
	requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
	setAudioModeAsync: jest.fn()
}));
jest.mock('../useSendCapture', () => ({ useSendCapture: () => mockSend }));
jest.mock('../../../platform/media-file', () => ({ capturedRecording: async (uri) => ({ uri }), releaseCapture: jest.fn() }));

const at = (pageX) => ({ nativeEvent: { pageX } });
const sendButton = () => screen.getByRole('button', { name: 'Send voice message' });

async function pressMicrophone() {
	mockRecorder.durationMillis = 0;
	await renderScreen(<VoiceButton conversationId="room" />);
	await fireEvent(screen.getByRole('button', { name: 'Record a voice message' }), 'pressIn', at(350));
}

async function speakFor(milliseconds) {
	await screen.findByRole('timer');
	mockRecorder.durationMillis = milliseconds;
	await act(() => jest.advanceTimersByTimeAsync(500));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a hold records mono AAC, and its release sends the measured length and frees the microphone', async () => {
	await pressMicrophone();
	await speakFor(9800);
	expect(screen.getByRole('timer')).toHaveTextContent('0:10');
	await fireEvent.press(sendButton());

	await waitFor(() => expect(mockSend).toHaveBeenCalledWith({ kind: 'voice', file: { uri: mockRecorder.uri }, durationSec: 10 }));
	expect(mockRecorder.prepareToRecordAsync.mock.calls).toMatchObject([
		[{ numberOfChannels: 1, android: { audioEncoder: 'aac' }, ios: { outputFormat: 'aac ' } }]
	]);
	expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual([true, false]);
});

test('a tap goes on recording, which pauses at five minutes until the next tap sends it', async () => {
	await pressMicrophone();
	await fireEvent.press(await screen.findByRole('button', { name: 'Send voice message' }));
	await speakFor(299_000);
	expect(mockRecorder.pause).not.toHaveBeenCalled();

	await speakFor(300_700);
	expect(mockRecorder.pause).toHaveBeenCalledTimes(1);
	expect(mockSend).not.toHaveBeenCalled();
	await fireEvent.press(sendButton());
	await waitFor(() => expect(mockSend.mock.calls).toMatchObject([[{ durationSec: 300 }]]));
});

test('a recording that iOS has ended can still be sent', async () => {
	await pressMicrophone();
	await speakFor(7000);
	await speakFor(0);
	await fireEvent.press(sendButton());

	await waitFor(() => expect(mockSend.mock.calls).toMatchObject([[{ durationSec: 7 }]]));
});

test.each([
	['sliding left', () => fireEvent(sendButton(), 'pressMove', at(240))],
	['leaving the conversation', () => screen.unmount()]
])('%s stops the microphone and deletes the recording', async (_what, giveUp) => {
	await pressMicrophone();
	await speakFor(3000);
	await giveUp();

	await waitFor(() => expect(releaseCapture).toHaveBeenCalledWith(mockRecorder.uri));
	expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
	expect(mockSend).not.toHaveBeenCalled();
});

test('a refused microphone says so, and leads to Settings', async () => {
	requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
	await pressMicrophone();

	expect(await screen.findByText('Allow microphone in Settings to record')).toBeVisible();
	await fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
	expect(Linking.openSettings).toHaveBeenCalled();
	expect(mockRecorder.record).not.toHaveBeenCalled();
});

test('Android is not asked again for a microphone that it has allowed', async () => {
	getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: true });
	await pressMicrophone();

	await screen.findByRole('timer');
	expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});
