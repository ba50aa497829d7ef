import { space } from '@bim/look';
import { StyleSheet } from 'react-native';
import { screenColumn } from '../../theme/shared-styles';

export const styles = StyleSheet.create({
	content: { ...screenColumn, padding: space.xl, gap: space.xl },
	footer: { ...screenColumn, paddingHorizontal: space.xl, paddingVertical: space.lg, gap: space.sm }
});
