import type { Mention } from '@bim/domain';
import { escapeRegExp } from 'es-toolkit';
import MarkdownIt from 'markdown-it';

export interface Span {
	text: string;
	bold?: true;
	italic?: true;
	code?: true;
	href?: string;
	memberId?: string;
}

export type Block = { kind: 'paragraph'; spans: Span[] } | { kind: 'code'; caption: string; text: string };

type Token = ReturnType<MarkdownIt['parse']>[number];
type Marks = Omit<Span, 'text'>;

const SAFE_LINK = /^(https?:\/\/|mailto:)/i;
const MAY_HOLD_MARKUP = /[*_`@]|:\S|\.[a-z]{2}/i;
const FEW_EMOJI = /^(?:\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}]|\p{Emoji_Modifier}|\u200d|\ufe0f| ){1,11}$/u;
const ENDS_INSIDE_WORD = /[a-z\d]$/i;
// An address without a scheme is a link only under these, or "notes.md" and "setup.py" would be links too.
const BARE_DOMAINS = ['com', 'org', 'net', 'edu', 'gov', 'io', 'dev', 'co', 'uk', 'eu', 'de', 'fr'];

// Backslash escapes stay off, so that Windows paths arrive as typed.
const parser = new MarkdownIt('zero', { linkify: true }).enable(['fence', 'backticks', 'emphasis', 'link', 'autolink', 'linkify']);
parser.validateLink = (href) => SAFE_LINK.test(href);
parser.normalizeLinkText = (text) => text;
parser.linkify.tlds(BARE_DOMAINS);

/** A label that reads as an address could pass one site off as another. */
function hidesDestination(label: string, href: string): boolean {
	return parser.linkify.match(label)?.some(({ url }) => parser.normalizeLink(url) !== href) ?? false;
}

function spansOf(tokens: Token[]): Span[] {
	const spans: Span[] = [];
	const open: { marks: Marks; from: number; closer: string }[] = [];
	const add = (text: string, marks?: Marks) => void (text && spans.push({ ...open.at(-1)?.marks, ...marks, text }));
	const begin = (marks: Marks, closer = '') => void open.push({ marks: { ...open.at(-1)?.marks, ...marks }, from: spans.length, closer });

	function keepAsTyped(opener: string, closer: string) {
		add(opener);
		begin({}, closer);
	}

	// Markdown takes "tasks[0]()" for a link and "2*3*4" for emphasis, which would show them as "tasks0" and "234".
	function enter(token: Token) {
		const href = token.attrGet('href');
		if (href) begin({ href });
		else if (token.type === 'link_open') keepAsTyped('[', ']()');
		else if (ENDS_INSIDE_WORD.test(spans.at(-1)?.text ?? '')) keepAsTyped(token.markup, token.markup);
		else begin(token.tag === 'strong' ? { bold: true } : { italic: true });
	}

	function leave(token: Token) {
		const closed = open.pop();
		add(closed?.closer ?? '');
		const href = token.type === 'link_close' && token.info !== 'auto' && closed?.marks.href;
		if (href && hidesDestination(textOf(spans.slice(closed?.from)), href)) add(` (${href})`);
	}

	for (const token of tokens) {
		if (token.nesting === 1) enter(token);
		else if (token.nesting === -1) leave(token);
		else add(token.content, token.type === 'code_inline' ? { code: true } : undefined);
	}
	return spans;
}

function markMentions(spans: Span[], mentions: Mention[]): Span[] {
	const memberIdByTag = new Map(mentions.map(({ name, memberId }) => [`@${name}`, memberId]));
	const longestFirst = [...memberIdByTag.keys()].sort((a, b) => b.length - a.length);
	const anyTag = new RegExp(`(${longestFirst.map(escapeRegExp).join('|')})`);
	return spans.flatMap((span) => {
		if (span.code || span.href) return span;
		const parts = span.text.split(anyTag).filter(Boolean);
		return parts.map((text) => ({ ...span, text, memberId: memberIdByTag.get(text) }));
	});
}

export const textOf = (spans: Span[]): string => spans.map((span) => span.text).join('');

/** Most messages are plain, and need not pay for the parser. */
export const isPlainText = (text: string): boolean => !MAY_HOLD_MARKUP.test(text);

export const isOnlyEmoji = (text: string): boolean => FEW_EMOJI.test(text);

/** Reads links, bold, italic, code, code blocks and mentions. Everything else stays text. */
export function parseRichText(text: string, mentions: Mention[] = []): Block[] {
	return parser.parse(text, {}).flatMap((token): Block[] => {
		if (token.type === 'fence') return [{ kind: 'code', caption: token.info.trim(), text: token.content.replace(/\n$/, '') }];
		if (!token.children) return [];
		const spans = spansOf(token.children);
		return [{ kind: 'paragraph', spans: mentions.length > 0 ? markMentions(spans, mentions) : spans }];
	});
}

/** The words of a message on one line and without markup, for previews and quotes. */
export function toOneLine(text: string): string {
	const parts = isPlainText(text)
		? [text]
		: parseRichText(text).map((block) => (block.kind === 'code' ? block.text || block.caption : textOf(block.spans)));
	return parts.join(' ').replace(/\s+/g, ' ').trim();
}
