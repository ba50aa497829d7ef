import type { Loaded, ParticipantDoc } from '@bim/domain';
import { LIMITS, participantId } from '@bim/domain';
import { doc, limit, query, runTransaction, serverTimestamp, Timestamp, where } from 'firebase/firestore';
import type { DeviceLink } from '../database';
import { databaseOf, loadedFrom, orgCollection } from '../database';
import type { RecentChanges } from './results';
import { fetchAll, watchRecentChanges } from './results';
import { ownSignalRef } from './signals';

export type Participant = Loaded<ParticipantDoc>;

/** What a member decides for themselves about a conversation. */
export type Marks = Pick<Participant, 'lastReadAt' | 'muted' | 'pinned'>;

const mine = (link: DeviceLink) => query(orgCollection(link, 'participants'), where('memberId', '==', link.identity.memberId));

export const fetchParticipants = (link: DeviceLink, conversationIds: readonly string[]) =>
	fetchAll<ParticipantDoc>(query(mine(link), where('conversationId', 'in', conversationIds)));

export const fetchPinnedParticipants = (link: DeviceLink) =>
	fetchAll<ParticipantDoc>(query(mine(link), where('pinned', '==', true), limit(LIMITS.pinnedChats)));

export const watchParticipants = (link: DeviceLink, listener: RecentChanges<Participant>) => watchRecentChanges<ParticipantDoc>(mine(link), listener);

/**
 * Changes the marks from what the server holds, and gives the participant as it was. A plain write, queued while offline, would
 * undo what the member has since read on another device.
 */
export function updateMarks(
	link: DeviceLink,
	conversationId: string,
	change: (marks: Marks) => Marks,
	{ withReceipt = false }
): Promise<Participant> {
	const ref = doc(orgCollection(link, 'participants'), participantId(conversationId, link.identity.memberId));
	return runTransaction(databaseOf(link), async (transaction) => {
		const before = loadedFrom<ParticipantDoc>(await transaction.get(ref));
		const { lastReadAt, muted, pinned } = change(before);
		const readAt = Timestamp.fromMillis(lastReadAt);
		transaction.update(ref, { lastReadAt: readAt, muted, pinned, updatedAt: serverTimestamp() });
		if (withReceipt) transaction.set(ownSignalRef(link, conversationId), { readAt }, { merge: true });
		return before;
	});
}
