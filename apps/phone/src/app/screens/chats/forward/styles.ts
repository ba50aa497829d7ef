import { radius, space } from '@bim/look';
import { themedStyles } from '../../../theme';

export const useStyles = themedStyles((palette) => ({
	top: { gap: space.xs, paddingHorizontal: space.gutter, paddingTop: space.lg, marginBottom: -space.xs },
	subject: {
		padding: space.md,
		borderRadius: radius.chip,
		borderLeftWidth: 3,
		borderLeftColor: palette.accent,
		backgroundColor: palette.accentTint
	},
	search: { marginHorizontal: space.gutter, marginVertical: space.md }
}));
