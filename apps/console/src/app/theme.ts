import { consolePalettes } from '@bim/look';

export type Theme = keyof typeof consolePalettes;

const STORED_AS = 'theme';

/** What was chosen in this browser, or else what the system prefers. */
export function currentTheme(): Theme {
	const chosen = localStorage.getItem(STORED_AS);
	const isDark = chosen ? chosen === 'dark' : matchMedia('(prefers-color-scheme: dark)').matches;
	return isDark ? 'dark' : 'light';
}

export function applyTheme(theme: Theme): void {
	const { style } = document.documentElement;
	style.colorScheme = theme;
	for (const [role, colour] of Object.entries(consolePalettes[theme])) style.setProperty(`--${role}`, colour);
}

export function chooseTheme(theme: Theme): void {
	applyTheme(theme);
	localStorage.setItem(STORED_AS, theme);
}
