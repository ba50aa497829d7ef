import { radius, space } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	app: { flex: 1 },
	ground: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, backgroundColor: palette.backdrop, pointerEvents: 'none' },
	handle: { width: 50, height: 6, marginVertical: space.md, alignSelf: 'center', borderRadius: radius.round, backgroundColor: palette.border },
	sheetContent: { paddingHorizontal: space.xl, paddingTop: space.xxs, gap: space.md },
	question: { marginVertical: space.xxs }
}));
