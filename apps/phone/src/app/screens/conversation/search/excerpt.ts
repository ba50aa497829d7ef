import { matchRanges } from '@bim/domain';
import { toOneLine } from '../text/rich-text';

const LEAD_IN = 32;

/** Shortens what comes before the first match, at a word where there is one, so that a match deep in a long message still shows. */
function leadIn(before: string): string {
	const letters = Array.from(before);
	if (letters.length <= LEAD_IN) return before;
	const tail = letters.slice(-LEAD_IN).join('');
	return `…${tail.replace(/^\S*\s+(?=\S)|^[^\p{L}\p{N}]+/u, '')}`;
}

/** A message on one line, cut into the parts that match a search and the parts between them. */
export function excerptOf(source: string, query: string): { text: string; isMatch: boolean }[] {
	// The markup shows only when the match lies in it, such as in the address behind a link's label.
	const words = toOneLine(source);
	const text = matchRanges(words, query).length > 0 ? words : source;
	const ranges = matchRanges(text, query);
	const parts = ranges.flatMap(({ start, end }, index) => {
		const before = text.slice(ranges[index - 1]?.end ?? 0, start);
		return [
			{ text: index === 0 ? leadIn(before) : before, isMatch: false },
			{ text: text.slice(start, end), isMatch: true }
		];
	});
	parts.push({ text: text.slice(ranges.at(-1)?.end ?? 0), isMatch: false });
	return parts.filter((part) => part.text).map((part) => ({ ...part, text: part.text.replace(/\s+/g, ' ') }));
}
