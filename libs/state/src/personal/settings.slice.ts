import type { SettingsDoc } from '@bim/domain';
import { DEFAULT_SETTINGS } from '@bim/domain';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createSelector, createSlice } from '@reduxjs/toolkit';

interface SettingsState {
	saved: SettingsDoc;
	/** Changes that the server does not have yet. They outlast a restart, and go when it can be reached. */
	unsaved: Partial<SettingsDoc> | null;
	/** The server refused the last change, which has been undone. */
	refused: boolean;
	/** Belongs to this device alone. */
	appLock: boolean;
	/** The address that an admin asks to move this account to. */
	requestedEmail: string | null;
}

const initialState: SettingsState = { saved: DEFAULT_SETTINGS, unsaved: null, refused: false, appLock: false, requestedEmail: null };

export const settingsSlice = createSlice({
	name: 'settings',
	initialState,
	reducers: {
		settingsChosen(state, { payload }: PayloadAction<Partial<SettingsDoc>>) {
			state.unsaved = { ...state.unsaved, ...payload };
			state.refused = false;
		},
		settingsReceived: (state, { payload }: PayloadAction<SettingsDoc>) => ({ ...state, saved: payload }),
		settingsSaved: (state) => ({ ...state, saved: { ...state.saved, ...state.unsaved }, unsaved: null }),
		settingsRefused: (state) => ({ ...state, unsaved: null, refused: true }),
		appLockChosen: (state, { payload }: PayloadAction<boolean>) => ({ ...state, appLock: payload }),
		emailChangeReceived: (state, { payload }: PayloadAction<string | null>) => ({ ...state, requestedEmail: payload })
	},
	selectors: {
		selectSettings: createSelector(
			[(state: SettingsState) => state.saved, (state: SettingsState) => state.unsaved],
			(saved, unsaved): SettingsDoc => ({ ...saved, ...unsaved })
		),
		selectSettingsRefused: (state) => state.refused,
		selectRequestedEmail: (state) => state.requestedEmail
	}
});

export const { settingsChosen, settingsReceived, settingsSaved, settingsRefused, appLockChosen, emailChangeReceived } = settingsSlice.actions;
export const { selectSettings, selectSettingsRefused, selectRequestedEmail } = settingsSlice.selectors;
