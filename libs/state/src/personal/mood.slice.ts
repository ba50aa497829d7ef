import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

interface MoodState {
	/** The date in the organisation's time zone. */
	today: string | null;
	/** The date for which the server last said that it has no answer. */
	unansweredOn: string | null;
	/** The last date that was answered or skipped on this device. */
	settledOn: string | null;
	unsent: { date: string; score: number } | null;
}

const initialState: MoodState = { today: null, unansweredOn: null, settledOn: null, unsent: null };

export const moodSlice = createSlice({
	name: 'mood',
	initialState,
	reducers: {
		moodChosen(state, { payload: score }: PayloadAction<number>) {
			state.settledOn = state.today;
			if (state.today) state.unsent = { date: state.today, score };
		},
		moodSkipped: (state) => ({ ...state, settledOn: state.today }),
		moodChanged: (state, { payload }: PayloadAction<Partial<MoodState>>) => void Object.assign(state, payload)
	},
	selectors: {
		selectIsMoodDue: ({ today, unansweredOn, settledOn }) => today !== null && today === unansweredOn && today !== settledOn
	}
});

export const { moodChosen, moodSkipped, moodChanged } = moodSlice.actions;
export const { selectIsMoodDue } = moodSlice.selectors;
