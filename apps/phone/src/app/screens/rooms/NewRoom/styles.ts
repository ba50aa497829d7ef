import { space } from '@bim/look';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
	fields: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.xl, paddingBottom: space.sm },
	folded: { display: 'none' },
	directory: { flex: 1 }
});
