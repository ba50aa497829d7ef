import { fontSize } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	hero: { fontSize: fontSize.hero, lineHeight: 28, fontWeight: '700', color: palette.strong },
	title: { fontSize: fontSize.title, lineHeight: 24, fontWeight: '700', color: palette.strong },
	header: { fontSize: fontSize.header, lineHeight: 22, fontWeight: '600', color: palette.strong },
	label: { fontSize: fontSize.body, lineHeight: 20, fontWeight: '600', color: palette.strong },
	body: { fontSize: fontSize.body, lineHeight: 20, color: palette.text },
	caption: { fontSize: fontSize.small, lineHeight: 17, color: palette.muted },
	tiny: { fontSize: fontSize.tiny, lineHeight: 14, fontWeight: '600', color: palette.muted },
	centered: { textAlign: 'center' }
}));
