import { fontSize, palettes, radius, space } from '@bim/look';
import { usePalette } from '../../../theme';
import type { CalendarProps } from './calendar-props';

const SHAPE = { padding: space.lg, border: 0, borderRadius: radius.card, fontSize: fontSize.large, fontFamily: 'system-ui' };

export function Calendar({ label, date, onChange }: CalendarProps) {
	const palette = usePalette();
	const colours = { color: palette.strong, background: palette.control, colorScheme: palette === palettes.dark ? 'dark' : 'light' };
	return (
		<input
			type="date"
			aria-label={label}
			max="9999-12-31"
			value={date}
			onChange={({ target }) => onChange(target.value)}
			style={{ ...SHAPE, ...colours }}
		/>
	);
}
