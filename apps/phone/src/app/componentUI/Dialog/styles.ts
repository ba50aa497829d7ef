import { radius, space } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.scrim },
	card: { flexGrow: 0, width: '90%', maxWidth: 420, maxHeight: '85%', borderRadius: radius.dialog, backgroundColor: palette.surface },
	content: { padding: space.xxl, gap: space.lg },
	title: { paddingBottom: space.xl, borderBottomWidth: 1, borderBottomColor: palette.hairline }
}));
