import type { MouseEvent, SyntheticEvent } from 'react';

/** The ways to ask for a row's menu in a browser: holding it, a right click, or the keyboard's menu key. */
export const menuTriggers = (_label: string, showMenu: () => void) => ({
	delayLongPress: 400,
	onLongPress({ nativeEvent }: SyntheticEvent) {
		// Lifting the finger would otherwise click whatever has opened under it.
		if (nativeEvent.type === 'touchstart') nativeEvent.target?.addEventListener('touchend', (lift) => lift.preventDefault(), { once: true });
		showMenu();
	},
	onContextMenu(event: MouseEvent) {
		const wantsBrowserMenu = (event.target instanceof Element && event.target.closest('a')) || getSelection()?.toString();
		if (wantsBrowserMenu) return;
		event.preventDefault();
		showMenu();
	}
});
