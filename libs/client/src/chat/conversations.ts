import type { ConversationDoc, Loaded } from '@bim/domain';
import type { DocumentSnapshot } from 'firebase/firestore';
import { doc, documentId, getDocFromServer, limit, onSnapshot, orderBy, query, startAfter, Timestamp, where } from 'firebase/firestore';
import type { DeviceLink } from '../database';
import { loadedFrom, orgCollection } from '../database';
import { keepListening } from '../listen';
import { fetchAll, watchChanges } from './results';

export type Conversation = Loaded<ConversationDoc>;

const conversationRef = (link: DeviceLink, id: string) => doc(orgCollection(link, 'conversations'), id);

const mineByActivity = (link: DeviceLink, count: number) =>
	query(
		orgCollection(link, 'conversations'),
		where('memberIds', 'array-contains', link.identity.memberId),
		orderBy('lastMessageAt', 'desc'),
		orderBy(documentId(), 'desc'),
		limit(count)
	);

/** Watches the member's `count` most recently active conversations. */
export const watchLatestConversations = (link: DeviceLink, count: number, onChanges: (changed: Conversation[], allIds: string[]) => void) =>
	watchChanges(mineByActivity(link, count), (changed, all) =>
		onChanges(
			changed.map(loadedFrom<ConversationDoc>),
			all.map(({ id }) => id)
		)
	);

export function fetchConversationPage(link: DeviceLink, count: number, after?: Conversation): Promise<Conversation[]> {
	const cursor = after ? [startAfter(Timestamp.fromMillis(after.lastMessageAt), after.id)] : [];
	return fetchAll<ConversationDoc>(query(mineByActivity(link, count), ...cursor));
}

export const fetchConversation = async (link: DeviceLink, id: string) =>
	loadedFrom<ConversationDoc>(await getDocFromServer(conversationRef(link, id)));

export function watchConversation(link: DeviceLink, id: string, onChange: (conversation: Conversation) => void, onRefused: () => void) {
	const report = (snapshot: DocumentSnapshot) =>
		snapshot.exists() && !snapshot.metadata.fromCache && onChange(loadedFrom<ConversationDoc>(snapshot));
	return keepListening((onError) => onSnapshot(conversationRef(link, id), { includeMetadataChanges: true }, report, onError), onRefused);
}
