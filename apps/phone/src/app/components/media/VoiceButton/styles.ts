import { fontSize, radius, space, TOUCH_TARGET } from '@bim/look';
import { themedStyles } from '../../../theme';

export const useStyles = themedStyles((palette) => ({
	bar: {
		position: 'absolute',
		inset: 0,
		flexDirection: 'row',
		alignItems: 'center',
		paddingLeft: space.gutter,
		paddingRight: TOUCH_TARGET + space.xl,
		backgroundColor: palette.surface,
		userSelect: 'none'
	},
	lamp: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round, backgroundColor: palette.danger },
	halo: { position: 'absolute' },
	timer: { flexGrow: 1, marginLeft: space.lg, fontSize: fontSize.large, fontVariant: ['tabular-nums'] },
	hint: { flexDirection: 'row', alignItems: 'center', marginRight: space.xl },
	refusal: { flex: 1 }
}));
