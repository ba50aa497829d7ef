import type { Keep } from '../core/reducers';
import { moodSlice } from './mood.slice';
import { pushSlice } from './push.slice';
import { settingsSlice } from './settings.slice';

export const personalReducers = (keep: Keep) => ({
	settings: keep(settingsSlice, 'settings', ['refused', 'requestedEmail']),
	mood: keep(moodSlice, 'settings', ['today']),
	push: keep(pushSlice, 'settings', ['permission'])
});
