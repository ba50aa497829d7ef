import type { Keep } from '../core/reducers';
import { settingsSlice } from './settings.slice';

export const personalReducers = (keep: Keep) => ({
	settings: keep(settingsSlice, 'settings', ['refused', 'requestedEmail'])
});
