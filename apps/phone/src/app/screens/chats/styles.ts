import { radius, space } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	fill: { flex: 1 },
	panes: { flex: 1, flexDirection: 'row' },
	listPane: { width: '30%', minWidth: 300, maxWidth: 400, borderRightWidth: 1, borderRightColor: palette.hairline },
	headerAction: { marginRight: space.xs },
	search: { marginHorizontal: space.xl, marginVertical: space.xs },
	searchInside: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.lg,
		marginHorizontal: space.sm,
		padding: space.sm,
		borderRadius: radius.card
	},
	searchInsideIcon: { padding: space.lg, borderRadius: radius.round, backgroundColor: palette.accentTint },
	newChat: {
		position: 'absolute',
		right: space.xl,
		bottom: space.xl,
		width: 52,
		height: 52,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radius.round,
		backgroundColor: palette.accent,
		boxShadow: '0 3px 10px #00000040'
	}
}));
