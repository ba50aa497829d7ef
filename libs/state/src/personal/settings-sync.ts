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

function saveChanges({ services, dispatch, onChange }: AppSyncContext, isDocumentMissing: () => boolean) {
	onChange(
		(state) => !selectIsOffline(state) && state.settings.unsaved,
		(unsaved) => {
			if (!unsaved) return;
			let isLatest = true;
			const save = async () => isLatest && saveSettings(services, unsaved);
			const createAndSave = () => createSettings(services).then(save);
			// A member's first change finds no document to update, and can come before the listener has said so.
			const saving = isDocumentMissing() ? createAndSave() : save().catch(createAndSave);
			saving.then(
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
	let isDocumentMissing = false;
	// Settings are never deleted, so "no document" only means that the defaults still apply.
	onStop(
		watchSettings(services, (settings) => {
			isDocumentMissing = !settings;
			if (settings) dispatch(settingsReceived(omit(settings, ['id'])));
		})
	);
	onStop(watchEmailChange(services, (request) => dispatch(emailChangeReceived(request?.email ?? null))));
	saveChanges(context, () => isDocumentMissing);
	followTimeZone(context);
};
