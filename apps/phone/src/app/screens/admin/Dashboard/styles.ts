import { radius, space } from '@bim/look';
import { themedStyles } from '../../../theme';

export const PLOT_HEIGHT = 160;

export const useStyles = themedStyles((palette) => ({
	tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
	stale: { opacity: 0.6 },
	tile: { flexGrow: 1, flexBasis: '40%', padding: space.lg, gap: 2, borderRadius: radius.card, backgroundColor: palette.surface },
	figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md, marginBottom: space.xxs },
	glyph: { padding: space.xs, borderRadius: radius.card, backgroundColor: palette.accent },
	chart: { flexDirection: 'row', gap: space.xs },
	counts: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
	plot: { flex: 1, gap: space.xxs },
	dates: { flexDirection: 'row', justifyContent: 'space-between' }
}));
