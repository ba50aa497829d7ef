import { radius, space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../../theme';

export const useStyles = themedStyles((palette) => ({
	box: { marginHorizontal: space.gutter, marginTop: space.md },
	grow: { flex: 1 },
	progress: { paddingHorizontal: space.gutter, paddingTop: space.xxs },
	progressRow: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET + space.xxs },
	track: { height: 2, borderRadius: radius.round, backgroundColor: palette.hairline },
	done: { height: '100%', borderRadius: radius.round, backgroundColor: palette.accent },
	hits: { paddingHorizontal: space.md, paddingVertical: space.xs },
	link: { flexDirection: 'row', gap: space.lg, padding: space.sm, borderRadius: radius.card },
	linkHeading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
	linkNames: { flex: 1, textAlign: 'left', writingDirection: 'ltr' },
	match: { backgroundColor: palette.highlight, color: palette.strong, fontWeight: '600', borderRadius: 3 }
}));
