import { useAppDispatch, voicePlayed } from '@bim/state';
import { impactAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { IconButton } from '../../../componentUI';
import { useSendCapture } from '../useSendCapture';
import { RecordingBar } from './RecordingBar';
import { RefusedBar } from './RefusedBar';
import { useRecorder } from './useRecorder';

const HOLD_MS = 400;
const CANCEL_SLIDE = 100;
/** A held press lasts wherever the finger goes. */
const ANYWHERE = 1000;

const LABELS = { idle: 'voice.record', recording: 'voice.send', refused: 'voice.refused' } as const;
const ICONS = { idle: 'microphone', recording: 'send', refused: 'microphone-off' } as const;

/**
 * Hold to record, release to send, slide left to cancel. A tap, or a hold that the system interrupts, goes on recording until the next
 * tap. The bar covers the parent, so this is the last child of the composer's row.
 */
export function VoiceButton({ conversationId }: { conversationId: string }) {
	const { t } = useTranslation('media');
	const dispatch = useAppDispatch();
	const { state, seconds, isPaused, start, finish, cancel } = useRecorder(useSendCapture(conversationId));
	const [isHeld, setIsHeld] = useState(false);
	/** The press that began the recording. */
	const firstPress = useRef<{ at: number; x: number }>(undefined);

	function record() {
		dispatch(voicePlayed(null));
		void impactAsync();
		start();
	}

	function pressIn({ nativeEvent }: GestureResponderEvent) {
		firstPress.current = state === 'recording' ? undefined : { at: Date.now(), x: nativeEvent.pageX };
		if (!firstPress.current) return;
		setIsHeld(true);
		record();
	}

	function slide({ nativeEvent }: GestureResponderEvent) {
		if (state !== 'recording' || !firstPress.current || firstPress.current.x - nativeEvent.pageX < CANCEL_SLIDE) return;
		cancel();
		void impactAsync();
	}

	function sendIfHeld() {
		if (firstPress.current && Date.now() - firstPress.current.at >= HOLD_MS) finish();
	}

	// A screen reader's activation comes with no press-in.
	function press() {
		if (firstPress.current) sendIfHeld();
		else if (state === 'recording') finish();
		else record();
		firstPress.current = undefined;
	}

	return (
		<>
			{state === 'recording' && <RecordingBar seconds={seconds} isHeld={isHeld} isPaused={isPaused} onDiscard={cancel} />}
			{state === 'refused' && <RefusedBar onClose={cancel} />}
			<IconButton
				icon={isHeld ? ICONS.idle : ICONS[state]}
				kind={state === 'recording' ? 'accent' : 'filled'}
				label={t(LABELS[state])}
				accessibilityHint={state === 'idle' ? t('voice.recordHint') : undefined}
				cancelable={false}
				pressRetentionOffset={ANYWHERE}
				onPressIn={pressIn}
				onPressMove={slide}
				onPressOut={() => setIsHeld(false)}
				onPress={press}
				// A browser on a touch screen ends a long press without a click.
				onTouchEnd={sendIfHeld}
			/>
		</>
	);
}
