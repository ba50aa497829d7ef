import { ActivityIndicator, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, Text } from '../../../componentUI';
import { usePalette } from '../../../theme';
import { formatDuration } from '../format';
import { useStyles } from './styles';

interface Props {
	state: 'paused' | 'loading' | 'playing';
	durationSec: number;
	playedSec?: number;
}

const WAVE_HEIGHT = 24;
const BAR_PITCH = 5;
const BARS = [4, 8, 14, 9, 18, 12, 6, 11, 20, 15, 8, 4, 10, 17, 12, 7, 14, 9, 5, 3].map(
	(height, index) => `M${(index + 0.5) * BAR_PITCH} ${(WAVE_HEIGHT - height) / 2}v${height}`
);

/** The button, the wave, which fills as the message plays, and the time that is left. */
export function Face({ state, durationSec, playedSec = 0 }: Props) {
	const styles = useStyles();
	const { onAccent } = usePalette();
	const playedBars = BARS.slice(0, playedSec > 0 ? Math.ceil((BARS.length * playedSec) / durationSec) : BARS.length);
	const stroke = { stroke: onAccent, strokeWidth: 2.5, strokeLinecap: 'round' } as const;

	return (
		<>
			<View style={styles.button}>
				{state === 'loading' ? (
					<ActivityIndicator aria-hidden color={onAccent} />
				) : (
					<Icon name={state === 'playing' ? 'pause' : 'play'} size={20} tone="onAccent" />
				)}
			</View>
			<Svg width={BARS.length * BAR_PITCH} height={WAVE_HEIGHT}>
				<Path {...stroke} d={BARS.join('')} opacity={0.4} />
				<Path {...stroke} d={playedBars.join('')} />
			</Svg>
			<Text weight="700" tone="onAccent" style={styles.time}>
				{formatDuration(Math.max(0, Math.ceil(durationSec - playedSec)))}
			</Text>
		</>
	);
}
