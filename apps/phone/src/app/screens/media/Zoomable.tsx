import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { styles } from './styles';

const TAPPED_ZOOM = 2.5;
const GREATEST_ZOOM = 6;

/** Pinch or double-tap to zoom, and drag to look around. */
export function Zoomable({ children }: { children: ReactNode }) {
	const { width, height } = useWindowDimensions();
	const zoom = useSharedValue(1);
	const shift = useSharedValue({ x: 0, y: 0 });

	const bounded = useDerivedValue(() => {
		const overhang = (zoom.get() - 1) / 2;
		return { x: clamp(shift.get().x, -overhang * width, overhang * width), y: clamp(shift.get().y, -overhang * height, overhang * height) };
	});

	const gestures = useSimultaneousGestures(
		usePinchGesture({ onUpdate: ({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, 1, GREATEST_ZOOM)) }),
		usePanGesture({ onUpdate: ({ changeX, changeY }) => shift.set({ x: bounded.get().x + changeX, y: bounded.get().y + changeY }) }),
		useTapGesture({ numberOfTaps: 2, onActivate: () => zoom.set(withTiming(zoom.get() > 1 ? 1 : TAPPED_ZOOM)) })
	);
	const zoomed = useAnimatedStyle(() => {
		const { x, y } = bounded.get();
		return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom.get() }] };
	});

	return (
		<GestureDetector gesture={gestures}>
			<View collapsable={false} style={styles.filling}>
				<Animated.View style={[styles.filling, styles.inert, zoomed]}>{children}</Animated.View>
			</View>
		</GestureDetector>
	);
}
