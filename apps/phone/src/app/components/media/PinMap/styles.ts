import { space } from '@bim/look';
import { themedStyles } from '../../../theme';

export const PIN_WIDTH = 38;
export const PIN_HEIGHT = 48;

export const useStyles = themedStyles((palette) => ({
	sea: { backgroundColor: palette.mentionFill },
	middle: { position: 'absolute', left: '50%', bottom: '50%', marginLeft: -PIN_WIDTH / 2 },
	pin: { width: PIN_WIDTH, height: PIN_HEIGHT, padding: space.xxs }
}));
