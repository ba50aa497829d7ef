import type { Subject } from '../core/subject';
import { pushMessage } from './fan-out';
import { sweepInbox } from './inbox';
import { LocalPushGateway } from './local-gateway';
import { registerToken } from './tokens';

/** To wake closed apps, put a `PushSender` for APNs or FCM here. */
export const pushGateway = new LocalPushGateway();

export const notifications: Subject = {
	handlers: { 'push.register': registerToken },
	onMessageCreated: (event) => pushMessage(pushGateway, event),
	sweep: sweepInbox
};
