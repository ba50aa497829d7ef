import { fontSize, radius, space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../../theme';

export const useStyles = themedStyles((palette) => ({
	chat: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.xs, paddingBottom: space.xxs },
	chatName: { flexShrink: 1 },
	subject: { gap: 2, paddingHorizontal: space.xs },
	emojiGrid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
	emojiCell: { width: '16.66%', alignItems: 'center' },
	emojiDisc: {
		width: TOUCH_TARGET,
		height: TOUCH_TARGET,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radius.round,
		borderWidth: 1,
		borderColor: palette.surface,
		backgroundColor: palette.surface
	},
	chosen: { borderColor: palette.accentText, backgroundColor: palette.accentTint },
	emoji: { fontSize: fontSize.hero, color: palette.strong }
}));
