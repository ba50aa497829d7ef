import { LIMITS, SECOND_MS } from '@bim/domain';
import { useNavigation } from '@react-navigation/native';
import { clamp, noop } from 'es-toolkit';
import type { RecordingOptions } from 'expo-audio';
import { getRecordingPermissionsAsync, RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { toast } from '../../../componentUI';
import { capturedRecording, releaseCapture } from '../../../platform/media-file';
import type { Capture } from '../../../platform/media-picker';

// The low preset would be AMR on Android, which neither iOS nor browsers play.
const SPEECH: RecordingOptions = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
const TICK_MS = 100;

async function mayRecord(): Promise<boolean> {
	// Asking sends an Android app to the background even when it has the permission, which interrupts the press and shows the app lock.
	if (Platform.OS === 'android' && (await getRecordingPermissionsAsync()).granted) return true;
	return (await requestRecordingPermissionsAsync()).granted;
}

/** Records one voice message at a time, which is never sent unasked: at the limit, or under another screen, it pauses and waits. */
export function useRecorder(onRecorded: (capture: Capture) => Promise<void>) {
	const { t } = useTranslation('media');
	const recorder = useAudioRecorder(SPEECH);
	const [state, setState] = useState<'idle' | 'recording' | 'refused'>('idle');
	const [seconds, setSeconds] = useState(0);
	const [isPaused, setIsPaused] = useState(false);
	const navigation = useNavigation();
	// Gestures come faster than renders, and the microphone takes a moment to open and to close.
	const phase = useRef<'closed' | 'opening' | 'open' | 'closing'>('closed');

	// On iOS, playing a message ends the recording, whose length then reads as zero.
	const recordedSeconds = () => clamp(Math.round(recorder.getStatus().durationMillis / SECOND_MS), seconds, LIMITS.voiceSeconds);

	async function open(): Promise<boolean> {
		if (!(await mayRecord())) return false;
		await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
		await recorder.prepareToRecordAsync(SPEECH);
		recorder.record();
		return true;
	}

	async function close(isKept: boolean) {
		const durationSec = recordedSeconds();
		try {
			await recorder.stop();
		} finally {
			phase.current = 'closed';
			void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
		}
		const { uri } = recorder;
		if (!uri) return;
		if (isKept && durationSec > 0) return onRecorded({ kind: 'voice', file: await capturedRecording(uri), durationSec });
		releaseCapture(uri);
		if (isKept) toast.info(t('voice.tooShort'));
	}

	function opened(isAllowed: boolean) {
		if (isAllowed && phase.current === 'closing') return void close(false).catch(noop);
		phase.current = isAllowed ? 'open' : 'closed';
		setIsPaused(false);
		setState(isAllowed ? 'recording' : 'refused');
	}

	function start() {
		if (phase.current !== 'closed') return;
		phase.current = 'opening';
		setSeconds(0);
		open().then(opened, () => {
			phase.current = 'closed';
			toast.error(t('voice.failed'));
		});
	}

	function stop(isKept: boolean) {
		setState('idle');
		const wasOpen = phase.current === 'open';
		if (phase.current !== 'closed') phase.current = 'closing';
		// A discarded recording that cannot be deleted now goes at the next start.
		if (wasOpen) close(isKept).catch(isKept ? toast.failure : noop);
	}

	const tick = useEffectEvent(() => {
		if (phase.current !== 'open') return;
		const recorded = recordedSeconds();
		if (recorder.isRecording && (recorded === LIMITS.voiceSeconds || !navigation.isFocused())) recorder.pause();
		setSeconds(recorded);
		setIsPaused(!recorder.isRecording);
	});
	useEffect(() => {
		if (state !== 'recording') return;
		const timer = setInterval(tick, TICK_MS);
		return () => clearInterval(timer);
	}, [state]);

	// A layout effect, so that it comes before expo-audio releases the recorder.
	const abandon = useEffectEvent(() => stop(false));
	useLayoutEffect(() => () => abandon(), []);

	return { state, seconds, isPaused, start, finish: () => void (phase.current !== 'closed' && stop(true)), cancel: () => stop(false) };
}
