import { Refusal } from '@bim/domain';
import { deviceChanged } from '@bim/state';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { AdminNavigator } from '.';
import { renderScreen } from '../../../testing/render';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));

const ben = {
	id: 'ben',
	email: 'ben@example.com',
	displayName: 'Ben Ito',
	departmentId: 'sales',
	role: 'member',
	status: 'active',
	createdAt: 0,
	lastSignInAt: Date.UTC(2026, 4, 5, 22, 30),
	invitationError: null
};
const connection = { config: { projectId: 'acme-chat', region: 'europe-west1' } };
const pageOf = (...items) => ({ items, next: null });

const USUAL_ANSWERS = {
	'org.checklist': () => ({ details: true, departments: true, members: true, secondAdmin: false, policies: false }),
	'member.list': ({ status }) => (status === 'removed' ? pageOf() : pageOf(ben)),
	'member.get': () => ben,
	'device.list': () => pageOf(),
	'audit.list': () => pageOf(),
	'key.list': () => pageOf(),
	'webhook.get': () => ({ url: null, deliveries: [] })
};

const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function open(section, answers = {}) {
	const account = { me: { role: 'admin' }, organisation: { timeZone: 'Europe/Paris' }, departments: [{ id: 'sales', name: 'Sales' }] };
	const call = async (action, input) => ({ ...USUAL_ANSWERS, ...answers })[action]?.(input) ?? {};
	const rendered = await renderScreen(<AdminNavigator />, { state: { account }, call, connection });
	await press(new RegExp(`^${section}`));
	return { ...rendered, inputsOf: (name) => rendered.call.mock.calls.filter(([action]) => action === name).map(([, input]) => input) };
}

test('what could not be read offline loads by itself once the connection is back', async () => {
	const list = jest.fn().mockRejectedValue(new Error('No network'));
	const { store } = await open('Rooms', { 'room.list': list });
	await screen.findByRole('button', { name: 'Try again' });
	await act(async () => store.dispatch(deviceChanged({ hasNetwork: false })));

	list.mockResolvedValue(pageOf());
	await act(async () => store.dispatch(deviceChanged({ hasNetwork: true })));
	expect(await screen.findByText('No rooms found')).toBeOnTheScreen();
});

test('adding a member marks every faulty field, asks about a former address, and returns to the list', async () => {
	const add = ({ former }) =>
		former ? { id: 'noor', invitationError: null } : Promise.reject(new Refusal('formerMember', 'Was removed.', 'email'));
	const { inputsOf } = await open('Members', { 'member.add': add });
	await press('Add member');
	await press('Add and invite');
	expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
	expect(screen.getByText('Display name is needed.')).toBeOnTheScreen();
	expect(inputsOf('member.add')).toEqual([]);

	await type('E-mail', 'noor@example.com');
	await type('Display name', 'Noor');
	await press('Department: No department');
	await press('Sales');
	await press('Add and invite');
	await press('A new person');

	expect(await screen.findByText('Ben Ito')).toBeOnTheScreen();
	const noor = { email: 'noor@example.com', displayName: 'Noor', departmentId: 'sales', role: 'member' };
	expect(inputsOf('member.add')).toEqual([noor, { ...noor, former: 'newPerson' }]);
});

