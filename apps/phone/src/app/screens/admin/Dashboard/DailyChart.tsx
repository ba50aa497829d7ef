import type { DailyCount } from '@bim/state';
import { figureOf } from '@bim/state';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Text } from '../../../componentUI';
import { usePalette } from '../../../theme';
import { PLOT_HEIGHT, useStyles } from './styles';

/** Half a label's height, which also keeps the dots inside the picture. */
const INSET = 8;
const GRID_STEPS = 4;
const MOST_DAYS_WITH_DOTS = 7;

export function DailyChart({ days, summary }: { days: DailyCount[]; summary: string }) {
	const styles = useStyles();
	const palette = usePalette();
	const [width, setWidth] = useState(0);

	const most = Math.max(GRID_STEPS, ...days.map(({ messages }) => messages));
	const xOf = scaleLinear([0, days.length - 1], [INSET, width - INSET]);
	const yOf = scaleLinear([0, most], [PLOT_HEIGHT - INSET, INSET]).nice(GRID_STEPS);
	const gridCounts = yOf.ticks(GRID_STEPS).reverse();
	const points = days.map(({ messages }, place): [number, number] => [xOf(place), yOf(messages)]);
	const labelledDays = [days[0], days[Math.floor(days.length / 2)], days.at(-1)];

	return (
		<View accessible role="img" aria-label={summary} style={styles.chart}>
			<View style={styles.counts}>
				{gridCounts.map((count) => (
					<Text key={count} variant="caption">
						{figureOf(count)}
					</Text>
				))}
			</View>
			<View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
				<Svg width="100%" height={PLOT_HEIGHT}>
					{gridCounts.map((count) => (
						<Line
							key={count}
							x2={width}
							y1={yOf(count)}
							y2={yOf(count)}
							stroke={palette.border}
							strokeOpacity={0.4}
							strokeDasharray="3 3"
						/>
					))}
					<Path d={line().curve(curveMonotoneX)(points) ?? ''} fill="none" stroke={palette.accentText} strokeWidth={2.5} />
					{days.length <= MOST_DAYS_WITH_DOTS &&
						points.map(([x, y], place) => (
							<Circle key={place} cx={x} cy={y} r={4} fill={palette.surface} stroke={palette.accentText} strokeWidth={2} />
						))}
				</Svg>
				<View style={styles.dates}>
					{labelledDays.map((day, place) => (
						<Text key={place} variant="caption">
							{day?.label}
						</Text>
					))}
				</View>
			</View>
		</View>
	);
}
