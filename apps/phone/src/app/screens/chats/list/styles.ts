import { fontSize, radius, space } from '@bim/look';
import { themedStyles } from '../../../theme';

const CLEAR_OF_FLOATING_BUTTON = 80;
const PREVIEW = { fontSize: fontSize.small + 1, lineHeight: 18 };

export const useStyles = themedStyles((palette) => ({
	chats: { paddingBottom: CLEAR_OF_FLOATING_BUTTON },
	noChats: { flexGrow: 1, paddingBottom: CLEAR_OF_FLOATING_BUTTON / 2 },
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.lg,
		marginHorizontal: space.sm,
		marginVertical: 1,
		padding: space.sm,
		borderRadius: radius.card
	},
	open: { backgroundColor: palette.accentTint },
	lines: { flex: 1, gap: 2 },
	line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
	name: { flex: 1, fontSize: fontSize.body + 1, textAlign: 'left' },
	preview: { ...PREVIEW, flex: 1, textAlign: 'left' },
	flag: PREVIEW
}));
