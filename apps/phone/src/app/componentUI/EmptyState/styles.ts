import { radius, space } from '@bim/look';
import { themedStyles } from '../../theme';
import { column } from '../../theme/shared-styles';

export const useStyles = themedStyles((palette) => ({
	state: { ...column(380), flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: 2 * space.xl },
	picture: {
		width: 100,
		height: 100,
		marginBottom: space.sm,
		alignSelf: 'center',
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radius.round,
		backgroundColor: palette.accentTint
	},
	action: { marginTop: space.lg }
}));
