import { fontSize, TOUCH_TARGET } from '@bim/look';
import { MenuRow } from '../../../../componentUI';
import { usePalette } from '../../../../theme';
import type { TimeRowProps } from './props';

const FIELD = { height: TOUCH_TARGET, border: 0, background: 'none', font: `${fontSize.large}px sans-serif`, colorScheme: 'light dark' };

export function TimeRow({ title, time, onChange }: TimeRowProps) {
	const style = { ...FIELD, color: usePalette().strong };
	// A time that is half erased reads as empty, and is not a choice.
	const field = (
		<input type="time" required aria-label={title} value={time} onChange={({ target }) => target.value && onChange(target.value)} style={style} />
	);
	return <MenuRow title={title} trailing={field} />;
}
