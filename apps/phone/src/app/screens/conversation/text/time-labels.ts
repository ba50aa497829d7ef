import { i18n } from '@bim/text';
import { getCalendars } from 'expo-localization';
import moment from 'moment';

// A phone knows its owner's choice. A browser knows only the habit of its language.
const USES_24_HOURS = getCalendars()[0]?.uses24hourClock ?? !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
const CLOCK = USES_24_HOURS ? 'HH:mm' : 'h:mm A';
const SHORT_CLOCK = CLOCK.replace(' A', '');
const DAYS_IN_WEEK = 7;

const daysBetween = (at: number, now: number) => moment(now).startOf('day').diff(moment(at).startOf('day'), 'days');

export const clockLabel = (at: number): string => moment(at).format(CLOCK);

/** Narrow enough for the avatar column of a grouped row. */
export const shortClockLabel = (at: number): string => moment(at).format(SHORT_CLOCK);

export function dayLabel(at: number, now: number): string {
	const days = daysBetween(at, now);
	if (days === 0) return i18n.t('chat:time.today');
	if (days === 1) return i18n.t('chat:time.yesterday');
	return moment(at).format(moment(at).isSame(now, 'year') ? 'dddd D MMMM' : 'D MMMM YYYY');
}

/** The shortest label that places a time in a list: the clock today, then the weekday, then the date. */
export function listTimeLabel(at: number, now: number): string {
	const days = daysBetween(at, now);
	if (days <= 0) return clockLabel(at);
	if (days === 1) return i18n.t('chat:time.yesterday');
	if (days < DAYS_IN_WEEK) return moment(at).format('ddd');
	return moment(at).format(moment(at).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export const fullTimeLabel = (at: number, now: number): string => i18n.t('chat:time.dayAt', { day: dayLabel(at, now), time: clockLabel(at) });

export function lastSeenLabel(at: number, now: number): string {
	const days = daysBetween(at, now);
	if (days <= 1) return i18n.t(days === 1 ? 'chat:presence.seenYesterday' : 'chat:presence.seenToday', { time: clockLabel(at) });
	return i18n.t('chat:presence.seenOn', { day: listTimeLabel(at, now) });
}
