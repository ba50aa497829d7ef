import { describe, expect, it } from 'vitest';
import { foldText, searchKeyFor, searchKeysOf } from './search';

describe('foldText', () => {
	it.each([
		['Café', 'cafe'],
		['STRASSE', 'Straße'],
		['Łukasz', 'lukasz'],
		['ΟΔΟΣ', 'οδός'],
		['İpek', 'ipek']
	])('treats %s and %s alike', (one, other) => {
		expect(foldText(one)).toBe(foldText(other));
	});
});

describe('search keys', () => {
	const keys = searchKeysOf('Zoë Lenoir-Ruiz', 'zoe.lenoir@a-long-company-name.example.com', '陈伟明');

	it.each(['zo', 'ZOE LEN', 'ruiz', 'lenoir-r', 'zoe.lenoir@a-long-company-name.example.com', '伟明'])('finds by %s', (query) => {
		expect(keys).toContain(searchKeyFor(query));
	});

	it.each(['noir', 'ana', '明伟'])('does not find by %s', (query) => {
		expect(keys).not.toContain(searchKeyFor(query));
	});
});
