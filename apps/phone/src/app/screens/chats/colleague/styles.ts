import { radius, space } from '@bim/look';
import { themedStyles } from '../../../theme';

export const useStyles = themedStyles((palette) => ({
	card: { gap: 2, padding: space.xl, paddingTop: 44, overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.surface },
	band: { position: 'absolute', top: 0, left: 0, right: 0, height: 88, backgroundColor: palette.accent },
	ring: {
		alignSelf: 'flex-start',
		marginLeft: -5,
		marginBottom: space.xxs,
		padding: 5,
		borderRadius: radius.round,
		backgroundColor: palette.surface
	},
	nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
	name: { flexShrink: 1 }
}));
