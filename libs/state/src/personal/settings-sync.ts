import { createSettings, saveSettings, watchEmailChange, watchSettings } from '@bim/client';
import { omit } from 'es-toolkit';
import { selectIsForeground, selectIsOffline } from '../account/device.slice';
import type { AppSync, AppSyncContext, AppThunk } from '../messenger/types';
import { emailChangeReceived, selectSettings, settingsChosen, settingsReceived, settingsRefused, settingsSaved } from './settings.slice';

/** Null switches them off. */
export const chooseQuietHours =
	(quietStart: string | null, quietEnd: string | null): AppThunk =>
	(dispatch, _getState, { platform }) =>
		void dispatch(settingsChosen({ quietStart, quietEnd, timeZone: platform.timeZone() }));

function saveChanges({ services, dispatch, onChange }: AppSyncContext) {
	onChange(
		(state) => !selectIsOffline(state) && state.settings.unsaved,
		(unsaved) => {
			if (!unsaved) return;
			let isLatest = true;
			const save = async () => isLatest && saveSettings(services, unsaved);
			// A member's first change finds no document to update.
			save()
				.catch(() => createSettings(services).then(save))
				.then(
					() => isLatest && dispatch(settingsSaved()),
					() => isLatest && dispatch(settingsRefused())
				);
			return () => (isLatest = false);
		}
	);
}

/** Quiet hours follow a traveller: they take the zone of the device that was opened last. */
function followTimeZone({ services: { platform }, dispatch, getState, onChange }: AppSyncContext) {
	onChange(selectIsForeground, (isForeground) => {
		const { quietStart, timeZone } = selectSettings(getState());
		if (isForeground && quietStart && timeZone !== platform.timeZone()) dispatch(settingsChosen({ timeZone: platform.timeZone() }));
	});
}

export const settingsSync: AppSync = (context) => {
	const { services, dispatch, onStop } = context;
	// Settings are never deleted, so "no document" only means that the defaults still apply.
	onStop(watchSettings(services, (settings) => settings && dispatch(settingsReceived(omit(settings, ['id'])))));
	onStop(watchEmailChange(services, (request) => dispatch(emailChangeReceived(request?.email ?? null))));
	saveChanges(context);
	followTimeZone(context);
};
