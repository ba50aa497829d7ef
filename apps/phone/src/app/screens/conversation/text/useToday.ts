import { selectIsForeground, useAppSelector } from '@bim/state';
import moment from 'moment';
import { useEffect, useState } from 'react';

const startOfToday = () => moment().startOf('day').valueOf();

/** The start of the reader's day. It moves on at midnight, so that "Today" does not go stale on an open screen. */
export function useToday(): number {
	const [today, setToday] = useState(startOfToday);
	// Timers stand still in the background, so this one is set afresh on every return.
	const isForeground = useAppSelector(selectIsForeground);
	useEffect(() => {
		const timer = setTimeout(() => setToday(startOfToday()), moment(today).add({ days: 1, seconds: 1 }).diff(moment()));
		return () => clearTimeout(timer);
	}, [today, isForeground]);
	return today;
}
