import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { StyleProp, TextStyle } from 'react-native';
import type { Tone } from '../../theme';
import { usePalette } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
	name: IconName;
	size?: number;
	tone?: Tone;
	style?: StyleProp<TextStyle>;
}

/** Screen readers skip icons: the control or row that holds one carries the label. */
export function Icon({ name, size = 20, tone = 'text', style }: Props) {
	return <MaterialDesignIcons aria-hidden name={name} size={size} color={usePalette()[tone]} style={style} />;
}
