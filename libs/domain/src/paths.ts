/** Every collection directly below `orgs/{orgId}`. Backups and the access tests walk this list. */
export const ORG_COLLECTIONS = [
	'members',
	'memberRecords',
	'emailChanges',
	'departments',
	'devices',
	'deviceActivity',
	'settings',
	'moods',
	'presence',
	'conversations',
	'participants',
	'roomListings',
	'cancellations',
	'inbox',
	'media',
	'keys',
	'holds',
	'originals',
	'audit',
	'auditChain',
	'auditQueue',
	'apiKeys',
	'webhooks',
	'jobs',
	'statistics',
	'rates'
] as const;

export type OrgCollection = (typeof ORG_COLLECTIONS)[number];

/** The collections below the documents of an organisation's collections. */
export const NESTED_COLLECTIONS = {
	conversations: ['messages', 'signals'],
	media: ['chunks'],
	jobs: ['batches']
} as const satisfies Partial<Record<OrgCollection, readonly string[]>>;

export const orgPath = (orgId: string) => `orgs/${orgId}`;
export const collectionPath = (orgId: string, name: OrgCollection) => `${orgPath(orgId)}/${name}`;
export const messagesPath = (orgId: string, conversationId: string) => `${collectionPath(orgId, 'conversations')}/${conversationId}/messages`;
export const signalsPath = (orgId: string, conversationId: string) => `${collectionPath(orgId, 'conversations')}/${conversationId}/signals`;

export const BOT_MEMBER_ID = 'bot';

/** The same id whoever opens it, which is what makes a direct conversation unique per pair. */
export const directConversationId = (oneMemberId: string, otherMemberId: string) => [oneMemberId, otherMemberId].sort().join('_');
export const participantId = (conversationId: string, memberId: string) => `${conversationId}-${memberId}`;
export const moodEntryId = (memberId: string, date: string) => `${memberId}_${date}`;
