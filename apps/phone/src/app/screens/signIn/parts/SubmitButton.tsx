import { signInPalette } from '@bim/look';
import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator } from 'react-native';
import { Text, Touchable } from '../../../componentUI';
import { usePalette } from '../../../theme';
import { styles } from '../styles';

interface Props {
	label: string;
	isBusy?: boolean;
	onPress: () => void;
}

export function SubmitButton({ label, isBusy, onPress }: Props) {
	const { onAccent } = usePalette();
	return (
		<Touchable aria-busy={isBusy} disabled={isBusy} onPress={onPress}>
			<LinearGradient colors={signInPalette.button} start={[0, 0]} end={[1, 0]} style={styles.submit}>
				{isBusy && <ActivityIndicator aria-hidden color={onAccent} />}
				<Text variant="header" tone="onAccent">
					{label}
				</Text>
			</LinearGradient>
		</Touchable>
	);
}
