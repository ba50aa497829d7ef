import { ActivityIndicator } from 'react-native';
import type { Tone } from '../../theme';
import { usePalette } from '../../theme';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { TouchableProps } from '../Touchable';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

const LABEL_TONES = { primary: 'onAccent', danger: 'onAccent', secondary: 'strong', plain: 'accentText' } satisfies Record<string, Tone>;

interface Props extends Omit<TouchableProps, 'children'> {
	label: string;
	kind?: keyof typeof LABEL_TONES;
	icon?: IconName;
	busy?: boolean;
}

export function Button({ label, kind = 'primary', icon, busy, disabled, style, ...rest }: Props) {
	const styles = useStyles();
	const palette = usePalette();
	const tone = LABEL_TONES[kind];
	return (
		<Touchable {...rest} aria-busy={busy} disabled={disabled || busy} style={[styles.button, styles[kind], disabled && styles.disabled, style]}>
			{busy ? <ActivityIndicator aria-hidden color={palette[tone]} /> : icon && <Icon name={icon} tone={tone} />}
			<Text variant="label" tone={tone} centered style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}
