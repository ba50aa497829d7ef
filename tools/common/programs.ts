import { existsSync } from 'node:fs';
import path from 'node:path';
import { inRoot } from './paths';
import { Problem } from './problem';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome', '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'];

/** Finds a program installed on this machine. The folders that npm adds to PATH for its scripts are passed over. */
function findInstalled(name: string): string | undefined {
	return (process.env.PATH ?? '')
		.split(path.delimiter)
		.filter((folder) => !folder.endsWith(path.join('node_modules', '.bin')))
		.map((folder) => path.resolve(folder, name))
		.find((file) => existsSync(file));
}

/** An installed command is likely to have Firestore's emulator already, which the project's own copy must download. */
export const firebaseCommand = () => findInstalled('firebase') ?? inRoot('node_modules/.bin/firebase');

export function requireJava(): void {
	if (!findInstalled('java')) throw new Problem('The Firestore emulator needs Java: install Java 17 or later and put `java` on your PATH.');
}

export function requireBrowser(): string {
	const chosen = process.env.BIM_BROWSER;
	const browser = (chosen ? [chosen] : BROWSERS).map(findInstalled).find(Boolean);
	if (!browser) throw new Problem('The browser tests need Chromium or Chrome: install one, or set BIM_BROWSER to its path.');
	return browser;
}
