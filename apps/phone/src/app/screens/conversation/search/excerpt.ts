const LEAD_IN = 32;

interface Range {
	start: number;
	end: number;
}

/** Shortens what comes before the first match, at a word where there is one, so that a match deep in a long message still shows. */
function leadIn(before: string): string {
	const letters = Array.from(before);
	if (letters.length <= LEAD_IN) return before;
	const tail = letters.slice(-LEAD_IN).join('');
	return `…${tail.replace(/^\S*\s+(?=\S)|^[^\p{L}\p{N}]+/u, '')}`;
}

/** A text on one line, cut into the parts that match a search and the parts between them. */
export function excerptOf(text: string, ranges: Range[]): { text: string; isMatch: boolean }[] {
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
