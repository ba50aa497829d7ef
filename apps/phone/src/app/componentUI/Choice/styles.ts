import { radius, space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
	segments: {
		flexDirection: 'row',
		padding: 2,
		borderRadius: radius.control,
		borderWidth: 1,
		borderColor: palette.hairline,
		backgroundColor: palette.surface
	},
	segment: { flex: 1, minHeight: TOUCH_TARGET, paddingHorizontal: space.xs, borderRadius: radius.card, justifyContent: 'center' },
	selected: { backgroundColor: palette.accent }
}));
