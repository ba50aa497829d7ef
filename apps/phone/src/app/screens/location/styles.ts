import { space } from '@bim/look';
import { StyleSheet } from 'react-native';
import { column } from '../../theme/shared-styles';

export const styles = StyleSheet.create({
	map: { flex: 1, overflow: 'hidden' },
	footer: { ...column(480), gap: space.lg, padding: space.xl }
});
