import type { TextProps } from 'react-native';
import { Text as NativeText } from 'react-native';
import type { Tone } from '../../theme';
import { usePalette } from '../../theme';
import { useStyles } from './styles';

interface Props extends TextProps {
	variant?: 'hero' | 'title' | 'header' | 'label' | 'body' | 'caption' | 'tiny';
	tone?: Tone;
	weight?: '400' | '500' | '600' | '700';
	centered?: boolean;
}

export function Text({ variant = 'body', tone, weight, centered, style, ...rest }: Props) {
	const styles = useStyles();
	const palette = usePalette();
	return (
		<NativeText
			{...rest}
			style={[styles[variant], tone && { color: palette[tone] }, weight && { fontWeight: weight }, centered && styles.centered, style]}
		/>
	);
}
