import fc from 'fast-check';
import { expect, it } from 'vitest';
import { foldText } from '../text/search';
import { matchRanges } from './match-ranges';

const highlights = (text, query) => matchRanges(text, query).map(({ start, end }) => text.slice(start, end));

it.each([
	['明天的会议取消了', '会议', ['会议']],
	['Un CAFÉ, deux cafe\u0301s', 'cafe', ['CAFÉ', 'cafe\u0301']],
	['😀 Große Straße', 'strasse', ['Straße']],
	['مرحبا PDF جاهز!', 'جاهز pdf', ['PDF', 'جاهز']],
	['내일 회의 취소', '회의', ['회의']],
	['overlapping', 'overlap lapping', ['overlapping']],
	['costs $5 (a.b)', '(a.b)', ['(a.b)']],
	['only one word', 'one two', []],
	['anything', '  ', []]
])('in %j, highlights %j as %j', (text, query, expected) => {
	expect(highlights(text, query)).toEqual(expected);
});

it('finds any word that a text holds, whatever stands before it', () => {
	const word = fc.string({ unit: 'grapheme', minLength: 1 }).filter((text) => /^\S+$/.test(foldText(text)));
	const isFound = (before, wanted) => highlights(`${before} ${wanted}`, wanted).some((part) => foldText(part).includes(foldText(wanted)));
	fc.assert(fc.property(fc.string({ unit: 'grapheme' }), word, isFound), { seed: 1, numRuns: 500 });
});
