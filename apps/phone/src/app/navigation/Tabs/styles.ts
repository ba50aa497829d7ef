import { fontSize, space } from '@bim/look';
import { StyleSheet } from 'react-native';

export const BAR_HEIGHT = 62;

export const styles = StyleSheet.create({
	bar: { paddingTop: space.xxs, elevation: 0 },
	badge: { position: 'absolute', top: -4, start: 20, width: 44, alignItems: 'flex-start' },
	label: { fontFamily: 'System', fontSize: fontSize.tiny, lineHeight: 14, fontWeight: '600' }
});
