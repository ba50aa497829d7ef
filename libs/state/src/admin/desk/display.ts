/** Names of Material Design Icons, which both surfaces draw. */
export type AdminIcon =
	| 'account-arrow-right-outline'
	| 'account-check-outline'
	| 'account-multiple-outline'
	| 'account-plus-outline'
	| 'account-remove-outline'
	| 'archive-arrow-up-outline'
	| 'archive-outline'
	| 'at'
	| 'call-merge'
	| 'check-all'
	| 'close'
	| 'delete-clock-outline'
	| 'delete-outline'
	| 'domain'
	| 'email-fast-outline'
	| 'emoticon-happy-outline'
	| 'forum-outline'
	| 'gavel'
	| 'history'
	| 'image-multiple-outline'
	| 'key-change'
	| 'logout'
	| 'message-text-outline'
	| 'pause-circle-outline'
	| 'pencil-outline'
	| 'plus'
	| 'puzzle-outline'
	| 'send-outline'
	| 'shield-lock-outline'
	| 'sitemap-outline'
	| 'tray-arrow-down'
	| 'view-dashboard-outline';

export type AdminTone = 'good' | 'waiting' | 'bad' | 'neutral';

/** A few words on how something stands. */
export interface Standing {
	label: string;
	tone: AdminTone;
}

export interface Fact {
	label: string;
	value: string;
}
