import { avatarMediaId, avatarUrlOf } from '@bim/domain';
import { firestore } from '../core/firebase';
import type { Handler } from '../core/subject';
import { stageMemberChange } from '../members/member-documents';
import { notUploaded } from './attach';
import { stageMediaDeletion } from './delete-media';
import { mediaIn, mediaRef } from './media-doc';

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
