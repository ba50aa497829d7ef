import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import type { RowProps } from './RowLabel';
import { RowLabel } from './RowLabel';
import { useStyles } from './styles';

interface Props extends RowProps {
	selected: boolean;
	onPress: () => void;
}

export function RadioRow({ selected, onPress, ...row }: Props) {
	const styles = useStyles();
	return (
		<Touchable role="radio" aria-checked={selected} feedback="fill" disabled={row.disabled} onPress={() => onPress()} style={styles.row}>
			<RowLabel {...row} />
			<Icon name={selected ? 'radiobox-marked' : 'radiobox-blank'} size={22} tone={selected ? 'accentText' : 'muted'} />
		</Touchable>
	);
}
