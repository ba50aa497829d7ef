import type { ConversationDoc, MessageDoc } from '@bim/domain';
import { DAY_MS, SYSTEM_ACTOR_ID, toLoaded } from '@bim/domain';
import { sumBy } from 'es-toolkit';
import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import type { Org, Writer } from '../core/org';
import { readPage } from '../core/page';
import { readAll } from '../core/read';
import type { JobKind } from '../jobs/job';
import { deleteMedia, stageMediaDeletion } from '../media/delete-media';
import { readOrganisation } from '../organisation/read-organisation';
import { heldMemberIds, isConversationHeld, stageOriginal } from './held-originals';

interface PurgeCursor {
	startedAt: number;
	days: number;
	conversations: string | null;
}

type Tally = Record<'messages' | 'media' | 'held', number>;
type Expired = QueryDocumentSnapshot<MessageDoc, MessageDoc>[];

const CONVERSATIONS_PER_STEP = 25;
const CONVERSATIONS_AT_ONCE = 5;
// The held copies of this many of the longest messages still fit one write.
const MESSAGES_PER_WRITE = 100;
const FILES_AT_ONCE = 10;

export const expiredMessages = (org: Org, conversationId: string, before: number) =>
	org.messages(conversationId).where('createdAt', '<', Timestamp.fromMillis(before));

export function addUp(tallies: Partial<Tally>[]): Tally {
	const total = (what: keyof Tally) => sumBy(tallies, (tally) => tally[what] ?? 0);
	return { messages: total('messages'), media: total('media'), held: total('held') };
}

function stageRemoval(writer: Writer, org: Org, conversationId: string, { preview, pinnedMessageIds }: ConversationDoc, expired: Expired): void {
	const ids = new Set(expired.map(({ id }) => id));
	for (const { ref } of expired) writer.delete(ref);
	writer.update(org.conversations.doc(conversationId), {
		revision: FieldValue.increment(1),
		pinnedMessageIds: pinnedMessageIds.filter((id) => !ids.has(id)),
		...(preview && ids.has(preview.messageId) && { preview: null })
	});
}

/** Reads the messages again, so that an edit made since they were found is kept too. */
async function stageOriginals(transaction: Transaction, org: Org, expired: Expired): Promise<void> {
	const refs = expired.map(({ ref }) => ref);
	const messages = await readAll(refs, transaction);
	for (const [index, { id }] of refs.entries()) {
		const message = messages[index];
		if (message) await stageOriginal(transaction, org, toLoaded(id, message));
	}
}

/** Deletes the oldest expired messages of a conversation. Held ones leave it too, so a hold does not show, but their originals stay. */
async function purgeSome(org: Org, conversationId: string, before: number): Promise<Partial<Tally>> {
	const { docs: expired } = await expiredMessages(org, conversationId, before).limit(MESSAGES_PER_WRITE).get();
	if (expired.length === 0) return {};
	const mediaIds = expired.flatMap((doc) => doc.data().mediaId ?? []);

	const wasHeld = await firestore().runTransaction(async (transaction) => {
		const conversation = (await transaction.get(org.conversations.doc(conversationId))).data();
		if (!conversation) throw new Error('A conversation is missing.');
		const isHeld = await isConversationHeld(org, await heldMemberIds(org), conversationId, conversation);

		if (isHeld) await stageOriginals(transaction, org, expired);
		else for (const mediaId of mediaIds) stageMediaDeletion(transaction, org, mediaId);
		stageRemoval(transaction, org, conversationId, conversation, expired);
		return isHeld;
	});
	if (wasHeld) return { held: expired.length };

	await pMap(mediaIds, (mediaId) => deleteMedia(org, mediaId), { concurrency: FILES_AT_ONCE });
	return { messages: expired.length, media: mediaIds.length };
}

/** Records what went. A purge that reached its end gives `before`, which tells devices to drop their copies. */
function publishPurge(org: Org, totals: Tally, before = 0): Promise<void> {
	return firestore().runTransaction(async (transaction) => {
		const { name, purgedBefore } = await readOrganisation(org, transaction);
		const publishedBefore = purgedBefore?.toMillis();
		if (before === publishedBefore) return;

		if (before > (publishedBefore ?? 0)) transaction.update(org.ref, { purgedBefore: Timestamp.fromMillis(before) });
		if (Object.values(totals).some(Boolean))
			stageAudit(transaction, { org, actorId: SYSTEM_ACTOR_ID }, 'retention.purge', org.id, { name, ...totals });
	});
}

export const retentionJob: JobKind<PurgeCursor> = {
	name: 'retention',
	async step({ org, cursor, counts }) {
		// A changed period has a job of its own, and switching retention off must stop the deleting at once.
		if ((await readOrganisation(org)).retentionDays !== cursor.days) {
			await publishPurge(org, addUp([counts]));
			return { cursor, state: 'done' };
		}

		const before = cursor.startedAt - cursor.days * DAY_MS;
		const { docs, next } = await readPage(org.conversations.select(), { size: CONVERSATIONS_PER_STEP, cursor: cursor.conversations });
		const purged = await pMap(docs, ({ id }) => purgeSome(org, id, before), { concurrency: CONVERSATIONS_AT_ONCE });
		const counted = addUp(purged);

		if (purged.some(({ messages, held }) => (messages ?? held) === MESSAGES_PER_WRITE)) return { cursor, counted };
		if (next) return { cursor: { ...cursor, conversations: next }, counted };
		await publishPurge(org, addUp([counts, counted]), before);
		return { cursor, counted, state: 'done' };
	}
};
