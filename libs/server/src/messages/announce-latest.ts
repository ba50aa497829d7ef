import type { MessageDoc } from '@bim/domain';
import { SECOND_MS, toLoaded } from '@bim/domain';
import { clamp, delay } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import type { Org } from '../core/org';
import type { MessageCreated } from '../core/subject';
import { nullIfUnverified } from '../keys/unverified';
import { retryIfOutrun } from './retry-if-outrun';
import { openMessage, sealPreview } from './seal-message';

const ANNOUNCE_EVERY_MS = SECOND_MS / 2;

/** The precondition keeps the preview from undoing an edit or a deletion, each of which changes the conversation too. */
async function announceUpTo(org: Org, conversationId: string, time: number): Promise<void> {
	const snapshot = await org.conversations.doc(conversationId).get();
	if ((snapshot.data()?.lastMessageAt.toMillis() ?? Infinity) >= time) return;
	const [newest] = (await org.messages(conversationId).orderBy('createdAt', 'desc').limit(1).get()).docs;
	if (!newest) return;

	const message = toLoaded<MessageDoc>(newest.id, { ...newest.data(), conversationId });
	const preview = await sealPreview(org, message, await openMessage(org, message).catch(nullIfUnverified));
	await snapshot.ref.update(
		{ lastMessageAt: newest.data().createdAt, revision: FieldValue.increment(1), preview },
		{ lastUpdateTime: snapshot.updateTime }
	);
}

/**
 * Brings a conversation up to a message whose send left it alone. Each change of a conversation is sent whole to every connected
 * participant, so in a large room a burst of messages shares one.
 */
export async function announceLatest({ org, conversation, message }: MessageCreated): Promise<void> {
	if (conversation.lastMessageAt >= message.createdAt) return;
	await delay(clamp(conversation.lastMessageAt + ANNOUNCE_EVERY_MS - Date.now(), 0, ANNOUNCE_EVERY_MS));
	await retryIfOutrun(() => announceUpTo(org, conversation.id, message.createdAt));
}
