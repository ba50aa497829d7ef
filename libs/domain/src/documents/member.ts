import type { StoredTime } from './stored';

export const ASSIGNABLE_ROLES = ['member', 'admin'] as const;
export const MEMBER_STATUSES = ['invited', 'active', 'suspended', 'removed'] as const;

export type MemberRole = (typeof ASSIGNABLE_ROLES)[number] | 'bot';
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

/** `members/{memberId}`: what colleagues may know of each other. */
export interface MemberDoc {
	orgId: string;
	authUserId: string | null;
	email: string;
	displayName: string;
	/** `media:<mediaId>`, since there are no public links. */
	avatarUrl: string | null;
	departmentId: string | null;
	role: MemberRole;
	status: MemberStatus;
	createdAt: StoredTime;
	/** Set by every write, so that one small listener tells the apps which members changed. */
	updatedAt: StoredTime;
	/** The folded display name. */
	sortName: string;
	searchKeys: string[];
}

/** `emailChanges/{memberId}`: an admin's request, waiting for that member's answer. */
export interface EmailChangeDoc {
	email: string;
	requestedBy: string;
	requestedAt: StoredTime;
}
