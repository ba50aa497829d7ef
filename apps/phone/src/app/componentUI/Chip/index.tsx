import { View } from 'react-native';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { TouchableProps } from '../Touchable';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
	label: string;
	selected?: boolean;
	/** Follows the label, and says what a tap does. */
	icon?: IconName;
}

export function Chip({ label, selected, icon, ...rest }: Props) {
	const styles = useStyles();
	const tone = selected ? 'accentText' : 'text';
	return (
		<Touchable {...rest} style={styles.target}>
			<View style={[styles.chip, selected && styles.selected]}>
				<Text tone={tone} weight="500" numberOfLines={1} style={styles.label}>
					{label}
				</Text>
				{icon && <Icon name={icon} size={16} tone={tone} />}
			</View>
		</Touchable>
	);
}
