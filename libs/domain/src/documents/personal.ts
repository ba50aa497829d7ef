export const NOTIFY_MODES = ['all', 'mentionsDirect', 'off'] as const;
export type NotifyMode = (typeof NOTIFY_MODES)[number];

/** `settings/{memberId}`: only its owner reads or writes it. Until their first change the defaults apply. */
export interface SettingsDoc {
	notifyMode: NotifyMode;
	/** `HH:mm` in `timeZone`. */
	quietStart: string | null;
	quietEnd: string | null;
	timeZone: string | null;
	sendReceipts: boolean;
}

export const DEFAULT_SETTINGS: SettingsDoc = { notifyMode: 'all', quietStart: null, quietEnd: null, timeZone: null, sendReceipts: true };

/** `moods/{moodEntryId(memberId, date)}` */
export interface MoodEntryDoc {
	memberId: string;
	/** `YYYY-MM-DD` */
	date: string;
	score: number;
}
