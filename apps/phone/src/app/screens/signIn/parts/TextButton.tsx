import { Text, Touchable } from '../../../componentUI';
import { styles } from '../styles';

/** Black and underlined, since no link colour keeps its contrast all the way down the gradient. */
export function TextButton({ label, disabled, onPress }: { label: string; disabled?: boolean; onPress: () => void }) {
	return (
		<Touchable disabled={disabled} onPress={onPress} style={styles.textButton}>
			<Text tone="strong" weight="500" centered style={!disabled && styles.underlined}>
				{label}
			</Text>
		</Touchable>
	);
}
