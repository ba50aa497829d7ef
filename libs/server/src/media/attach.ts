import type { MessageKind } from '@bim/domain';
import { Refusal } from '@bim/domain';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { Caller } from '../core/subject';
import { mediaIn, mediaRef } from './media-doc';

interface Attachment {
	mediaId: string;
	conversationId: string;
	messageId: string;
	kind: MessageKind;
}

export const notUploaded = () => new Refusal('invalid', 'This is not a finished, unused upload of yours for this purpose.', 'mediaId');

/** Gives an uploaded file to a message. The batch fails if the file has changed hands or been swept since it was read. */
export async function stageAttachment(batch: WriteBatch, caller: Caller, { mediaId, conversationId, messageId, kind }: Attachment): Promise<void> {
	const snapshot = await caller.read(mediaRef(caller.org, mediaId));
	const media = mediaIn(snapshot);
	if (media?.uploadedBy !== caller.actorId || media.conversationId !== conversationId || media.kind !== kind) throw notUploaded();
	if (media.state !== 'uploaded' && media.messageId !== messageId) throw notUploaded();
	batch.update(snapshot.ref, { state: 'attached', messageId, expiresAt: null }, { lastUpdateTime: snapshot.updateTime });
}
