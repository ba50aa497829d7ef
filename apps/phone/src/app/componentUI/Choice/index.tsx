import { View } from 'react-native';
import { Chip } from '../Chip';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface Props<Value> {
	/** Names the group for screen readers. */
	label: string;
	options: readonly { value: Value; label: string }[];
	value: Value;
	onChange: (value: Value) => void;
	layout?: 'segments' | 'chips';
}

/** One of a few options: equal segments in a bar, or chips that wrap. */
export function Choice<Value>({ label, options, value, onChange, layout = 'segments' }: Props<Value>) {
	const styles = useStyles();
	return (
		<View role="radiogroup" aria-label={label} style={styles[layout]}>
			{options.map((option) => {
				const selected = option.value === value;
				const radio = { role: 'radio', 'aria-checked': selected, onPress: () => onChange(option.value) } as const;
				return layout === 'chips' ? (
					<Chip key={String(option.value)} {...radio} label={option.label} selected={selected} />
				) : (
					<Touchable key={String(option.value)} {...radio} style={[styles.segment, selected && styles.selected]}>
						<Text variant="label" tone={selected ? 'onAccent' : 'muted'} centered>
							{option.label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}
