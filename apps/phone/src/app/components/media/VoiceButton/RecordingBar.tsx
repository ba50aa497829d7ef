import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Icon, IconButton, Text } from '../../../componentUI';
import { formatDuration } from '../format';
import { useStyles } from './styles';

interface Props {
	seconds: number;
	isHeld: boolean;
	isPaused: boolean;
	onDiscard: () => void;
}

const PULSE = { duration: 1100 };

function Halo() {
	const styles = useStyles();
	const spread = useSharedValue(0);
	const pulsing = useAnimatedStyle(() => ({ opacity: 0.5 * (1 - spread.get()), transform: [{ scale: 1 + 0.6 * spread.get() }] }));
	useEffect(() => spread.set(withRepeat(withTiming(1, PULSE), -1)), [spread]);

	return <Animated.View style={[styles.lamp, styles.halo, pulsing]} />;
}

export function RecordingBar({ seconds, isHeld, isPaused, onDiscard }: Props) {
	const { t } = useTranslation('media');
	const styles = useStyles();
	return (
		<View style={styles.bar}>
			<View style={styles.lamp}>
				{!isPaused && <Halo />}
				<Icon name={isPaused ? 'pause' : 'microphone'} size={16} tone="onAccent" />
			</View>
			<Text role="timer" accessibilityHint={t('voice.recording')} tone="strong" weight="600" style={styles.timer}>
				{formatDuration(seconds)}
			</Text>
			{isHeld ? (
				<View style={styles.hint}>
					<Icon name="chevron-left" tone="muted" />
					<Text tone="muted">{t('voice.slideToCancel')}</Text>
				</View>
			) : (
				<IconButton icon="delete-outline" kind="filled" tone="dangerText" label={t('voice.discard')} onPress={onDiscard} />
			)}
		</View>
	);
}
