import { radius, space } from '@bim/look';
import { themedStyles } from '../../../theme';

export const useStyles = themedStyles((palette) => ({
	list: { padding: space.xl },
	header: { gap: space.lg, paddingBottom: space.sm },
	summary: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
	words: { maxWidth: '100%' },
	membersTitle: { paddingHorizontal: space.xxs, paddingTop: space.sm },
	member: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingRight: space.xxs,
		borderTopWidth: 1,
		borderTopColor: palette.hairline,
		backgroundColor: palette.surface
	},
	firstMember: { borderTopWidth: 0, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
	lastMember: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
	person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.md, paddingLeft: space.xl },
	names: { flex: 1 }
}));
