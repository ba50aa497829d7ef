import { consolePalettes } from '@bim/look';
import { useSyncExternalStore } from 'react';

type Theme = keyof typeof consolePalettes;

const STORED_AS = 'theme';
const systemPrefersDark = matchMedia('(prefers-color-scheme: dark)');
const listeners = new Set<() => void>();

/** What was chosen in this browser, or else what the system prefers. */
function currentTheme(): Theme {
	const chosen = localStorage.getItem(STORED_AS);
	const isDark = chosen ? chosen === 'dark' : systemPrefersDark.matches;
	return isDark ? 'dark' : 'light';
}

function paint(): void {
	const theme = currentTheme();
	const { style } = document.documentElement;
	style.colorScheme = theme;
	for (const [role, colour] of Object.entries(consolePalettes[theme])) style.setProperty(`--${role}`, colour);
	for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
	listeners.add(listener);
	return () => void listeners.delete(listener);
}

export function startTheme(): void {
	paint();
	systemPrefersDark.addEventListener('change', paint);
}

export function chooseTheme(theme: Theme): void {
	localStorage.setItem(STORED_AS, theme);
	paint();
}

export const useTheme = () => useSyncExternalStore(subscribe, currentTheme);
