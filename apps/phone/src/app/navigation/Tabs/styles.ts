import { fontSize, space } from '@bim/look';
import { StyleSheet } from 'react-native';

export const BAR_HEIGHT = 62;

export const styles = StyleSheet.create({
	bar: { paddingTop: space.xxs, elevation: 0 },
	label: { fontSize: fontSize.tiny, lineHeight: 14, fontWeight: '600' }
});
