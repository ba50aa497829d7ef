import { directConversationId, forbidden, readOnlyReasonOf, Refusal } from '@bim/domain';
import { commitOnce } from '../core/commit-once';
import { firestore } from '../core/firebase';
import type { Handler } from '../core/subject';
import { readOnly } from './access';
import { stageConversation } from './stage-conversation';

export const openDirect: Handler<'direct.open'> = async (caller, { memberId }) => {
	const { org, actorId } = caller;
	if (memberId === actorId) throw new Refusal('invalid', 'Choose a colleague other than yourself.', 'memberId');
	const id = directConversationId(actorId, memberId);
	if ((await caller.read(org.conversations.doc(id))).exists) return { id };

	const partner = (await caller.read(org.members.doc(memberId))).data();
	if (!partner) throw forbidden();
	const reason = readOnlyReasonOf({ archived: false }, partner.status);
	if (reason) throw readOnly(reason);

	const batch = firestore().batch();
	stageConversation(batch, org, id, { type: 'direct', memberIds: [actorId, memberId] });
	await commitOnce(batch);
	return { id };
};

openDirect.preload = (org, { memberId }, identity) => [
	org.members.doc(memberId),
	org.conversations.doc(directConversationId(identity.memberId, memberId))
];
