import { View } from 'react-native';
import type { Tone } from '../../theme';
import { usePalette } from '../../theme';
import { Text } from '../Text';
import { styles } from './styles';

/** A word about a thing's state or role, such as "Invited" or "Owner". */
export function Tag({ label, tone = 'muted' }: { label: string; tone?: Tone }) {
	return (
		<View style={[styles.tag, { borderColor: usePalette()[tone] }]}>
			<Text variant="tiny" tone={tone} numberOfLines={1}>
				{label}
			</Text>
		</View>
	);
}
