// One space is allowed, so that "@Ben I" still narrows to "Ben Ito". An "@" inside a word belongs to an e-mail address.
const TAG_BEFORE_CARET = /(?:^|[^\w@])@((?:[^\s@]{1,30}(?: [^\s@]{1,30})?)?)$/;

export interface MentionQuery {
	/** Where the "@" stands. */
	start: number;
	end: number;
	search: string;
}

/** The unfinished mention that the caret stands at the end of, if any. */
export function mentionQueryAt(text: string, caret: number): MentionQuery | null {
	const search = TAG_BEFORE_CARET.exec(text.slice(0, caret))?.[1];
	return search === undefined ? null : { start: caret - search.length - 1, end: caret, search };
}

export function completeMention(text: string, { start, end }: MentionQuery, name: string): string {
	return `${text.slice(0, start)}@${name} ${text.slice(end).replace(/^ /, '')}`;
}
