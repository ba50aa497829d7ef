import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { RowProps } from './RowLabel';
import { RowLabel } from './RowLabel';
import { useStyles } from './styles';

interface Props extends RowProps {
	value?: string;
	trailing?: ReactNode;
	/** Says that the row leads to another screen. */
	chevron?: boolean;
	onPress?: () => void;
}

export function MenuRow({ value, trailing, chevron, onPress, ...row }: Props) {
	const styles = useStyles();
	const content = (
		<>
			<RowLabel {...row} />
			{!!value && (
				<Text tone="muted" numberOfLines={2} style={styles.value}>
					{value}
				</Text>
			)}
			{trailing}
			{chevron && <Icon name="chevron-right" tone="muted" />}
		</>
	);

	if (!onPress) return <View style={styles.row}>{content}</View>;
	return (
		<Touchable feedback="fill" disabled={row.disabled} onPress={() => onPress()} style={styles.row}>
			{content}
		</Touchable>
	);
}
