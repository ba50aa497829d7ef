import { View } from 'react-native';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import type { TouchableProps } from '../Touchable';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface Props extends Omit<TouchableProps, 'children'> {
	icon: IconName;
	/** Read out by screen readers. */
	label: string;
	kind?: 'plain' | 'filled' | 'accent';
	tone?: Tone;
}

export function IconButton({ icon, label, kind = 'plain', tone = kind === 'accent' ? 'onAccent' : 'text', style, ...rest }: Props) {
	const styles = useStyles();
	return (
		<Touchable {...rest} aria-label={label} style={[styles.target, rest.disabled && styles.disabled, style]}>
			<View style={[styles.circle, kind !== 'plain' && styles[kind]]}>
				<Icon name={icon} size={22} tone={tone} />
			</View>
		</Touchable>
	);
}
