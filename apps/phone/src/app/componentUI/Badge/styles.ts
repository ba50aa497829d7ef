import { radius } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	badge: {
		minWidth: 18,
		minHeight: 18,
		paddingHorizontal: 5,
		borderRadius: radius.round,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: palette.danger
	},
	muted: { backgroundColor: palette.voicePill }
}));
