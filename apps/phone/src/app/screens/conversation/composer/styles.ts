import { fontSize, radius, space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../../theme';
import { bareInput } from '../../../theme/shared-styles';

export const useStyles = themedStyles((palette) => ({
	composer: { borderTopWidth: 1, borderTopColor: palette.hairline, backgroundColor: palette.surface },
	row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
	field: {
		...bareInput,
		minHeight: TOUCH_TARGET,
		maxHeight: 124,
		paddingHorizontal: space.xl,
		paddingTop: space.lg,
		paddingBottom: space.lg,
		borderRadius: TOUCH_TARGET / 2,
		backgroundColor: palette.control,
		color: palette.strong,
		fontSize: fontSize.body,
		lineHeight: 20
	},
	rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
	grow: { flex: 1 },
	typing: { paddingHorizontal: space.lg, paddingBottom: 2, writingDirection: 'ltr' },
	banner: { flexDirection: 'row', alignItems: 'center', gap: space.gutter, paddingLeft: 22, paddingRight: space.md, paddingTop: space.xs },
	lengthNote: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.md, paddingHorizontal: space.xl, paddingTop: space.sm },
	readOnly: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.md,
		margin: space.md,
		padding: space.lg,
		borderRadius: radius.card,
		backgroundColor: palette.control
	},
	picker: { paddingHorizontal: space.md, paddingTop: space.xs },
	candidate: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.sm,
		minHeight: TOUCH_TARGET,
		paddingHorizontal: space.sm,
		borderRadius: radius.card
	},
	activeCandidate: { backgroundColor: palette.accentTint },
	candidateName: { maxWidth: '60%' }
}));
