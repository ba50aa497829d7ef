import { deviceChanged, draftChanged } from '@bim/state';
import { givenChat, givenMember, givenMessage } from '@bim/state/testing';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ChatsScreen } from '.';
import { renderScreen } from '../../../testing/render';
import { ColleagueScreen } from './colleague';
import { ForwardMessageScreen } from './forward';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1024, height: 768 };

const SCENE = [
	givenMember({ id: 'ben', displayName: 'Ben Ito' }),
	givenChat({ id: 'direct', type: 'direct', memberIds: ['me', 'ben'], lastMessageAt: 1000 }),
	givenChat({ id: 'room', type: 'room', name: 'Launch', memberIds: ['me', 'ben'], archived: true, lastMessageAt: 2000 }),
	givenMessage({ id: 'a', conversationId: 'direct', senderId: 'ben', body: { text: '**Lunch**\nat noon?' }, createdAt: 1000 }),
	givenMessage({ id: 'b', conversationId: 'room', senderId: 'ben', kind: 'voice', body: { mediaId: 'clip' }, createdAt: 2000 })
];

const row = (name) => screen.getByRole('button', { name: new RegExp(`^${name},`) });

async function show(Screen, { params = undefined, size = PHONE, scene = SCENE } = {}) {
	Dimensions.set({ window: { ...size, scale: 1, fontScale: 1 } });
	const rendered = await renderScreen(<Screen route={{ params }} />);
	await act(async () => scene.forEach(rendered.store.dispatch));
	return rendered;
}

test('chats are listed by last activity, and a tap opens one on a screen of its own', async () => {
	const { navigated } = await show(ChatsScreen);
	const [first, second] = screen.getAllByTestId('chat');
	expect(first).toHaveAccessibleName(/^Launch, 1 unread, Ben Ito: Voice message/);
	expect(second).toHaveAccessibleName(/^Ben Ito, 1 unread, Lunch at noon\?/);

	await userEvent.press(second);
	expect(navigated).toHaveBeenLastCalledWith('Conversation', { conversationId: 'direct' });
});

test('a draft replaces the preview, and holding a chat pins it or marks it read', async () => {
	await show(ChatsScreen, { scene: [...SCENE, draftChanged({ conversationId: 'direct', text: 'about Friday' })] });
	for (const name of ['Pin chat', 'Mark as read']) {
		await fireEvent(row('Ben Ito'), 'longPress');
		await userEvent.press(screen.getByRole('button', { name }));
	}
	expect(row('Ben Ito')).toHaveAccessibleName(/^Ben Ito, Pinned, Draft: about Friday/);
});

test('no stand-in name shows while a colleague loads, and a long name leaves room for the preview', async () => {
	const { store } = await show(ChatsScreen, { scene: SCENE.slice(1) });
	expect(screen.getByTestId('chat')).toHaveAccessibleName(/^Launch, 1 unread, Voice message/);

	await act(async () => store.dispatch(givenMember({ id: 'ben', displayName: 'Benedict Ito-Featherstonehaugh' })));
	expect(row('Benedict Ito-Featherstonehaugh')).toBeOnTheScreen();
	expect(row('Launch')).toHaveAccessibleName(/Benedict: Voice message/);
});

test('with no connection and nothing cached, Chats does not claim to be empty', async () => {
	await show(ChatsScreen, { scene: [deviceChanged({ hasNetwork: false })] });
	expect(screen.getByText('No connection')).toBeOnTheScreen();
	expect(screen.queryByText('No conversations yet')).toBeNull();
});

test('on a tablet the conversation stands beside the list', async () => {
	await show(ChatsScreen, { size: TABLET, params: { conversationId: 'direct' } });
	expect(row('Launch')).toBeOnTheScreen();
	expect(screen.getByTestId('message')).toHaveTextContent(/at noon/);
	expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('a message cannot be forwarded into a read-only chat', async () => {
	await show(ForwardMessageScreen, { params: { conversationId: 'direct', messageId: 'a' } });
	await userEvent.press(row('Launch'));
	expect(await screen.findByText('This room is archived, so it is read-only.')).toBeOnTheScreen();
});

test("a suspended colleague's card says so, and offers no chat", async () => {
	await show(ColleagueScreen, { params: { memberId: 'ben' }, scene: [givenMember({ id: 'ben', displayName: 'Ben Ito', status: 'suspended' })] });
	for (const text of ['Suspended', 'ben@example.test', 'No department']) expect(screen.getByText(text)).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Send a message' })).toBeNull();
});
