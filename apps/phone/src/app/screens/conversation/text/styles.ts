import { fontSize, radius, space } from '@bim/look';
import { Platform } from 'react-native';
import { themedStyles } from '../../../theme';

const MONOSPACE = Platform.select({ ios: 'Menlo', android: 'monospace', default: 'ui-monospace, Menlo, Consolas, monospace' });

export const useStyles = themedStyles((palette) => {
	const body = { color: palette.text, fontSize: fontSize.body, lineHeight: 20 };
	const code = { fontFamily: MONOSPACE, fontSize: fontSize.body - 1 };
	return {
		blocks: { gap: space.xs },
		paragraph: { ...body, writingDirection: 'ltr' },
		rightToLeft: { ...body, writingDirection: 'rtl', textAlign: 'right' },
		emoji: { ...body, fontSize: 32, lineHeight: 42 },
		bold: { fontWeight: '700', color: palette.strong },
		italic: { fontStyle: 'italic' },
		code: { ...code, backgroundColor: palette.control, borderRadius: radius.chip, paddingHorizontal: 3 },
		link: { color: palette.link, textDecorationLine: 'underline' },
		mention: { color: palette.link, fontWeight: '600', backgroundColor: palette.mentionFill, borderRadius: radius.chip, paddingHorizontal: 2 },
		edited: { color: palette.timestamp, fontSize: fontSize.small },
		codeBlock: {
			gap: space.xxs,
			padding: space.md,
			borderRadius: radius.card,
			borderWidth: 1,
			borderColor: palette.hairline,
			backgroundColor: palette.backdrop
		},
		codeCaption: { ...code, fontSize: fontSize.small, color: palette.muted },
		codeText: { ...code, lineHeight: 18, color: palette.text, writingDirection: 'ltr' }
	};
});
