import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../componentUI';
import { styles } from '../styles';

export function Heading({ title, children }: { title: string; children: ReactNode }) {
	return (
		<View style={styles.heading}>
			<Text role="heading" variant="hero" centered style={styles.title}>
				{title}
			</Text>
			<Text centered style={styles.subtitle}>
				{children}
			</Text>
		</View>
	);
}
