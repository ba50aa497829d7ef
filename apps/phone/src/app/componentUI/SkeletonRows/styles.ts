import { radius, space } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	rows: { flexShrink: 1, overflow: 'hidden' },
	row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.md },
	avatar: { width: 40, height: 40, borderRadius: radius.round, backgroundColor: palette.hairline },
	lines: { flex: 1, gap: space.sm },
	line: { height: 10, borderRadius: radius.chip, backgroundColor: palette.hairline }
}));
