import { radius, space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../../theme';

export const useStyles = themedStyles((palette) => ({
	bar: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xxs, borderBottomWidth: 1, borderBottomColor: palette.hairline },
	latest: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xl, minHeight: TOUCH_TARGET, paddingLeft: space.gutter },
	texts: { flex: 1, paddingVertical: space.xxs },
	pin: {
		flexDirection: 'row',
		alignItems: 'center',
		marginHorizontal: space.lg,
		marginTop: space.md,
		padding: space.xxs,
		borderRadius: radius.card,
		backgroundColor: palette.surface
	},
	missing: { padding: space.sm }
}));
