import { space } from '@bim/look';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
	verdict: { gap: space.lg, paddingHorizontal: space.gutter, paddingVertical: space.sm }
});
