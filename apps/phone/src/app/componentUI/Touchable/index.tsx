import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Pressable } from 'react-native';
import { useStyles } from './styles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
	/** Buttons fade when pressed, and rows fill. */
	feedback?: 'fade' | 'fill';
	style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'fade', style, ...rest }: TouchableProps) {
	const styles = useStyles();
	return <Pressable role={rest.accessibilityRole ? undefined : 'button'} {...rest} style={({ pressed }) => [style, pressed && styles[feedback]]} />;
}