test("a member's screen keeps the organisation's time, asks before suspending, and then shows the change", async () => {
	let status = 'active';
	const { inputsOf } = await open('Members', { 'member.get': () => ({ ...ben, status }), 'member.suspend': () => void (status = 'suspended') });
	await press(/Ben Ito/);
	expect(await screen.findByText('May 6, 2026, 00:30')).toBeOnTheScreen();

	await press('Suspend');
	await press('Cancel');
	expect(inputsOf('member.suspend')).toEqual([]);

	await press('Suspend');
	await screen.findByText('Suspend Ben Ito?');
	await press('Suspend');
	expect(await screen.findByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
	expect(inputsOf('member.suspend')).toEqual([{ memberId: 'ben' }]);
});

test('a list that could not be read says so, and is read again on request', async () => {
	await open('Rooms', { 'room.list': jest.fn().mockRejectedValueOnce(new Error('No answer.')).mockReturnValue(pageOf()) });
	expect(await screen.findByText('No answer.')).toBeOnTheScreen();
	await press('Try again');
	expect(await screen.findByText('No rooms found')).toBeOnTheScreen();
});

test('with no data the dashboard shows zeros and a dash, for the period picked', async () => {
	const daily = ['2026-05-04', '2026-05-05'].map((date) => ({ date, messages: 0 }));
	const { inputsOf } = await open('Dashboard', { 'dashboard.get': () => ({ users: 0, messages: 0, media: 0, activeRooms: 0, mood: null, daily }) });
	await fireEvent.press(await screen.findByRole('radio', { name: '90 days' }));

	for (const tile of ['Total users: 0', 'Messages sent: 0', 'Media files sent: 0', 'Active rooms: 0', 'Average mood: —']) {
		expect(await screen.findByLabelText(tile)).toBeOnTheScreen();
	}
	expect(screen.getByRole('img', { name: 'No messages were sent in this period.' })).toBeOnTheScreen();
	expect(inputsOf('dashboard.get')).toEqual([{ days: 7 }, { days: 90 }]);
});

test("the audit log combines an actor, an action and a date from the system's picker", async () => {
	const { inputsOf } = await open('Audit log');
	await press('Actor');
	await press(/Ben Ito.*example/);
	await press('Action');
	await type('Search', 'suspended');
	await press(/Member suspended/);
	await press('From');
	const [calendar] = screen.container.queryAll(({ type }) => type === 'DateTimePicker');
	await act(() => calendar.props.onValueChange({}, new Date(2026, 2, 1, 23, 59)));
	if (Platform.OS === 'ios') await press('Done');

	await waitFor(() => expect(inputsOf('audit.list').at(-1)).toEqual({ actorId: 'ben', action: 'member.suspend', from: '2026-03-01' }));
	expect(screen.getByText('No entries match')).toBeOnTheScreen();
});

test('verifying follows the log to its end and adds up what was checked', async () => {
	const stretch = ({ cursor }) => (cursor ? { checked: 5, checkpoint: '1005:abc', next: null } : { checked: 1000, next: 'on' });
	await open('Audit log', { 'audit.verify': stretch });
	await press('Verify');
	await press('Verify');
	expect(await screen.findByText(/none of its 1,005 entries/)).toBeOnTheScreen();
	await press('Copy: Checkpoint');
	expect(setStringAsync).toHaveBeenCalledWith('1005:abc');
});

test('a new API key is shown until Done, and never enters the store', async () => {
	const { store } = await open('Integrations', { 'key.create': () => ({ id: 'k1', key: 'bim_secret' }) });
	await press('New API key');
	await type('Label', 'Monitor');
	await press('Create key');
	expect(await screen.findByText('bim_secret')).toBeOnTheScreen();
	expect(screen.getByText(/^curl/)).toHaveTextContent('https://europe-west1-acme-chat.cloudfunctions.net/post/', { exact: false });
	expect(JSON.stringify(store.getState())).not.toContain('bim_secret');

	await press('Done');
	expect(screen.queryByText(/bim_secret/)).toBeNull();
});

test('a running key rotation shows its progress, and the key list is read again when it ends', async () => {
	let state = 'running';
	const job = () => ({ id: 'j1', state, phase: 'resealing', counts: { resealed: 20, unchanged: 5 }, total: 100, updatedAt: 0 });
	const keys = () => ({ current: 2, versions: (state === 'running' ? [1, 2] : [2]).map((version) => ({ version, createdAt: 0 })) });
	await open('Security', { 'encryption.status': keys, 'job.latest': ({ kind }) => ({ job: kind === 'reseal' ? job() : null }) });
	expect(await screen.findByRole('progressbar', { name: 'Progress' })).toHaveAccessibilityValue({ now: 25 });
	expect(screen.getByText('Being retired')).toBeOnTheScreen();
	expect(screen.queryByText('Rotate key')).toBeNull();

	state = 'done';
	await waitFor(() => expect(screen.queryByText('Being retired')).toBeNull(), { timeout: 30_000 });
	expect(screen.getByText('Rotate key')).toBeOnTheScreen();
});
