const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const WORD_BREAKS = /[\s\p{P}\p{S}]+/u;
const UNSPACED_SCRIPTS = /[\u0e00-\u0eff\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const LONGEST_KEY = 24;

// Unicode decomposition leaves these letters whole, yet people search for them by the plain ones.
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ς: 'σ', ı: 'i', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe' };
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** The form in which text is compared: without case or accents. */
export function foldText(text: string): string {
	return text
		.normalize('NFKD')
		.toLowerCase()
		.replace(ACCENTS, '')
		.replace(UNDECOMPOSED, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

const wordsOf = (text: string) => foldText(text).split(WORD_BREAKS).filter(Boolean);
const clip = (phrase: string) => Array.from(phrase).slice(0, LONGEST_KEY);

/** What to look up in a document's `searchKeys` for the words a person typed. Empty when they typed no word. */
export const searchKeyFor = (query: string): string => clip(wordsOf(query).join(' ')).join('').trimEnd();

/** Every key that finds one of the texts: a search may start at any word, or at any letter of a script without spaces. */
export function searchKeysOf(...texts: string[]): string[] {
	const keys = new Set<string>();
	for (const text of texts) {
		const letters = Array.from(wordsOf(text).join(' '));
		letters.forEach((letter, start) => {
			if (start > 0 && letters[start - 1] !== ' ' && !UNSPACED_SCRIPTS.test(letter)) return;
			let key = '';
			for (const next of letters.slice(start, start + LONGEST_KEY)) {
				key += next;
				keys.add(key.trimEnd());
			}
		});
	}
	return [...keys];
}
