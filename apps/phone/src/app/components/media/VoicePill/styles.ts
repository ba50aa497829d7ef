import { radius, space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../../theme';

export const useStyles = themedStyles((palette) => ({
	pill: {
		minHeight: TOUCH_TARGET,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.md,
		paddingLeft: space.xs,
		paddingRight: space.lg,
		borderRadius: radius.round,
		backgroundColor: palette.voicePill
	},
	button: {
		width: 32,
		height: 32,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radius.round,
		backgroundColor: palette.voiceButton
	},
	time: { fontVariant: ['tabular-nums'] }
}));
