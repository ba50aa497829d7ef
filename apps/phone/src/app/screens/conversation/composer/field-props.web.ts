import type { KeyboardEvent } from 'react';

// Safari reports the Enter that ends a composition only by this code.
const COMPOSING_KEY_CODE = 229;

/** Lets the field grow with its text, and offers each key to `onKey`, which answers whether it took it. Shift+Enter stays a line break. */
export const fieldProps = (text: string, onKey: (key: string) => boolean) => ({
	style: { fieldSizing: 'content' },
	// For browsers without `field-sizing`.
	rows: text.split('\n').length,
	onKeyPress(event: KeyboardEvent) {
		const isComposing = event.nativeEvent.isComposing || event.keyCode === COMPOSING_KEY_CODE;
		if (!isComposing && !event.shiftKey && onKey(event.key)) event.preventDefault();
	}
});
