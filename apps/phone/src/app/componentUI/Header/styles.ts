import { space } from '@bim/look';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles((palette) => ({
	header: { minHeight: 54, flexDirection: 'row', alignItems: 'center', padding: space.xxs },
	ruled: { borderBottomWidth: 1, borderBottomColor: palette.hairline },
	indented: { paddingStart: space.lg },
	middle: { flex: 1, minWidth: 0, marginHorizontal: space.xxs, justifyContent: 'center' }
}));
