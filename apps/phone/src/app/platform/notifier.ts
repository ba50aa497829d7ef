import type { Stop } from '@bim/client';
import type { Notifier, PushPermission } from '@bim/state';
import { i18n } from '@bim/text';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNELS = { audible: 'messages', silent: 'quiet-hours' };

// An app that is open but idle gets pushes too, and without a handler the system would drop them.
Notifications.setNotificationHandler({
	handleNotification: async ({ request }) => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: request.content.data?.silent !== true,
		shouldSetBadge: false
	})
});

/** On Android the sound belongs to the channel, and no permission is asked until a channel exists. */
async function createChannels(): Promise<void> {
	if (Platform.OS !== 'android') return;
	const t = i18n.getFixedT(null, 'settings');
	const { HIGH, LOW } = Notifications.AndroidImportance;
	await Notifications.setNotificationChannelAsync(CHANNELS.audible, { name: t('notifications.channel'), importance: HIGH });
	await Notifications.setNotificationChannelAsync(CHANNELS.silent, {
		name: t('notifications.quietHours'),
		importance: LOW,
		sound: null,
		enableVibrate: false
	});
}

/** Android reports "denied" before it has ever asked. */
function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
	if (granted) return 'granted';
	return canAskAgain ? 'undetermined' : 'denied';
}

export const notifier: Notifier = {
	async permission() {
		await createChannels();
		return permissionOf(await Notifications.getPermissionsAsync());
	},
	askPermission: () => Notifications.requestPermissionsAsync().then(permissionOf),
	async show({ title, body, silent, conversationId, messageId }) {
		await Notifications.scheduleNotificationAsync({
			identifier: messageId,
			content: { title, body, sound: !silent, interruptionLevel: silent ? 'passive' : 'active', data: { conversationId, silent } },
			trigger: Platform.OS === 'android' ? { channelId: silent ? CHANNELS.silent : CHANNELS.audible } : null
		});
	},
	dismissAll: () => Notifications.dismissAllNotificationsAsync()
};

/** Includes the tap that started the app. */
export function onNotificationTap(open: (conversationId: string) => void): Stop {
	function follow(tap: Notifications.NotificationResponse | null) {
		const conversationId = tap?.notification.request.content.data?.conversationId;
		if (typeof conversationId !== 'string') return;
		Notifications.clearLastNotificationResponse();
		open(conversationId);
	}
	follow(Notifications.getLastNotificationResponse());
	const subscription = Notifications.addNotificationResponseReceivedListener(follow);
	return () => subscription.remove();
}
