import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useStyles } from './styles';

/** Stands in for a list of people or conversations while it loads. */
export function SkeletonRows({ count = 10 }: { count?: number }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const opacity = useSharedValue(1);
	const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity]);

	return (
		<Animated.View accessible role="progressbar" aria-label={t('loading')} style={[styles.rows, pulse]}>
			{range(count).map((index) => (
				<View key={index} style={styles.row}>
					<View style={styles.avatar} />
					<View style={styles.lines}>
						<View style={[styles.line, { width: `${30 + 10 * (index % 3)}%` }]} />
						<View style={[styles.line, { width: `${85 - 15 * (index % 2)}%` }]} />
					</View>
				</View>
			))}
		</Animated.View>
	);
}
