import { radius, space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	card: { marginHorizontal: space.xl, marginVertical: space.sm, padding: space.xs, borderRadius: radius.card, backgroundColor: palette.backdrop },
	top: { flexDirection: 'row', alignItems: 'center' },
	words: { flex: 1, paddingStart: space.md },
	faces: { flexDirection: 'row' },
	face: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', paddingVertical: space.xs }
}));
