import type { StoredTime } from './stored';

/** The version of the layout of an organisation's documents. */
export const SERVER_DATA_FORMAT = 1;

export interface Policies {
	requireAppLock: boolean;
	hidePushText: boolean;
	/** The longest life of a sign-in; null for no limit. */
	maxSignInDays: number | null;
	/** Days without reaching the server after which a device drops its cached history; null for never. */
	offlineWipeDays: number | null;
}

export const DEFAULT_POLICIES: Policies = { requireAppLock: false, hidePushText: false, maxSignInDays: null, offlineWipeDays: 30 };

/** `orgs/{orgId}`: every member reads it, so nothing secret belongs here. */
export interface OrganisationDoc {
	name: string;
	createdAt: StoredTime;
	dataFormat: number;
	timeZone: string;
	/** What the bot says to a new member; null for the standard greeting. */
	welcomeText: string | null;
	/** When not empty, new addresses must be at one of these domains. */
	allowedDomains: string[];
	policies: Policies;
	retentionDays: number | null;
	/** Messages older than this are gone from the server, and devices drop their copies. */
	purgedBefore: StoredTime | null;
	/** Lets Room details say that a webhook receives the room's messages. */
	webhookActive: boolean;
	/** When it was last restored from a backup. */
	restoredAt?: StoredTime;
}

export interface DepartmentDoc {
	orgId: string;
	name: string;
	/** The name in lower case, which is unique in the organisation. */
	nameKey: string;
}
