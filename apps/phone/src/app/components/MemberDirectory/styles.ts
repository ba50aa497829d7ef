import { radius, space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	directory: { flex: 1 },
	search: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xxs },
	heading: { paddingHorizontal: space.gutter, paddingTop: space.xl, paddingBottom: space.xxs, textAlign: 'left' },
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.lg,
		marginHorizontal: space.md,
		padding: space.sm,
		borderRadius: radius.card
	},
	names: { flex: 1 },
	name: { textAlign: 'left' },
	strip: { flexGrow: 0, flexShrink: 0 },
	stripContent: { gap: space.xs, paddingHorizontal: space.gutter },
	chipTarget: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
	chip: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.xs,
		padding: space.xxs,
		paddingRight: space.sm,
		borderRadius: radius.round,
		backgroundColor: palette.accentTint
	},
	chipName: { maxWidth: 140 }
}));
