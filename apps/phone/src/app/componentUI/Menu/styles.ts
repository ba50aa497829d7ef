import { radius, space } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	group: { gap: space.sm },
	aside: { paddingHorizontal: space.xxs },
	card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: palette.surface },
	// Every row has a line above it, and the card clips the first.
	rows: { marginTop: -1 },
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.sm,
		paddingHorizontal: space.xl,
		borderTopWidth: 1,
		borderTopColor: palette.hairline
	},
	label: { flexGrow: 1, flexShrink: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.lg },
	words: { flexGrow: 1, flexShrink: 1 },
	value: { maxWidth: '50%', paddingVertical: space.sm, textAlign: 'right' },
	browserSwitch: { height: 24 }
}));
