import type { StoredTime } from './stored';

/** The actors that are no member: whoever runs `bim`, and the server's own jobs. */
export const OPERATOR_ACTOR_ID = 'operator';
export const SYSTEM_ACTOR_ID = 'system';

/** `audit/{entryId}`: never updated or deleted. */
export interface AuditEntryDoc {
	orgId: string;
	actorId: string;
	action: string;
	targetId: string | null;
	at: StoredTime;
	/** JSON. A change gives `before` and `after`; `name` is what the target was called at the time. */
	detail: Record<string, unknown>;
}
