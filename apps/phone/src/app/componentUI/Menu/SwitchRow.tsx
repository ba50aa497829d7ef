import { Platform, Pressable, Switch, View } from 'react-native';
import { usePalette } from '../../theme';
import type { RowProps } from './RowLabel';
import { RowLabel } from './RowLabel';
import { useStyles } from './styles';

interface Props extends RowProps {
	value: boolean;
	onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: Props) {
	const styles = useStyles();
	const palette = usePalette();
	return (
		<View style={styles.row}>
			{/* The words widen the target for a thumb. Keyboards and screen readers use the switch itself. */}
			<Pressable accessible={false} tabIndex={-1} disabled={row.disabled} onPress={() => onChange(!value)} style={styles.words}>
				<RowLabel {...row} />
			</Pressable>
			<Switch
				aria-label={row.title}
				value={value}
				disabled={row.disabled}
				onValueChange={onChange}
				trackColor={{ true: palette.accent, false: palette.voicePill }}
				thumbColor={palette.onAccent}
				{...Platform.select({ web: { activeThumbColor: palette.onAccent, style: styles.browserSwitch } })}
			/>
		</View>
	);
}
