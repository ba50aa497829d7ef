import type { ConversationDoc } from '@bim/domain';
import { DAY_MS, MEDIA_KINDS, SYSTEM_ACTOR_ID, wallClock } from '@bim/domain';
import pMap from 'p-map';
import { stageAudit } from '../audit/stage-audit';
import { commitOnce } from '../core/commit-once';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import { readPage } from '../core/page';
import { countOf } from '../core/read';
import type { Handler } from '../core/subject';
import { latestJob, stageJob } from '../jobs/job';
import { readOrganisation } from '../organisation/read-organisation';
import { heldMemberIds, isConversationHeld } from './held-originals';
import { addUp, expiredMessages, retentionJob } from './purge';

// Messages have no index across conversations, so each conversation is counted by itself.
const MOST_CONVERSATIONS_COUNTED = 2000;
const COUNTS_AT_ONCE = 40;

const firstCursor = (days: number) => ({ startedAt: Date.now(), days, conversations: null });

export const previewRetention: Handler<'retention.preview'> = async ({ org }, { days }) => {
	const before = Date.now() - days * DAY_MS;
	const [heldIds, { docs, next }] = await Promise.all([heldMemberIds(org), readPage(org.conversations, { size: MOST_CONVERSATIONS_COUNTED })]);

	async function tallyOf(conversationId: string, conversation: ConversationDoc) {
		const expired = expiredMessages(org, conversationId, before);
		const messages = await countOf(expired);
		if (messages === 0) return {};
		if (await isConversationHeld(org, heldIds, conversationId, conversation)) return { held: messages };
		return { messages, media: await countOf(expired.where('kind', 'in', MEDIA_KINDS).where('deletedAt', '==', null)) };
	}
	const tallies = await pMap(docs, (doc) => tallyOf(doc.id, doc.data()), { concurrency: COUNTS_AT_ONCE });
	return { ...addUp(tallies), isPartial: next !== null };
};

export const setRetention: Handler<'retention.set'> = (caller, { days }) =>
	firestore().runTransaction(async (transaction) => {
		const { org } = caller;
		const { name, retentionDays } = await readOrganisation(org, transaction);
		transaction.update(org.ref, { retentionDays: days });
		stageAudit(transaction, caller, 'retention.set', org.id, { name, before: { retentionDays }, after: { retentionDays: days } });
		return { jobId: days === null ? null : stageJob(transaction, caller, retentionJob, { cursor: firstCursor(days) }) };
	});

/** The purge that setting a period starts is that day's. Two at once would count the same messages twice. */
export async function startDailyPurge(org: Org): Promise<void> {
	const { retentionDays, timeZone } = await readOrganisation(org);
	if (retentionDays === null) return;
	const today = wallClock(Date.now(), timeZone).date;
	const last = (await latestJob(org, retentionJob.name))?.data();
	if (last && (last.state === 'running' || wallClock(last.createdAt.toMillis(), timeZone).date === today)) return;

	const batch = firestore().batch();
	stageJob(batch, { org, actorId: SYSTEM_ACTOR_ID }, retentionJob, { id: `retention-${today}`, cursor: firstCursor(retentionDays) });
	await commitOnce(batch);
}
