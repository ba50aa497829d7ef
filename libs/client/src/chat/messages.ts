import type { Loaded, MessageDoc } from '@bim/domain';
import { messagesPath } from '@bim/domain';
import type { DocumentSnapshot, Query } from 'firebase/firestore';
import {
	collection,
	doc,
	documentId,
	getDocFromServer,
	getDocsFromServer,
	limit,
	orderBy,
	query,
	startAfter,
	Timestamp,
	where
} from 'firebase/firestore';
import type { DeviceLink } from '../database';
import { databaseOf, loadedFrom } from '../database';
import { watchChanges } from './results';

export type SealedMessage = Loaded<MessageDoc>;

/** A place in a conversation. Times can tie, so the id is part of it. */
export type MessageCursor = Pick<SealedMessage, 'id' | 'createdAt'>;

interface Page {
	towards: 'older' | 'newer';
	/** Left out of the page. With none, the page starts at the far end. */
	from: MessageCursor | undefined;
	count: number;
}

interface Changes {
	since: number;
	count: number;
}

const messagesOf = (link: DeviceLink, conversationId: string) => collection(databaseOf(link), messagesPath(link.identity.orgId, conversationId));

// The path, not the stored field, says where a message belongs: otherwise one that was moved would still verify.
const messageIn =
	(conversationId: string) =>
	(snapshot: DocumentSnapshot): SealedMessage => ({ ...loadedFrom<MessageDoc>(snapshot), conversationId });

const fetchMessages = async (conversationId: string, wanted: Query) => (await getDocsFromServer(wanted)).docs.map(messageIn(conversationId));

/** Nearest to `from` first. */
export function fetchMessagePage(link: DeviceLink, conversationId: string, { towards, from, count }: Page): Promise<SealedMessage[]> {
	const direction = towards === 'older' ? 'desc' : 'asc';
	const cursor = from ? [startAfter(Timestamp.fromMillis(from.createdAt), from.id)] : [];
	const page = query(messagesOf(link, conversationId), orderBy('createdAt', direction), orderBy(documentId(), direction), ...cursor, limit(count));
	return fetchMessages(conversationId, page);
}

export async function fetchMessage(link: DeviceLink, conversationId: string, messageId: string): Promise<SealedMessage | null> {
	const snapshot = await getDocFromServer(doc(messagesOf(link, conversationId), messageId));
	return snapshot.exists() ? messageIn(conversationId)(snapshot) : null;
}

const latestChanges = (link: DeviceLink, conversationId: string, { since, count }: Changes) =>
	query(messagesOf(link, conversationId), where('updatedAt', '>=', Timestamp.fromMillis(since)), orderBy('updatedAt', 'desc'), limit(count));

export const fetchMessageChanges = (link: DeviceLink, conversationId: string, changes: Changes) =>
	fetchMessages(conversationId, latestChanges(link, conversationId, changes));

/** Reports new messages, and edits, deletions and reactions however far back their message is. */
export const watchMessageChanges = (
	link: DeviceLink,
	conversationId: string,
	changes: Changes,
	onChanges: (changed: SealedMessage[]) => void,
	onRefused: () => void
) => watchChanges(latestChanges(link, conversationId, changes), (changed) => onChanges(changed.map(messageIn(conversationId))), onRefused);
