import { draftChanged, selectDraft, selectMessage, selectMessageIds } from '@bim/state';
import { givenChat, givenMember, givenMessage } from '@bim/state/testing';
import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { impactAsync } from 'expo-haptics';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { ConversationScreen } from '.';
import { renderScreen } from '../../../testing/render';

/** The row, the list, the composer and the header each note their renders here. */
let mockRenders = [];

function mockCounted(path, name) {
	const real = jest.requireActual(path)[name];
	function counted(...args) {
		mockRenders.push(name);
		return real(...args);
	}
	return { [name]: counted };
}
jest.mock('./row/RowFrame', () => mockCounted('./row/RowFrame', 'RowFrame'));
jest.mock('./list/useTimeline', () => mockCounted('./list/useTimeline', 'useTimeline'));
jest.mock('./composer/useComposition', () => mockCounted('./composer/useComposition', 'useComposition'));
jest.mock('./people/useChatIdentity', () => mockCounted('./people/useChatIdentity', 'useChatIdentity'));
jest.mock('@bim/client', () => ({ ...jest.requireActual('@bim/client'), signalTyping: async () => {} }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));

const ROOM = { type: 'room', name: 'Launch' };

const said = (text, details = {}) => givenMessage({ id: randomUUID(), conversationId: 'chat', senderId: 'ben', body: { text }, ...details });
const field = () => screen.getByLabelText('Message');
const press = (name) => userEvent.press(screen.getByRole('button', { name }));
const hold = (text) => fireEvent(screen.getByText(text), 'longPress');
const offered = () =>
	['Reply', 'Edit message', 'Copy text', 'Forward', 'Delete message', 'Cancel sending'].filter((name) => screen.queryByRole('button', { name }));

async function openConversation({ chat = {}, given = [], call = undefined } = {}) {
	const services = { call, platform: { randomId: randomUUID }, settings: { names: async () => [], write: async () => {} } };
	const rendered = await renderScreen(<ConversationScreen route={{ params: { conversationId: 'chat' } }} />, services);
	const apply = (...changes) => act(async () => changes.forEach(rendered.store.dispatch));
	await apply(
		givenMember({ id: 'me', displayName: 'Maya Reyes' }),
		givenMember({ id: 'ben', displayName: 'Ben Ito' }),
		givenChat({ id: 'chat', type: 'direct', memberIds: ['me', 'ben'], ...chat }),
		...given
	);
	// The list draws its rows over several frames, from the bottom up.
	await waitFor(() => expect(screen.queryAllByTestId('message')).toHaveLength(selectMessageIds(rendered.store.getState(), 'chat').length));
	const newest = (state = rendered.store.getState()) => selectMessage(state, 'chat', selectMessageIds(state, 'chat')[0]);
	return { ...rendered, apply, newest };
}

describe('renders', () => {
	const history = () =>
		range(4).map((number) => said(`message ${number}`, { senderId: number % 2 ? 'me' : 'ben', createdAt: Date.now() - 9 + number }));

	test('a keystroke, and the saving of its draft, render the composer alone', async () => {
		const { store } = await openConversation({ given: history() });
		mockRenders = [];
		await fireEvent.changeText(field(), 'a');
		await waitFor(() => expect(selectDraft(store.getState(), 'chat').text).toBe('a'));

		expect(new Set(mockRenders)).toEqual(new Set(['useComposition']));
	});

	test('an arriving message renders its own row once, and no other row, header or composer', async () => {
		const { apply } = await openConversation({ given: history() });
		mockRenders = [];
		await apply(said('news'));

		expect(screen.getByText('news')).toBeOnTheScreen();
		expect(mockRenders.filter((name) => name !== 'useTimeline')).toEqual(['RowFrame']);
	});
});

test('holding a message offers a reply, which is queued with its quote', async () => {
	const id = randomUUID();
	const { newest } = await openConversation({ given: [said('Lunch?', { id })] });
	await hold('Lunch?');
	expect(impactAsync).toHaveBeenCalled();
	expect(offered()).toEqual(['Reply', 'Copy text', 'Forward']);
	await press('Reply');
	await fireEvent.changeText(field(), ' Yes ');
	await press('Send');

	expect(newest().body).toEqual({ text: 'Yes', replyToId: id });
	expect(screen.getByText('Sending')).toBeOnTheScreen();
	expect(field()).toHaveDisplayValue('');
	await hold('Yes');
	expect(offered()).toEqual(['Copy text', 'Cancel sending']);
});

test('a failed edit keeps its text, and cancelling it brings the draft back', async () => {
	const given = [said('At two', { senderId: 'me' }), draftChanged({ conversationId: 'chat', text: 'about Friday' })];
	const { call } = await openConversation({ given, call: () => Promise.reject(new Error('No answer')) });
	await hold('At two');
	await press('Edit message');
	await fireEvent.changeText(field(), 'At three');
	await press('Save changes');

	expect(call).toHaveBeenCalledWith('message.edit', expect.objectContaining({ text: 'At three' }));
	expect(field()).toHaveDisplayValue('At three');
	await press('Cancel editing');
	expect(field()).toHaveDisplayValue('about Friday');
});

test('a link opens in its app, and Arabic runs right to left', async () => {
	jest.spyOn(Linking, 'openURL').mockResolvedValue();
	await openConversation({ given: [said('see https://example.com'), said('مرحبا PDF جاهز!')] });
	await userEvent.press(screen.getByRole('link'));
	await fireEvent.changeText(field(), 'שלום');

	expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
	for (const text of [screen.getByText('مرحبا PDF جاهز!'), field()]) expect(text).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
});

test('an archived room can be copied from, but not answered or changed', async () => {
	await openConversation({ chat: { ...ROOM, archived: true }, given: [said('Done', { senderId: 'me' })] });
	expect(screen.getByText('This room is archived, so it is read-only.')).toBeOnTheScreen();
	expect(screen.queryByLabelText('Message')).toBeNull();
	await hold('Done');
	expect(offered()).toEqual(['Copy text', 'Forward']);
});

test('only an integration may post under a name of its choosing', async () => {
	const posing = (senderId, createdAt) => said('', { senderId, createdAt, body: { text: 'disk full', senderName: 'Monitor' } });
	await openConversation({ chat: ROOM, given: [posing('integration-1', 1), posing('ben', 2)] });
	expect(screen.getAllByText('Monitor')).toHaveLength(1);
	expect(screen.getAllByText('Bot')).toHaveLength(1);
	expect(screen.getByText('Ben Ito')).toBeOnTheScreen();
});

test('a message that mentions me stands out, and the mention leads to the card', async () => {
	const body = { text: 'ask @Maya Reyes', mentions: [{ memberId: 'me', name: 'Maya Reyes' }] };
	const { navigated } = await openConversation({ chat: ROOM, given: [said('', { body })] });
	const row = screen.getByTestId('message');
	expect(row).toHaveStyle({ borderLeftColor: '#f0b132' });
	await userEvent.press(within(row).getByText('@Maya Reyes'));
	expect(navigated).toHaveBeenCalledWith('Colleague', { memberId: 'me' });
});
