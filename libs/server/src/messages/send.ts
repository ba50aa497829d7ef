import type { ActionOutput, MessageBody, MessageKind } from '@bim/domain';
import { bodyOfSend, forwardedBody, MEDIA_KINDS, Refusal } from '@bim/domain';
import { accessConversation, accessWritableConversation, preloadConversation } from '../conversations/access';
import { commitOnce } from '../core/commit-once';
import { firestore } from '../core/firebase';
import type { Caller, Handler } from '../core/subject';
import { stageAttachment } from '../media/attach';
import { copyMedia } from '../media/copy';
import { mediaRef } from '../media/media-doc';
import { loadMessage, requireBody } from './access-message';
import { cancellationRef } from './cancellations';
import { stageMessage } from './stage-message';

interface Destination {
	id: string;
	conversationId: string;
}

interface Content {
	kind: MessageKind;
	body: MessageBody;
}

type Compose = () => Content | Promise<Content>;

const idTaken = () => new Refusal('conflict', 'This message id is taken, or was cancelled.', 'id');

async function store(caller: Caller, { id, conversationId }: Destination, compose: Compose): Promise<void> {
	const { memberIds } = await accessWritableConversation(caller, conversationId);
	const { kind, body } = await compose();
	const batch = firestore().batch();
	await stageMessage(batch, caller.org, { id, conversationId, senderId: caller.actorId, kind, body }, memberIds.length);

	const mediaKind = MEDIA_KINDS.find((candidate) => candidate === kind);
	if (mediaKind && body.mediaId) await stageAttachment(batch, caller, { mediaId: body.mediaId, conversationId, messageId: id, kind: mediaKind });

	// Deletes nothing: the precondition fails the whole batch when the sender has cancelled this id.
	batch.delete(cancellationRef(caller, id), { exists: false });
	await commitOnce(batch);
}

/** Whatever stops a repeat, a taken id or a right since lost, its sender gets the answer that the first attempt earned. */
async function storeOnce(caller: Caller, destination: Destination, compose: Compose): Promise<ActionOutput<'message.send'>> {
	const failure = await store(caller, destination, compose).catch((error: Error) => error);
	const { id, conversationId } = destination;
	const stored = (await caller.org.messages(conversationId).doc(id).get()).data();
	if (stored?.senderId === caller.actorId) return { id, createdAt: stored.createdAt.toMillis() };
	throw failure ?? idTaken();
}

export const sendMessage: Handler<'message.send'> = (caller, send) => storeOnce(caller, send, () => ({ kind: send.kind, body: bodyOfSend(send) }));

sendMessage.preload = (org, send, identity) => [...preloadConversation(org, send, identity), ...(send.mediaId ? [mediaRef(org, send.mediaId)] : [])];

export const forwardMessage: Handler<'message.forward'> = (caller, { id, conversationId, from }) =>
	storeOnce(caller, { id, conversationId }, async () => {
		await accessConversation(caller, from.conversationId);
		const source = await loadMessage(caller.org, from);
		if (source.kind === 'system') throw new Refusal('invalid', 'A system message cannot be forwarded.', 'from.messageId');

		const body = forwardedBody(await requireBody(caller.org, source));
		// A repeat would otherwise copy a whole video before finding out.
		if (body.mediaId && (await caller.org.messages(conversationId).doc(id).get()).exists) throw idTaken();
		const mediaId = body.mediaId && (await copyMedia(caller, body.mediaId, { conversationId }));
		return { kind: source.kind, body: { ...body, mediaId } };
	});

forwardMessage.preload = (org, input, identity) => [...preloadConversation(org, input, identity), org.conversations.doc(input.from.conversationId)];
