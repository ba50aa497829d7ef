import { localPushReceiver } from '@bim/client';
import type { PushReceiver, PushText } from '@bim/domain';
import { localPushToken, pushBinding } from '@bim/domain';
import { noop } from 'es-toolkit';
import { selectCheckedInAt, selectClockOffsetMs } from '../account/account.slice';
import { selectIsForeground } from '../account/device.slice';
import { openSealed } from '../chat/keys/conversation-keys';
import type { AppState, AppSync, AppSyncContext, AppThunk } from '../messenger/types';
import { pushChanged, selectPushPermission, selectShouldAsk } from './push.slice';

const selectIsAllowed = (state: AppState) => selectPushPermission(state) === 'granted';

export const askPushPermission =
	(): AppThunk<Promise<void>> =>
	async (dispatch, _getState, { platform }) => {
		dispatch(pushChanged({ hasAsked: true }));
		dispatch(pushChanged({ permission: await platform.notifier.askPermission() }));
	};

/** A registration that goes unanswered is tried again after the next check-in. */
function registerOnce(gateway: PushReceiver, { services, onChange }: AppSyncContext) {
	let registration: Promise<unknown> | undefined;
	onChange(
		(state) => selectIsAllowed(state) && selectCheckedInAt(state),
		(checkedInAt) => {
			if (checkedInAt) registration ??= gateway.register(localPushToken(services.identity.deviceId)).catch(() => (registration = undefined));
		}
	);
}

function showPushes(gateway: PushReceiver, { services: { platform }, getState, onChange }: AppSyncContext) {
	// What was sent while the app slept arrives as it is opened, when the chat list already tells of it.
	let openedAt: number | null = null;
	onChange(
		(state) => state.device.isForeground,
		(isForeground) => void (openedAt = isForeground ? Date.now() : null)
	);
	const isNews = (sentAt: number) => openedAt === null || sentAt >= openedAt + selectClockOffsetMs(getState());

	onChange(selectIsAllowed, (isAllowed) =>
		isAllowed ? gateway.onReceive((push) => void (isNews(push.sentAt) && platform.notifier.show(push).catch(noop))) : undefined
	);
}

export const pushSync: AppSync = (context) => {
	const { services, dispatch, onChange, onStop } = context;
	const { notifier } = services.platform;
	const gateway = localPushReceiver(services, (entry) =>
		dispatch(openSealed<PushText>(entry.conversationId, pushBinding(services.identity.orgId, entry), entry.sealed)).catch(() => null)
	);

	// The permission is changed in the system's settings, so it is read again on every return.
	onChange(selectIsForeground, () => void notifier.permission().then((permission) => dispatch(pushChanged({ permission }))));
	onChange(selectShouldAsk, (shouldAsk) => void (shouldAsk && dispatch(askPushPermission())));
	registerOnce(gateway, context);
	showPushes(gateway, context);
	onStop(() => void notifier.dismissAll());
};
