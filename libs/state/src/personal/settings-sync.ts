import { saveSettings, watchEmailChange, watchSettings } from '@bim/client';
import { omit, once } from 'es-toolkit';
import { selectIsForeground } from '../account/device.slice';
import type { AppSync, AppSyncContext, AppThunk } from '../messenger/types';
import { emailChangeReceived, selectSettings, settingsChosen, settingsReceived, settingsRefused, settingsSaved } from './settings.slice';

/** Null switches them off. */
export const chooseQuietHours =
	(quietStart: string | null, quietEnd: string | null): AppThunk =>
	(dispatch, _getState, { platform }) =>
		void dispatch(settingsChosen({ quietStart, quietEnd, timeZone: platform.timeZone() }));

function saveChanges({ services, dispatch, getState, onChange }: AppSyncContext) {
	onChange(
		(state) => state.settings.unsaved,
		(unsaved) => {
			if (!unsaved) return;
			const settings = selectSettings(getState());
			let isLatest = true;
			saveSettings(services, settings).then(
				() => isLatest && dispatch(settingsSaved(settings)),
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
	// Settings are written whole, so a write before the first read could undo what another device chose.
	const startWriting = once(() => {
		saveChanges(context);
		followTimeZone(context);
	});

	onStop(
		watchSettings(services, (settings) => {
			if (settings) dispatch(settingsReceived(omit(settings, ['id'])));
			startWriting();
		})
	);
	onStop(watchEmailChange(services, (request) => dispatch(emailChangeReceived(request?.email ?? null))));
};
