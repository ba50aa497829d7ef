import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { useStyles } from './styles';

interface Props {
	title?: string;
	footer?: string;
	role?: 'radiogroup';
	children: ReactNode;
}

export function MenuGroup({ title, footer, role, children }: Props) {
	const styles = useStyles();
	return (
		<View style={styles.group}>
			{!!title && (
				<Text role="heading" variant="label" weight="700" style={styles.aside}>
					{title}
				</Text>
			)}
			<View style={styles.card}>
				<View role={role} aria-label={role && title} style={styles.rows}>
					{children}
				</View>
			</View>
			{!!footer && (
				<Text variant="caption" style={styles.aside}>
					{footer}
				</Text>
			)}
		</View>
	);
}
