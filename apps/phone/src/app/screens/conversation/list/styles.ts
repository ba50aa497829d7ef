import { radius, space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../../theme';

const LIFT = '0 2px 8px #00000033';

export const useStyles = themedStyles((palette) => ({
	area: { flex: 1, overflow: 'hidden' },
	edge: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xl },
	start: { gap: space.xxs, paddingHorizontal: space.lg, paddingBottom: space.xxs },
	startName: { marginTop: space.xs, textAlign: 'left' },
	divider: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xl },
	rule: { flex: 1, height: 1, backgroundColor: palette.hairline },
	alertRule: { backgroundColor: palette.dangerText },

	atTop: { position: 'absolute', top: space.xxs, alignSelf: 'center', minHeight: TOUCH_TARGET, justifyContent: 'center' },
	atBottom: { position: 'absolute', bottom: space.sm, right: space.md, minHeight: TOUCH_TARGET, justifyContent: 'center' },
	jump: {
		width: TOUCH_TARGET,
		alignItems: 'center',
		borderRadius: radius.round,
		borderWidth: 1,
		borderColor: palette.border,
		backgroundColor: palette.raised,
		boxShadow: LIFT
	},
	cue: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.xs,
		paddingVertical: space.sm,
		paddingLeft: space.xl,
		paddingRight: space.lg,
		borderRadius: radius.round,
		backgroundColor: palette.accent,
		boxShadow: LIFT
	},

	sliding: { position: 'absolute', left: 0, right: 0, justifyContent: 'center', backgroundColor: palette.surface, pointerEvents: 'none' },
	replyCue: { position: 'absolute', right: space.xl, padding: 5, borderRadius: radius.round, backgroundColor: palette.accent }
}));
