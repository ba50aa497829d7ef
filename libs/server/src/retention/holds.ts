import { LIMITS, Refusal } from '@bim/domain';
import { memoize } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { stageAudit } from '../audit/stage-audit';
import type { Org } from '../core/org';
import { readPage } from '../core/page';
import type { Handler } from '../core/subject';
import type { JobKind } from '../jobs/job';
import { stageJob } from '../jobs/job';
import { deleteMedia } from '../media/delete-media';
import type { ManagedMember } from '../members/access-member';
import { changeMember } from '../members/access-member';
import type { OriginalDoc } from './held-originals';
import { heldMemberIds, holdsOf, isConversationHeld, originalsOf } from './held-originals';

const ORIGINALS_PER_STEP = 200;
const ORIGINALS_AT_ONCE = 20;

async function deleteOriginal(org: Org, id: string, { conversationId, messageId, mediaId }: OriginalDoc): Promise<void> {
	if (mediaId) {
		const message = (await org.messages(conversationId).doc(messageId).get()).data();
		const isStillShown = message?.mediaId === mediaId && !message.deletedAt;
		if (!isStillShown) await deleteMedia(org, mediaId);
	}
	await originalsOf(org).doc(id).delete();
}

/** Deletes the originals that no hold covers any more, which lets the edits, deletions and expiries they were kept from take effect. */
export const holdReleaseJob: JobKind<string | null> = {
	name: 'holdRelease',
	async step({ org, cursor }) {
		const { docs, next } = await readPage(originalsOf(org), { size: ORIGINALS_PER_STEP, cursor });
		const heldIds = await heldMemberIds(org);
		const isHeld = memoize(async (conversationId: string) => {
			const conversation = (await org.conversations.doc(conversationId).get()).data();
			return conversation !== undefined && isConversationHeld(org, heldIds, conversationId, conversation);
		});
		const release = async (id: string, original: OriginalDoc) => {
			if (!(await isHeld(original.conversationId))) await deleteOriginal(org, id, original);
		};
		await pMap(docs, (doc) => release(doc.id, doc.data()), { concurrency: ORIGINALS_AT_ONCE });
		return { cursor: next, state: next ? 'running' : 'done' };
	}
};

export const placeHold: Handler<'hold.place'> = async (caller, { memberId, reason }) => {
	const ref = holdsOf(caller.org).doc(memberId);
	const heldIds = await heldMemberIds(caller.org);
	if (heldIds.add(memberId).size > LIMITS.holds) throw new Refusal('invalid', `At most ${LIMITS.holds} members can be on hold.`, 'memberId');

	const place = async (transaction: Transaction, member: ManagedMember) => {
		const earlier = (await transaction.get(ref)).data();
		transaction.set(ref, { reason, placedAt: earlier?.placedAt ?? FieldValue.serverTimestamp() });
		const change = { before: { onHold: Boolean(earlier) }, after: { onHold: true } };
		stageAudit(transaction, caller, 'hold.place', memberId, { name: member.displayName, reason, ...change });
	};
	return changeMember(caller.org, memberId, place, { evenRemoved: true });
};

export const releaseHold: Handler<'hold.release'> = (caller, { memberId }) => {
	const ref = holdsOf(caller.org).doc(memberId);
	const release = async (transaction: Transaction, member: ManagedMember) => {
		const hold = (await transaction.get(ref)).data();
		if (!hold) return;
		transaction.delete(ref);
		const change = { before: { onHold: true }, after: { onHold: false } };
		stageAudit(transaction, caller, 'hold.release', memberId, { name: member.displayName, reason: hold.reason, ...change });
		stageJob(transaction, caller, holdReleaseJob, { cursor: null });
	};
	return changeMember(caller.org, memberId, release, { evenRemoved: true });
};
