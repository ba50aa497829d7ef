import { radius } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	face: { flex: 1, borderRadius: radius.round, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
	bot: { backgroundColor: palette.accent },
	initial: { color: palette.onAccent, fontWeight: '600' },
	dot: {
		position: 'absolute',
		end: -1,
		bottom: -1,
		borderRadius: radius.round,
		borderWidth: 2,
		borderColor: palette.surface,
		backgroundColor: palette.online
	}
}));
