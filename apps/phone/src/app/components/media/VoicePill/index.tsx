import { selectIsVoicePlaying, useAppDispatch, useAppSelector, voicePlayed } from '@bim/state';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../componentUI';
import { formatDuration } from '../format';
import { Face } from './Face';
import { Playback } from './Playback';
import { useStyles } from './styles';

interface Props {
	mediaId: string;
	durationSec: number;
	onLongPress?: () => void;
}

/** It has no player, and downloads nothing, until it is tapped. */
export function VoicePill({ mediaId, durationSec, onLongPress }: Props) {
	const { t } = useTranslation('media');
	const styles = useStyles();
	const dispatch = useAppDispatch();
	const isPlaying = useAppSelector((state) => selectIsVoicePlaying(state, mediaId));
	const [hasStarted, setHasStarted] = useState(false);

	function toggle() {
		setHasStarted(true);
		dispatch(voicePlayed(isPlaying ? null : mediaId));
	}

	const label = `${t(isPlaying ? 'voice.pause' : 'voice.play')}, ${formatDuration(durationSec)}`;
	return (
		<Touchable aria-label={label} onPress={toggle} onLongPress={onLongPress} style={styles.pill}>
			{hasStarted ? (
				<Playback mediaId={mediaId} durationSec={durationSec} isPlaying={isPlaying} onEnd={() => setHasStarted(false)} />
			) : (
				<Face state="paused" durationSec={durationSec} />
			)}
		</Touchable>
	);
}
