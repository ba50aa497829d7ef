import { useAppDispatch, useMedia, voiceStopped } from '@bim/state';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../componentUI';
import { Face } from './Face';

interface Props {
	durationSec: number;
	isPlaying: boolean;
	onEnd: () => void;
}

const PLAYER_OPTIONS = { updateInterval: 200 };

function Player({ uri, durationSec, isPlaying, onEnd }: Props & { uri: string }) {
	const { t } = useTranslation('media');
	const player = useAudioPlayer(uri, PLAYER_OPTIONS);
	const { currentTime, didJustFinish, error } = useAudioPlayerStatus(player);

	useEffect(() => {
		if (!isPlaying) return player.pause();
		// Someone who taps Play expects sound, whatever the iPhone's ring switch says.
		void setAudioModeAsync({ playsInSilentMode: true });
		player.play();
	}, [player, isPlaying]);

	useEffect(() => {
		if (error) toast.error(t('voice.unplayable'));
		if (error || didJustFinish) onEnd();
	}, [didJustFinish, error, onEnd, t]);

	return <Face state={isPlaying ? 'playing' : 'paused'} durationSec={durationSec} playedSec={currentTime} />;
}

/** Fetches a recording and plays it, until it ends or fails. */
export function Playback({ mediaId, ...playback }: Props & { mediaId: string }) {
	const { durationSec, isPlaying, onEnd } = playback;
	const dispatch = useAppDispatch();
	const { uri, failure } = useMedia(mediaId, { isLarge: true });

	useEffect(() => () => void dispatch(voiceStopped(mediaId)), [dispatch, mediaId]);

	useEffect(() => {
		if (!failure) return;
		toast.error(failure.message);
		onEnd();
	}, [failure, onEnd]);

	return uri ? <Player uri={uri} {...playback} /> : <Face state={isPlaying ? 'loading' : 'paused'} durationSec={durationSec} />;
}
