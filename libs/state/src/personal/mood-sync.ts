import { saveMood, watchMoodAnswer } from '@bim/client';
import { isTimeZone, MINUTE_MS, wallClock } from '@bim/domain';
import { selectOrganisation } from '../account/account.slice';
import { selectIsForeground, selectIsOffline } from '../account/device.slice';
import type { AppState, AppSync } from '../messenger/types';
import { moodChanged } from './mood.slice';

const selectTimeZone = (state: AppState) => selectOrganisation(state)?.timeZone;

export const moodSync: AppSync = ({ services, dispatch, getState, onChange, onStop }) => {
	function readDate() {
		const timeZone = selectTimeZone(getState());
		// An old phone may lack a zone that has since been named.
		if (timeZone) dispatch(moodChanged({ today: wallClock(Date.now(), isTimeZone(timeZone) ? timeZone : 'UTC').date }));
	}
	onChange(selectTimeZone, readDate);
	onChange(selectIsForeground, readDate);
	const timer = setInterval(readDate, MINUTE_MS);
	onStop(() => clearInterval(timer));

	onChange(
		(state) => state.mood.today,
		(today) =>
			today ? watchMoodAnswer(services, today, (hasAnswered) => dispatch(moodChanged({ unansweredOn: hasAnswered ? null : today }))) : undefined
	);

	// A refusal means that another device answered first, or that the day is over. Either way there is nothing left to send.
	const dropAnswer = () => dispatch(moodChanged({ unsent: null }));
	onChange(
		(state) => !selectIsOffline(state) && state.mood.unsent,
		(unsent) => void (unsent && saveMood(services, unsent.date, unsent.score).then(dropAnswer, dropAnswer))
	);
};
