import { radius } from '@bim/look';
import { themedStyles } from '../../../theme';

export const useStyles = themedStyles((palette) => ({
	track: { width: 150, height: 4, borderRadius: radius.round, backgroundColor: palette.accentTint },
	done: { minWidth: 4, height: '100%', borderRadius: radius.round, backgroundColor: palette.accentText }
}));
