const graphemes = new Intl.Segmenter();

/** One line of at most `length` characters as a reader counts them, so no emoji or accented letter is cut in half. */
export function shorten(text: string, length: number): string {
	const line = text.trim().replace(/\s+/g, ' ');
	if (line.length <= length) return line;

	const kept: string[] = [];
	for (const { segment } of graphemes.segment(line)) {
		if (kept.length === length) return `${kept.slice(0, -1).join('').trimEnd()}…`;
		kept.push(segment);
	}
	return line;
}
