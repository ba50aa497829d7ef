import { fontSize, radius, space } from '@bim/look';
import { themedStyles } from '../../theme';
import { bareInput } from '../../theme/shared-styles';

export const useStyles = themedStyles((palette) => ({
	field: { gap: space.xs },
	box: {
		flexDirection: 'row',
		alignItems: 'center',
		borderRadius: radius.card,
		borderWidth: 1,
		borderColor: palette.border,
		backgroundColor: palette.surface
	},
	focused: { borderColor: palette.accentText },
	invalid: { borderColor: palette.dangerText },
	icon: { marginStart: space.lg },
	input: { ...bareInput, minHeight: 46, padding: space.lg, fontSize: fontSize.large, color: palette.strong },
	multiline: { minHeight: 96, textAlignVertical: 'top' }
}));
