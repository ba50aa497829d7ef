import { fontSize, radius, signInPalette, space, TOUCH_TARGET } from '@bim/look';
import { StyleSheet } from 'react-native';
import { bareInput, column } from '../../theme/shared-styles';

const CONTROL_HEIGHT = 50;

export const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: { ...column(420), padding: space.xxl, paddingTop: 64, gap: space.xl },
	mark: { alignItems: 'center', gap: space.xxs },
	appName: { color: signInPalette.button[0] },
	heading: { gap: space.sm, marginBottom: space.lg },
	title: { fontSize: fontSize.display, lineHeight: 30 },
	subtitle: { color: signInPalette.hint },
	field: { gap: space.xs },
	box: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingStart: space.lg,
		paddingEnd: 2,
		borderRadius: radius.control,
		borderWidth: 1,
		borderColor: signInPalette.fieldBorder,
		backgroundColor: signInPalette.field
	},
	refused: { borderColor: signInPalette.errorBorder },
	input: { ...bareInput, minHeight: CONTROL_HEIGHT - 2, paddingHorizontal: space.md, fontSize: fontSize.large, color: signInPalette.text },
	error: { color: signInPalette.error },
	submit: {
		minHeight: CONTROL_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: space.sm,
		borderRadius: radius.control
	},
	textButton: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
	underlined: { textDecorationLine: 'underline' }
});
