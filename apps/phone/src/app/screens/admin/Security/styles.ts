import { themedStyles } from '../../../theme';

export const useStyles = themedStyles((palette) => ({
	track: { height: 4, backgroundColor: palette.control },
	done: { height: '100%', backgroundColor: palette.accent }
}));
