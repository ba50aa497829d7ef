import { fontSize, radius, space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../theme';
import { bareInput } from '../../theme/shared-styles';

export const useStyles = themedStyles((palette) => ({
	pill: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingStart: space.lg,
		borderRadius: radius.round,
		borderWidth: 1,
		borderColor: palette.control,
		backgroundColor: palette.control
	},
	focused: { borderColor: palette.accentText },
	input: { ...bareInput, minHeight: TOUCH_TARGET, marginVertical: -1, paddingHorizontal: space.sm, fontSize: fontSize.body, color: palette.strong },
	clear: { margin: -1 }
}));
