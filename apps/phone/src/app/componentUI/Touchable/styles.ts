import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	fade: { opacity: 0.65 },
	fill: { backgroundColor: palette.pressed }
}));
