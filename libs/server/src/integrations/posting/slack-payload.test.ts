import { expect, it } from 'vitest';
import { textOfSlackPayload } from './slack-payload';

const textOf = (payload) => textOfSlackPayload(JSON.stringify(payload));

it('decodes links, mentions and entities, and leaves other angle brackets alone', () => {
	expect(textOf({ text: '<!here> <https://example.com/?a=1&amp;b=2|Build 7> &lt;failed&gt; in <#C1|ops>, List<int> &amp;lt;' })).toBe(
		'@here Build 7 (https://example.com/?a=1&b=2) <failed> in #ops, List<int> &lt;'
	);
});

it('flattens attachments, as Alertmanager sends them', () => {
	const attachments = [
		{
			title: '[FIRING:1] DiskFull',
			title_link: 'https://alerts.example.com',
			text: 'db-1',
			fields: [{ title: 'Used', value: 97 }],
			footer: null
		},
		{ fallback: 'A chart', image_url: 'https://alerts.example.com/chart.png' }
	];
	expect(textOf({ channel: '#ops', attachments })).toBe('[FIRING:1] DiskFull (https://alerts.example.com)\ndb-1\nUsed: 97\nA chart');
});

it('shows blocks in place of the fallback text', () => {
	const sentence = [
		{ type: 'text', text: 'See ' },
		{ type: 'link', url: 'https://example.com' }
	];
	const blocks = [
		{ type: 'header', text: { type: 'plain_text', text: 'Deployed' } },
		{ type: 'divider' },
		{ type: 'section', fields: [{ type: 'mrkdwn', text: 'Version 4' }] },
		{ type: 'rich_text', elements: [{ type: 'rich_text_section', elements: sentence }] }
	];
	expect(textOf({ text: 'fallback', blocks })).toBe('Deployed\nVersion 4\nSee https://example.com');
	expect(textOf({ text: 'fallback', blocks: [{ type: 'divider' }] })).toBe('fallback');
});

it.each(['', 'disk full', '{"text":', '[]', 'payload=7'])('refuses %j', (body) => {
	expect(textOfSlackPayload(body)).toBeNull();
});
