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
	info: { icon: 'information-outline', fill: 'accentTint', tone: 'strong' },
	success: { icon: 'check-circle-outline', fill: 'successFill', tone: 'onFill' },
	warning: { icon: 'alert-outline', fill: 'warningFill', tone: 'onFill' },
	error: { icon: 'alert-circle-outline', fill: 'errorFill', tone: 'onFill' }
} satisfies Record<string, { icon: IconName; fill: Tone; tone: Tone }>;

interface Props {
	kind?: keyof typeof KINDS;
	message: string;
	action?: { label: string; onPress: () => void };
	style?: StyleProp<ViewStyle>;
}

export function Banner({ kind = 'info', message, action, style }: Props) {
	const palette = usePalette();
	const { icon, fill, tone } = KINDS[kind];
	return (
		<View role={kind === 'error' ? 'alert' : 'status'} style={[styles.banner, { backgroundColor: palette[fill] }, style]}>
			<Icon name={icon} tone={tone} />
			<Text tone={tone} style={styles.message}>
				{message}
			</Text>
			{action && (
				<Touchable onPress={() => action.onPress()} style={styles.action}>
					<Text tone={tone} weight="700" centered style={styles.actionLabel}>
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}
