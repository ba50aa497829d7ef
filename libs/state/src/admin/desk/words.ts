import { isTimeZone } from '@bim/domain';
import { i18n } from '@bim/text';

export const t = i18n.getFixedT(null, 'admin');

export const figureOf = (value: number) => value.toLocaleString(i18n.language);

/** Admins in different places talk about the same log, so its times are the organisation's and not the device's. */
export function clockIn(timeZone: string): (at: number) => string {
	const parts = { year: 'numeric', month: 'short', day: 'numeric', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
	// A phone knows only the zones of its own system.
	const zone = isTimeZone(timeZone) ? { timeZone } : ({ timeZone: 'UTC', timeZoneName: 'short' } as const);
	const clock = new Intl.DateTimeFormat(i18n.language, { ...zone, ...parts });
	return (at) => clock.format(at);
}
