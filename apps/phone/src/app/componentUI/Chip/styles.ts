import { radius, space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: 260, paddingVertical: space.xxs, justifyContent: 'center' },
	chip: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: space.xxs,
		paddingHorizontal: space.lg,
		paddingVertical: space.xs,
		borderRadius: radius.pill,
		borderWidth: 1,
		borderColor: palette.border,
		backgroundColor: palette.surface
	},
	selected: { borderColor: palette.accentText, backgroundColor: palette.accentTint },
	label: { flexShrink: 1 }
}));
