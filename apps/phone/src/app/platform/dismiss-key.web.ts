import type { Stop } from '@bim/client';

export function onDismissKey(dismiss: () => void): Stop {
	const onKeyDown = ({ key }: KeyboardEvent) => key === 'Escape' && dismiss();
	document.addEventListener('keydown', onKeyDown);
	return () => document.removeEventListener('keydown', onKeyDown);
}
