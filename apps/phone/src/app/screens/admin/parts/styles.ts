import { fontSize, radius, space } from '@bim/look';
import { Platform } from 'react-native';
import { themedStyles } from '../../../theme';

export const useStyles = themedStyles((palette) => ({
	row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingHorizontal: space.gutter, paddingVertical: space.sm },
	words: { flex: 1, gap: 2 },
	search: { marginHorizontal: space.gutter, marginTop: space.sm, marginBottom: space.xxs },
	chipBar: { flexGrow: 0, flexShrink: 0 },
	chips: { gap: space.sm, paddingHorizontal: space.gutter },
	listEnd: { margin: space.xl },
	portrait: { alignItems: 'center', gap: space.sm },
	panel: { gap: space.lg, padding: space.xl, borderRadius: radius.card, backgroundColor: palette.surface },
	copy: { gap: space.xs },
	copyBox: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.card, backgroundColor: palette.control },
	code: { flex: 1, minWidth: 0, padding: space.lg, fontSize: fontSize.small, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) }
}));
