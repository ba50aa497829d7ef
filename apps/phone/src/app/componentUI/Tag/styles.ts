import { radius, space } from '@bim/look';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
	tag: { paddingHorizontal: space.xs, paddingVertical: 1, borderRadius: radius.chip, borderWidth: 1 }
});
