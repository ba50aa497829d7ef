import type { ReactNode } from 'react';
import type { ModalProps } from 'react-native';
import { Modal, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Text } from '../Text';
import { useStyles } from './styles';

interface Props {
	title: string;
	onClose: () => void;
	children: ReactNode;
}

// An iPhone would turn upright for a dialog, and would drop one that opens while the last is still fading.
const PRESENTATION = Platform.select<ModalProps>({
	ios: { animationType: 'none', supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'] },
	default: { animationType: 'fade' }
});

/** Shows for as long as it is mounted. */
export function Dialog({ title, onClose, children }: Props) {
	const styles = useStyles();
	return (
		<Modal transparent statusBarTranslucent navigationBarTranslucent {...PRESENTATION} aria-label={title} onRequestClose={onClose}>
			<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
				<Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
				<ScrollView bounces={false} keyboardShouldPersistTaps="handled" style={styles.card} contentContainerStyle={styles.content}>
					<Text role="heading" variant="title" centered style={styles.title}>
						{title}
					</Text>
					{children}
				</ScrollView>
			</KeyboardAvoidingView>
		</Modal>
	);
}
