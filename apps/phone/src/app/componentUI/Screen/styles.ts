import { space } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	screen: { flex: 1, backgroundColor: palette.surface },
	backdrop: { backgroundColor: palette.backdrop },
	content: { flex: 1 },
	warning: { borderRadius: 0 },
	offline: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: space.sm,
		padding: space.xs,
		backgroundColor: palette.offline
	},
	offlineText: { flexShrink: 1 }
}));
