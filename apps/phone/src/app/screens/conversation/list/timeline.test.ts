import { createTimeline } from './timeline';

const said = (id, senderId, minute, details = {}) => ({
	id,
	senderId,
	kind: 'text',
	body: { text: id },
	createdAt: new Date(2027, 0, 5, 23, minute).getTime(),
	...details
});
const kindsOf = (entries) => entries.map(({ kind }) => kind).join(' ');
const layOut = (messages, options = {}) => kindsOf(createTimeline()({ messages, hasOlder: false, isRoom: false, ...options }));

test('a group ends with its sender, a pause, a quote or the day', () => {
	const quote = { body: { text: 'e', replyToId: 'a' } };
	const messages = [
		said('a', 'ben', 50),
		said('b', 'ben', 51),
		said('c', 'me', 51),
		said('d', 'me', 59),
		said('e', 'me', 59, quote),
		said('f', 'me', 60)
	];
	expect(layOut(messages)).toBe('start day lead follow lead lead lead day lead');
});

test('the unread divider starts a new group', () => {
	expect(layOut([said('a', 'ben', 1), said('b', 'ben', 1)], { firstUnreadId: 'b' })).toBe('start day lead unread lead');
});

test("a system message is a notice in a room, and the bot's own words in a direct chat", () => {
	const messages = [said('a', 'ben', 1, { kind: 'system' }), said('b', 'ben', 1)];
	expect(layOut(messages, { isRoom: true })).toBe('start day notice lead');
	expect(layOut(messages)).toBe('start day lead follow');
});

test('an unsent message stamped by a slow clock does not repeat a day', () => {
	expect(layOut([said('a', 'ben', 1), said('b', 'ben', 61), said('c', 'me', 58)])).toBe('start day lead day lead lead');
});

test('an older page and an arrival leave every entry on screen as it was', () => {
	const timeline = createTimeline();
	const [a, b, c, d] = ['a', 'b', 'c', 'd'].map((id) => said(id, 'ben', 1));
	const before = timeline({ messages: [b, c], hasOlder: true });
	const after = timeline({ messages: [a, b, c, d], hasOlder: false });
	expect(kindsOf(after)).toBe('start day lead lead follow follow');
	expect(before.map((entry) => after.indexOf(entry))).toEqual([3, 4]);
});
