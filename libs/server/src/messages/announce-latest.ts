import type { ConversationDoc, MessageDoc } from '@bim/domain';
import { SECOND_MS, toLoaded } from '@bim/domain';
import { clamp, delay } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { hasCode } from '../core/firebase';
import type { Org } from '../core/org';
import type { MessageCreated } from '../core/subject';
import { openMessage, sealPreview } from './stage-message';

const ANNOUNCE_EVERY_MS = SECOND_MS / 2;

/** Does nothing when the conversation has changed since it was read, since the preview could then undo an edit or a deletion. */
async function showNewestMessage(org: Org, { id, ref, updateTime }: DocumentSnapshot<ConversationDoc, ConversationDoc>): Promise<'done' | 'outrun'> {
	const [newest] = (await org.messages(id).orderBy('createdAt', 'desc').limit(1).get()).docs;
	if (!newest) return 'done';
	const message = toLoaded<MessageDoc>(newest.id, { ...newest.data(), conversationId: id });
	const preview = await sealPreview(org, message, await openMessage(org, message));
	try {
		await ref.update({ lastMessageAt: newest.data().createdAt, revision: FieldValue.increment(1), preview }, { lastUpdateTime: updateTime });
		return 'done';
	} catch (error) {
		if (hasCode(error, GrpcStatus.FAILED_PRECONDITION)) return 'outrun';
		throw error;
	}
}

/**
 * Brings a conversation up to a message whose send left it alone. Each change of a conversation is sent whole to every connected
 * participant, so in a large room a burst of messages shares one.
 */
export async function announceLatest({ org, conversation, message }: MessageCreated): Promise<void> {
	if (conversation.lastMessageAt >= message.createdAt) return;
	await delay(clamp(conversation.lastMessageAt + ANNOUNCE_EVERY_MS - Date.now(), 0, ANNOUNCE_EVERY_MS));

	for (;;) {
		const snapshot = await org.conversations.doc(conversation.id).get();
		const announcedUpTo = snapshot.data()?.lastMessageAt.toMillis() ?? Infinity;
		if (announcedUpTo >= message.createdAt || (await showNewestMessage(org, snapshot)) === 'done') return;
	}
}
