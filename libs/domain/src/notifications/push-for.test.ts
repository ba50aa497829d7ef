import { describe, expect, test } from 'vitest';
import { DEFAULT_POLICIES } from '../documents/organisation';
import { DEFAULT_SETTINGS } from '../documents/personal';
import { pushFor } from './push-for';

const organisation = { name: 'Acme', timeZone: 'UTC', policies: DEFAULT_POLICIES };

function push({ message = {}, settings = {}, recipient = {}, at = '2027-01-15T12:00Z' } = {}) {
	return pushFor(
		{ organisation, roomName: 'Launch', senderId: 'ada', senderName: 'Ada', kind: 'text', preview: 'Ready?', mentionedIds: [], ...message },
		{ memberId: 'ben', settings: { ...DEFAULT_SETTINGS, ...settings }, hasMuted: false, isConnected: false, ...recipient },
		Date.parse(at)
	);
}

describe('who is pushed', () => {
	const messages = { room: { mentionedIds: ['cy'] }, mention: { mentionedIds: ['ben'] }, direct: { roomName: null } };
	const pushed = (scene) => Object.keys(messages).filter((name) => push({ ...scene, message: messages[name] }));

	test.each([
		['all', ['room', 'mention', 'direct']],
		['mentionsDirect', ['mention', 'direct']],
		['off', []]
	])('the mode %s lets through %j', (notifyMode, expected) => {
		expect(pushed({ settings: { notifyMode } })).toEqual(expected);
	});

	test.each([{ memberId: 'ada' }, { isConnected: true }, { hasMuted: true }])('nothing reaches %j', (recipient) => {
		expect(pushed({ recipient })).toEqual([]);
	});
});

describe('what a push says', () => {
	test.each([
		[{}, 'Ada in Launch: Ready?'],
		[{ roomName: null }, 'Ada: Ready?'],
		[{ kind: 'voice' }, 'Ada in Launch: Voice message'],
		[{ kind: 'image' }, 'Ada in Launch: Photo'],
		[{ kind: 'video' }, 'Ada in Launch: Video'],
		[{ kind: 'location' }, 'Ada in Launch: Location']
	])('%j reads "%s"', (message, body) => {
		expect(push({ message })).toEqual({ title: 'Acme', body, silent: false });
	});

	test('the policy that hides text hides the sender and the room too', () => {
		const discreet = { ...organisation, policies: { ...DEFAULT_POLICIES, hidePushText: true } };
		expect(push({ message: { organisation: discreet } })).toEqual({ title: 'Acme', body: 'New message', silent: false });
	});
});

describe('quiet hours', () => {
	const night = { quietStart: '22:00', quietEnd: '07:00' };
	const silentAmong = (settings, times) => times.filter((time) => push({ settings, at: `2027-01-15T${time}Z` }).silent);

	test('run across midnight, from the start up to the end', () => {
		expect(silentAmong(night, ['21:59', '22:00', '23:30', '00:30', '06:59', '07:00'])).toEqual(['22:00', '23:30', '00:30', '06:59']);
	});

	test('can lie within one day', () => {
		expect(silentAmong({ quietStart: '12:00', quietEnd: '13:00' }, ['11:59', '12:00', '13:00', '23:00'])).toEqual(['12:00']);
	});

	test('end as soon as they are switched off', () => {
		expect(silentAmong(night, ['01:01'])).toEqual(['01:01']);
		expect(silentAmong({ quietStart: null, quietEnd: null }, ['01:01'])).toEqual([]);
	});

	test("follow the member's zone through a change of its clocks", () => {
		const settings = { ...night, timeZone: 'Europe/Paris' };
		expect(push({ settings, at: '2027-03-27T05:30Z' }).silent).toBe(true);
		expect(push({ settings, at: '2027-03-28T05:30Z' }).silent).toBe(false);
	});

	test("use the organisation's zone when the member's does not exist", () => {
		expect(silentAmong({ ...night, timeZone: 'Mars/Olympus' }, ['12:00', '23:00'])).toEqual(['23:00']);
	});
});
