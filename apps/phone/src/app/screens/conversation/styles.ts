import { space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
	body: { flex: 1 },
	identity: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
	titles: { flex: 1 },
	title: { textAlign: 'left' }
}));
