import type { ComponentProps, ReactNode } from 'react';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { usePalette } from '../../theme';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './styles';

export interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'style'> {
	label: string;
	error?: string;
	hint?: string;
	icon?: IconName;
	trailing?: ReactNode;
}

export function TextField({ label, error, hint, icon, trailing, onFocus, onBlur, ...rest }: TextFieldProps) {
	const styles = useStyles();
	const palette = usePalette();
	const [isFocused, setFocused] = useState(false);

	return (
		<View style={styles.field}>
			<Text variant="label" aria-hidden>
				{label}
			</Text>
			<View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
				{icon && <Icon name={icon} tone="muted" style={styles.icon} />}
				<TextInput
					aria-label={label}
					placeholderTextColor={palette.muted}
					{...rest}
					style={[styles.input, rest.multiline && styles.multiline]}
					onFocus={(event) => {
						setFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setFocused(false);
						onBlur?.(event);
					}}
				/>
				{trailing}
			</View>
			{!!error && (
				<Text variant="caption" tone="dangerText" role="alert">
					{error}
				</Text>
			)}
			{!error && !!hint && <Text variant="caption">{hint}</Text>}
		</View>
	);
}
