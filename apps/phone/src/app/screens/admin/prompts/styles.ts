import { fontSize, radius, space } from '@bim/look';
import { themedStyles } from '../../../theme';

export const useStyles = themedStyles((palette) => ({
	choice: { gap: space.xs },
	chooser: {
		minHeight: 48,
		flexDirection: 'row',
		alignItems: 'center',
		paddingHorizontal: space.lg,
		borderWidth: 1,
		borderRadius: radius.card,
		borderColor: palette.border,
		backgroundColor: palette.surface
	},
	chosen: { flex: 1, fontSize: fontSize.large },
	pickerNote: { marginHorizontal: space.gutter, marginVertical: space.sm },
	pickerSubmit: { margin: space.xl }
}));
