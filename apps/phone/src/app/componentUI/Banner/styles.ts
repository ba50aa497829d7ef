import { radius, space, TOUCH_TARGET } from '@bim/look';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
	banner: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.xl, borderRadius: radius.card },
	message: { flex: 1, paddingVertical: space.lg },
	action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '30%', justifyContent: 'center' },
	actionLabel: { textDecorationLine: 'underline' }
});
