import { DEFAULT_SETTINGS, moodEntryId, participantId } from '@bim/domain';
import { serverTimestamp, where } from 'firebase/firestore';
import { MEMBERS, OWNER, PARTICIPANTS } from './callers';

export const utcDate = (daysAhead = 0) => new Date(Date.now() + daysAhead * 86_400_000).toISOString().slice(0, 10);

const ownedByOwner = ({ owner }) => where('memberId', '==', owner.memberId);
const SERVER_ONLY = {};

/**
 * A row names who may `get`, `list`, `create`, `update` and `delete`; an operation left out is for nobody. It aims at a document of
 * the owner's: `id` (their member id by default), listed with `filter`, and written with `valid` (what it holds by default).
 */
export const COLLECTION_ROWS = {
	accounts: SERVER_ONLY,
	orgs: { get: MEMBERS, id: ({ org }) => org.id },

	members: { get: MEMBERS, list: MEMBERS },
	departments: { get: MEMBERS, list: MEMBERS },
	emailChanges: { get: OWNER },
	devices: { get: OWNER, id: ({ owner }) => owner.deviceId, filter: ownedByOwner },
	inbox: { get: OWNER, list: OWNER, filter: ownedByOwner },
	settings: { get: OWNER, create: OWNER, update: OWNER, valid: () => DEFAULT_SETTINGS },
	moods: {
		get: OWNER,
		create: OWNER,
		id: ({ owner }) => moodEntryId(owner.memberId, utcDate()),
		filter: ownedByOwner,
		valid: ({ owner }) => ({ memberId: owner.memberId, date: utcDate(), score: 4 })
	},
	presence: {
		get: MEMBERS,
		list: MEMBERS,
		create: OWNER,
		update: OWNER,
		valid: ({ owner }) => ({ lastSeenAt: serverTimestamp(), leases: { [owner.deviceId]: serverTimestamp() } })
	},
	participants: {
		get: OWNER,
		list: OWNER,
		update: OWNER,
		id: ({ owner, conversationId }) => participantId(conversationId, owner.memberId),
		filter: ownedByOwner,
		valid: ({ owner }) => ({ memberId: owner.memberId, lastReadAt: new Date(), muted: true, pinned: true, updatedAt: serverTimestamp() })
	},
	conversations: {
		get: PARTICIPANTS,
		list: OWNER,
		id: ({ conversationId }) => conversationId,
		filter: ({ owner }) => where('memberIds', 'array-contains', owner.memberId)
	},
	messages: { get: PARTICIPANTS, list: PARTICIPANTS },
	signals: {
		get: PARTICIPANTS,
		list: PARTICIPANTS,
		create: OWNER,
		update: OWNER,
		valid: () => ({ readAt: new Date(), typingAt: serverTimestamp() })
	},

	memberRecords: SERVER_ONLY,
	deviceActivity: SERVER_ONLY,
	roomListings: SERVER_ONLY,
	cancellations: SERVER_ONLY,
	media: SERVER_ONLY,
	chunks: SERVER_ONLY,
	keys: { id: () => 'organisation' },
	holds: SERVER_ONLY,
	originals: SERVER_ONLY,
	audit: SERVER_ONLY,
	auditChain: SERVER_ONLY,
	auditQueue: SERVER_ONLY,
	apiKeys: SERVER_ONLY,
	webhooks: SERVER_ONLY,
	jobs: SERVER_ONLY,
	batches: SERVER_ONLY,
	statistics: SERVER_ONLY,
	rates: SERVER_ONLY
};
