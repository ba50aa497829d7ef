import { expect, test } from 'vitest';
import { emulatorBackend } from '../emulators/plan';
import { withPageSettings } from './page-settings';

const PAGE = '<head><meta charset="utf-8" /><script src="app.js"></script></head>';
const REAL = { projectId: 'harbour-chat', apiKey: 'key', region: 'europe-west1' };

test("a real project's page may run only its own scripts, and reach only its own services over HTTPS", () => {
	const page = withPageSettings(PAGE, REAL);
	expect(page).toMatch(/default-src 'none'; script-src 'self';.*<script/s);
	expect(page.match(/\w+:\/\/[^ ;]+/g)).toEqual([
		'https://identitytoolkit.googleapis.com',
		'https://securetoken.googleapis.com',
		'https://firestore.googleapis.com',
		'https://europe-west1-harbour-chat.cloudfunctions.net'
	]);
});

test('setting a page again leaves nothing of its earlier server', () => {
	const local = withPageSettings(PAGE, emulatorBackend({ auth: 1, firestore: 2, functions: 3 }));
	expect(withPageSettings(local, REAL)).toBe(withPageSettings(PAGE, REAL));
});

test('a setting cannot break out of its tag', () => {
	expect(withPageSettings(PAGE, { ...REAL, apiKey: '"><img>$&' })).toContain('\\&quot;&gt;&lt;img&gt;$&amp;');
});
