import type { ConversationDoc, Identity, Loaded, ReadOnlyReason } from '@bim/domain';
import { forbidden, partnerIdOf, readOnlyReasonOf, Refusal, toLoaded } from '@bim/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Org } from '../core/org';
import type { Caller } from '../core/subject';

const READ_ONLY_BECAUSE: Record<ReadOnlyReason, string> = {
	archived: 'This room is archived, so it is read-only.',
	suspended: 'This colleague is suspended, so the conversation is read-only.',
	removed: 'This colleague has left the organisation, so the conversation is read-only.'
};

export const readOnly = (reason: ReadOnlyReason) => new Refusal('readOnly', READ_ONLY_BECAUSE[reason]);

/** Loads a conversation that the caller takes part in. */
export async function accessConversation(caller: Caller, conversationId: string, transaction?: Transaction): Promise<Loaded<ConversationDoc>> {
	const ref = caller.org.conversations.doc(conversationId);
	const conversation = (await (transaction?.get(ref) ?? caller.read(ref))).data();
	if (!conversation?.memberIds.includes(caller.actorId)) throw forbidden();
	return toLoaded(conversationId, conversation);
}

export async function accessWritableConversation(caller: Caller, conversationId: string): Promise<Loaded<ConversationDoc>> {
	const conversation = await accessConversation(caller, conversationId);
	const partnerId = partnerIdOf(conversation, caller.actorId);
	const partner = partnerId ? (await caller.read(caller.org.members.doc(partnerId))).data() : undefined;
	const reason = readOnlyReasonOf(conversation, partner?.status);
	if (reason) throw readOnly(reason);
	return conversation;
}

/** All that `accessWritableConversation` reads. A direct conversation's id names its two members, so the partner needs no second trip. */
export function preloadConversation(org: Org, { conversationId }: { conversationId: string }, { memberId }: Identity): DocumentReference[] {
	const pair = conversationId.split('_', 2);
	const partnerIds = pair.includes(memberId) ? pair.filter((id) => id && id !== memberId) : [];
	return [org.conversations.doc(conversationId), ...partnerIds.map((id) => org.members.doc(id))];
}
