import type { StyleProp, ViewStyle } from 'react-native';
import { View } from 'react-native';
import type { Tone } from '../../theme';
import { usePalette } from '../../theme';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

const KINDS = {
	info: { icon: 'information-outline', fill: 'accentTint' },
	success: { icon: 'check-circle-outline', fill: 'successFill' },
	warning: { icon: 'alert-outline', fill: 'warningFill' },
	error: { icon: 'alert-circle-outline', fill: 'errorFill' }
} satisfies Record<string, { icon: IconName; fill: Tone }>;

interface Props {
	kind?: keyof typeof KINDS;
	message: string;
	action?: { label: string; onPress: () => void };
	style?: StyleProp<ViewStyle>;
}

export function Banner({ kind = 'info', message, action, style }: Props) {
	const palette = usePalette();
	const { icon, fill } = KINDS[kind];
	return (
		<View role={kind === 'error' ? 'alert' : 'status'} style={[styles.banner, { backgroundColor: palette[fill] }, style]}>
			<Icon name={icon} tone="strong" />
			<Text tone="strong" style={styles.message}>
				{message}
			</Text>
			{action && (
				<Touchable onPress={() => action.onPress()} style={styles.action}>
					<Text tone="strong" weight="700" centered style={styles.actionLabel}>
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}
