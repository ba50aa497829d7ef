import { foldText } from '../text/search';

/** Offsets for `slice`. */
export interface TextRange {
	start: number;
	end: number;
}

/** For each code unit of the folded text, the part of the original that it came from. An accent belongs with its letter. */
function originsOf(text: string): TextRange[] {
	const origins: TextRange[] = [];
	let start = 0;
	for (const character of text) {
		const end = start + character.length;
		const { length } = foldText(character);
		const previous = origins.at(-1);
		if (length === 0 && previous) previous.end = end;
		origins.push(...Array<TextRange>(length).fill({ start, end }));
		start = end;
	}
	return origins;
}

function joinOverlapping(ranges: TextRange[]): TextRange[] {
	const joined: TextRange[] = [];
	for (const range of ranges.sort((one, other) => one.start - other.start)) {
		const previous = joined.at(-1);
		if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
		else joined.push(range);
	}
	return joined;
}

/** Where the words of a query stand in a text, whatever their case or accents. Empty unless the text has every word. */
export function matchRanges(text: string, query: string): TextRange[] {
	const words = foldText(query).split(/\s+/).filter(Boolean);
	const folded = foldText(text);
	if (!words.every((word) => folded.includes(word))) return [];

	const origins = originsOf(text);
	const ranges: TextRange[] = [];
	for (const word of words) {
		for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
			const [first, last] = [origins[at], origins[at + word.length - 1]];
			if (first && last) ranges.push({ start: first.start, end: last.end });
		}
	}
	return joinOverlapping(ranges);
}
