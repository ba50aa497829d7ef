import { space } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	app: { flex: 1 },
	concealed: { opacity: 0, pointerEvents: 'none' },
	screen: { flex: 1, backgroundColor: palette.backdrop },
	content: { flexGrow: 1 },
	form: { marginTop: space.xl, gap: space.xl }
}));
