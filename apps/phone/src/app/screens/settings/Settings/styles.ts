import { space } from '@bim/look';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
	profile: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.xl },
	words: { flex: 1 }
});
