import fc from 'fast-check';
import { completeMention, mentionQueryAt } from '../composer/mention-query';
import { excerptOf } from '../search/excerpt';
import { runsRightToLeft } from './direction';
import { isOnlyEmoji, isPlainText, parseRichText, toOneLine } from './rich-text';
import { dayLabel, listTimeLabel } from './time-labels';

const spansOf = (text, mentions = []) => parseRichText(text, mentions).flatMap((block) => block.spans ?? []);
const linksOf = (text) => spansOf(text).flatMap(({ href }) => href ?? []);

describe('rich text', () => {
	test('reads bold, italic and code', () => {
		expect(spansOf('**a _b_** `*c*`')).toEqual([
			{ text: 'a ', bold: true },
			{ text: 'b', bold: true, italic: true },
			{ text: ' ' },
			{ text: '*c*', code: true }
		]);
	});

	test('keeps the indentation of a code block, and the words on its first line', () => {
		expect(parseRichText('```run this\n  **a**\n```')).toEqual([{ kind: 'code', caption: 'run this', text: '  **a**' }]);
	});

	test.each([
		['see https://example.com/a_b_c.', 'https://example.com/a_b_c'],
		['[the plan](http://example.com/plan)', 'http://example.com/plan'],
		['ask ada@example.com', 'mailto:ada@example.com'],
		['www.example.com', 'http://www.example.com']
	])('links %s', (text, href) => expect(linksOf(text)).toEqual([href]));

	test.each([
		'[x](javascript:alert(1))',
		'[x](data:text/html,hi)',
		'ftp://example.test/file',
		'<b>raw</b> &amp; <script>x</script>',
		'# title > quote - item ~~gone~~ a.md',
		'2*3*4, tasks[0]() and snake_case_name',
		String.raw`\\server\share\*.txt`
	])('leaves %s as typed', (text) => {
		expect(toOneLine(text)).toBe(text);
		expect(linksOf(text)).toEqual([]);
	});

	test('shows where a link leads when its label reads as another address', () => {
		expect(toOneLine('[https://bank.example.com](https://evil.example.net)')).toBe('https://bank.example.com (https://evil.example.net)');
	});

	test('marks the longest name that was mentioned, but not in code', () => {
		const mentions = [
			{ memberId: 'short', name: 'Jörg' },
			{ memberId: 'long', name: 'Jörg (IT)' }
		];
		const marked = spansOf('@Jörg (IT) and @Jörg, not `@Jörg`', mentions).filter((span) => span.memberId);
		expect(marked).toEqual([
			{ text: '@Jörg (IT)', memberId: 'long' },
			{ text: '@Jörg', memberId: 'short' }
		]);
	});

	test('skips the parser only where it would find nothing, and never links another scheme', () => {
		const pieces = [
			'a',
			'co',
			' ',
			'\n',
			'*',
			'_',
			'`',
			'[',
			'](',
			')',
			'<',
			'>',
			':',
			'.',
			'@',
			'//',
			'javascript:',
			'https://',
			'mailto:',
			'x.com'
		];
		const texts = fc.array(fc.constantFrom(...pieces), { maxLength: 9 }).map((parts) => parts.join(''));
		const check = (text) => {
			for (const href of linksOf(text)) expect(href).toMatch(/^(https?:\/\/|mailto:)/);
			if (isPlainText(text)) for (const span of spansOf(text)) expect(span).toEqual({ text: span.text });
		};
		fc.assert(fc.property(texts, check), { seed: 3, numRuns: 1000 });
	});

	test('enlarges a few emoji, and neither digits nor words', () => {
		expect(['🎉', '👍🏽 ❤️', '👩‍👩‍👧', '🇫🇷'].map(isOnlyEmoji)).not.toContain(false);
		expect(['42', 'ok 👍', '#', '🎉'.repeat(20)].map(isOnlyEmoji)).not.toContain(true);
	});
});

test.each([
	['مرحبا PDF جاهز!', true],
	['12:30 👍 שלום', true],
	['PDF جاهز', false],
	['123', false]
])('the first letter of %s decides its direction', (text, expected) => expect(runsRightToLeft(text)).toBe(expected));

test("days are counted by the reader's calendar, not in 24 hours", () => {
	const now = new Date(2027, 2, 10, 0, 5).getTime();
	const at = (...parts) => new Date(...parts).getTime();
	expect(dayLabel(at(2027, 2, 10, 0, 1), now)).toBe('Today');
	expect(dayLabel(at(2027, 2, 9, 23, 59), now)).toBe('Yesterday');
	expect(dayLabel(at(2027, 2, 8, 23, 59), now)).toBe('Monday 8 March');
	expect([at(2027, 2, 4), at(2027, 2, 3), at(2026, 11, 31)].map((time) => listTimeLabel(time, now))).toEqual(['Thu', '3 Mar', '31 Dec 2026']);
});

describe('the mention under the caret', () => {
	test('is completed in place', () => {
		const text = 'ask @Те about it';
		const query = mentionQueryAt(text, 7);
		expect(query.search).toBe('Те');
		expect(completeMention(text, query, 'Тест')).toBe('ask @Тест about it');
	});

	test.each(['ada@exam', '@Ben Ito ', 'no tag'])('is not found in "%s"', (text) => expect(mentionQueryAt(text, text.length)).toBeNull());
});

describe('a search excerpt', () => {
	const shown = (text, query) =>
		excerptOf(text, query)
			.map((part) => (part.isMatch ? `[${part.text}]` : part.text))
			.join('');

	test('drops the markup and marks the match', () => expect(shown('Meet at\nthe **Café**?', 'cafe')).toBe('Meet at the [Café]?'));
	test('starts near a match deep in the text', () => expect(shown(`${'很长'.repeat(200)}会议`, '会议')).toBe(`…${'很长'.repeat(16)}[会议]`));
	test('shows a match that hides behind a link', () => expect(shown('[plan](https://example.com/q3)', 'q3')).toContain('/[q3]'));
});
