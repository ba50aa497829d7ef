import type { MessageKind } from '@bim/domain';
import { avatarMediaId, avatarUrlOf, Refusal } from '@bim/domain';
import type { WriteBatch } from 'firebase-admin/firestore';
import { firestore } from '../core/firebase';
import type { Caller, Handler } from '../core/subject';
import { stageMemberChange } from '../members/member-documents';
import { stageMediaDeletion } from './delete-media';
import { mediaIn, mediaRef } from './media-doc';

interface Attachment {
	mediaId: string;
	conversationId: string;
	messageId: string;
	kind: MessageKind;
}

const notUploaded = () => new Refusal('invalid', 'This is not a finished, unused upload of yours for this purpose.', 'mediaId');

/** Gives an uploaded file to a message. The batch fails if the file has changed hands or been swept since it was read. */
export async function stageAttachment(batch: WriteBatch, caller: Caller, { mediaId, conversationId, messageId, kind }: Attachment): Promise<void> {
	const snapshot = await caller.read(mediaRef(caller.org, mediaId));
	const media = mediaIn(snapshot);
	if (media?.uploadedBy !== caller.actorId || media.conversationId !== conversationId || media.kind !== kind) throw notUploaded();
	if (media.state !== 'uploaded' && media.messageId !== messageId) throw notUploaded();
	batch.update(snapshot.ref, { state: 'attached', messageId, expiresAt: null }, { lastUpdateTime: snapshot.updateTime });
}

export const setAvatar: Handler<'profile.setAvatar'> = ({ org, actorId, member }, { mediaId }) =>
	firestore().runTransaction(async (transaction) => {
		const previousUrl = (await transaction.get(org.members.doc(actorId))).data()?.avatarUrl;
		const avatarUrl = mediaId && avatarUrlOf(mediaId);
		if (avatarUrl === previousUrl) return;

		if (mediaId) {
			const media = mediaIn(await transaction.get(mediaRef(org, mediaId)));
			if (media?.uploadedBy !== actorId || media.kind !== 'avatar' || media.state !== 'uploaded') throw notUploaded();
			transaction.update(mediaRef(org, mediaId), { state: 'attached', expiresAt: null });
		}
		if (previousUrl) stageMediaDeletion(transaction, org, avatarMediaId(previousUrl));
		stageMemberChange(transaction, org, actorId, member, { avatarUrl });
	});
