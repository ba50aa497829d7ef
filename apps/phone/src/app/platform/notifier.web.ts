import type { Stop } from '@bim/client';
import type { Notifier, PushPermission } from '@bim/state';

const shown = new Set<Notification>();
const tapListeners = new Set<(conversationId: string) => void>();

// Safari on iPhones has no Notification API.
async function permission(): Promise<PushPermission> {
	if (typeof Notification === 'undefined') return 'denied';
	return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const notifier: Notifier = {
	permission,
	askPermission: () => Notification.requestPermission().then(permission),
	async show({ title, body, silent, conversationId, messageId }) {
		// With one tag, several open tabs show one notification between them.
		const notification = new Notification(title, { body, silent, tag: messageId });
		shown.add(notification);
		notification.addEventListener('close', () => shown.delete(notification));
		notification.addEventListener('click', () => {
			window.focus();
			notification.close();
			for (const open of tapListeners) open(conversationId);
		});
	},
	dismissAll: async () => shown.forEach((notification) => notification.close())
};

export function onNotificationTap(open: (conversationId: string) => void): Stop {
	tapListeners.add(open);
	return () => void tapListeners.delete(open);
}
