import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifier, onNotificationTap } from './notifier';

jest.mock('expo-notifications', () => ({
	AndroidImportance: { HIGH: 'high', LOW: 'low' },
	setNotificationHandler: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	getPermissionsAsync: jest.fn(async () => ({ granted: true })),
	scheduleNotificationAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	addNotificationResponseReceivedListener: jest.fn()
}));

const push = { title: 'Acme', body: 'Ada: hello', conversationId: 'direct', messageId: 'first', sentAt: 0 };
const tapOn = (conversationId) => ({ notification: { request: { content: { data: { conversationId } } } } });

test.each([
	[{ granted: true, canAskAgain: true }, 'granted'],
	[{ granted: false, canAskAgain: true }, 'undetermined'],
	[{ granted: false, canAskAgain: false }, 'denied']
])('the permission %j reads as %s', async (answer, permission) => {
	Notifications.getPermissionsAsync.mockResolvedValueOnce(answer);
	expect(await notifier.permission()).toBe(permission);
});

test.each([
	{ silent: false, importance: 'high', interruptionLevel: 'active' },
	{ silent: true, importance: 'low', interruptionLevel: 'passive' }
])(
	'a push with silent $silent goes to a channel of $importance importance on Android, and is $interruptionLevel on iOS',
	async ({ silent, importance, interruptionLevel }) => {
		await notifier.permission();
		await notifier.show({ ...push, silent });

		const [{ content, trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
		const channels = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
		expect(content).toMatchObject({ title: 'Acme', body: 'Ada: hello', sound: !silent, interruptionLevel });
		expect(trigger && channels[trigger.channelId].importance).toBe(Platform.OS === 'android' ? importance : null);
	}
);

test('the tap that started the app opens its conversation, and so does each later one', () => {
	const open = jest.fn();
	Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('launch'));
	onNotificationTap(open);
	Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn('budget'));

	expect(open.mock.calls).toEqual([['launch'], ['budget']]);
	expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
