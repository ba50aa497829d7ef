import { View } from 'react-native';
import { Text } from '../Text';
import { useStyles } from './styles';

const MOST_SHOWN = 99;

export const badgeText = (count: number) => (count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count));

interface Props {
	count: number;
	muted?: boolean;
	/** What the number means, for screen readers. */
	label?: string;
}

export function Badge({ count, muted, label }: Props) {
	const styles = useStyles();
	if (count <= 0) return null;
	return (
		<View role={label ? 'img' : undefined} aria-label={label} style={[styles.badge, muted && styles.muted]}>
			<Text variant="tiny" tone="onAccent" weight="700">
				{badgeText(count)}
			</Text>
		</View>
	);
}
