import { space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	button: {
		minHeight: TOUCH_TARGET,
		borderRadius: TOUCH_TARGET / 2,
		paddingHorizontal: space.xxl,
		paddingVertical: space.sm,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: space.sm
	},
	primary: { backgroundColor: palette.accent },
	danger: { backgroundColor: palette.danger },
	secondary: { backgroundColor: palette.control, borderWidth: 1, borderColor: palette.border },
	plain: { paddingHorizontal: space.lg },
	disabled: { opacity: 0.45 },
	label: { flexShrink: 1 }
}));
