import { space } from '@bim/look';
import { StyleSheet } from 'react-native';
import { column } from '../../theme/shared-styles';

export const styles = StyleSheet.create({
	content: { ...column(640), padding: space.xl, gap: space.xl },
	footer: { ...column(640), paddingHorizontal: space.xl, paddingVertical: space.lg, gap: space.sm }
});
