import * as z from 'zod';

// Senders differ in what they leave null, and some send numbers, so a part of another type is dropped rather than refused.
const words = z.union([z.string(), z.number().transform(String)]).catch('');
const listOf = <Item extends z.ZodType>(item: Item) => z.array(item).catch([]);
const lines = (...parts: (string | string[])[]) => parts.flat().filter(Boolean).join('\n');
const link = (url: string, label: string) => (url ? `<${url}|${label}>` : label);

const INLINE_BLOCKS = new Set(['rich_text_section', 'rich_text_preformatted', 'rich_text_quote']);

/** Any Block Kit block, element or text object, as the words in it. */
const block: z.ZodType<string> = z
	.object({
		type: words,
		url: words,
		text: z.union([z.string(), z.lazy(() => block)]).catch(''),
		fields: listOf(z.lazy(() => block)),
		elements: listOf(z.lazy(() => block))
	})
	.transform(({ type, url, text, fields, elements }) => lines(link(url, text), fields, INLINE_BLOCKS.has(type) ? elements.join('') : elements));

const attachmentField = z.object({ title: words, value: words }).transform(({ title, value }) => [title, value].filter(Boolean).join(': '));

const attachment = z
	.object({
		pretext: words,
		title: words,
		title_link: words,
		text: words,
		fields: listOf(attachmentField),
		blocks: listOf(block),
		footer: words,
		fallback: words
	})
	.transform(
		(parts) => lines(parts.pretext, link(parts.title_link, parts.title), parts.text, parts.fields, parts.blocks, parts.footer) || parts.fallback
	);

// Beside blocks, Slack treats `text` as a fallback and does not show it.
const payload = z
	.object({ text: words, blocks: listOf(block), attachments: listOf(attachment) })
	.transform(({ text, blocks, attachments }) => lines(lines(blocks) || text, attachments));

const REFERENCE = /<((?:https?:|mailto:|[!@#])[^<>|\s]*)(?:\|([^<>]*))?>/g;
const ENTITIES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>' };

function spellOut(target: string, label = ''): string {
	if (/^[!@#]/.test(target)) return (target.startsWith('#') ? '#' : '@') + (label || target.slice(1)).replace(/^[@#]/, '');
	return label && label !== target ? `${label} (${target})` : target;
}

const decodeMarkup = (text: string) =>
	text
		.replace(REFERENCE, (_whole, target: string, label?: string) => spellOut(target, label))
		.replace(/&(?:amp|lt|gt);/g, (name) => ENTITIES[name] ?? name);

/** The text of a Slack incoming-webhook body: JSON under any content type, or a form's `payload` field. Null when it is neither. */
export function textOfSlackPayload(body: string): string | null {
	const json = body.trimStart().startsWith('{') ? body : new URLSearchParams(body).get('payload');
	try {
		return decodeMarkup(payload.parse(JSON.parse(json ?? ''))).trim();
	} catch {
		return null;
	}
}
