import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Position } from '../../../platform/media-location';
import { usePalette } from '../../../theme';
import { drawOutlines } from './outlines';
import { Pin } from './Pin';
import { useStyles } from './styles';

export interface MapProps extends Position {
	senderId: string;
	width: number;
	height: number;
	/** A picture in a list, not a map to move around in. */
	isStill?: boolean;
}

/** A map that needs no tile service: the pin on the outlines of the countries around it. */
export function OutlineMap({ lat, lng, senderId, width, height }: MapProps) {
	const styles = useStyles();
	const palette = usePalette();
	const { land, grid } = useMemo(() => drawOutlines({ lat, lng }, width, height), [lat, lng, width, height]);

	return (
		<View style={[styles.sea, { width, height }]}>
			<Svg width={width} height={height}>
				<Path d={land} fill={palette.raised} stroke={palette.muted} strokeWidth={0.6} strokeLinejoin="round" />
				<Path d={grid} fill="none" stroke={palette.muted} strokeWidth={0.5} opacity={0.25} />
			</Svg>
			<View style={styles.middle}>
				<Pin lat={lat} lng={lng} senderId={senderId} />
			</View>
		</View>
	);
}
