import { radius, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 2, borderRadius: radius.round },
	circle: { flex: 1, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
	filled: { backgroundColor: palette.control },
	accent: { backgroundColor: palette.accent },
	disabled: { opacity: 0.45 }
}));
