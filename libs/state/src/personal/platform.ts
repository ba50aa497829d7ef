import type { ReceivedPush } from '@bim/domain';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The system's own notifications. */
export interface Notifier {
	permission: () => Promise<PushPermission>;
	askPermission: () => Promise<PushPermission>;
	show: (push: ReceivedPush) => Promise<void>;
	dismissAll: () => Promise<void>;
}

export interface PersonalPlatform {
	timeZone: () => string;
	notifier: Notifier;
}
