import type { Loaded, MoodEntryDoc } from '@bim/domain';
import { DAY_MS, MEDIA_KINDS } from '@bim/domain';
import type { WithFieldValue, WriteBatch } from 'firebase-admin/firestore';
import { FieldValue } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { commitOnce } from '../core/commit-once';
import { deleteSome } from '../core/delete-some';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import type { MessageCreated } from '../core/subject';
import type { CountedDoc, DayTotalsDoc, RoomActivityDoc } from './statistics';
import { quarterOf, statisticsOf, utcDateOf } from './statistics';

const SHARDS = 8;
// Cloud Functions gives up on an event after a day.
const REPEATS_END_AFTER_MS = 2 * DAY_MS;

/** A batch that adds to a day's totals, and fails whole when the event has been counted before. */
function countingBatch(org: Org, event: string, totals: WithFieldValue<DayTotalsDoc> & { date: string }): WriteBatch {
	return firestore()
		.batch()
		.create(statisticsOf<CountedDoc>(org).doc(`counted-${event}`), { countedAt: Date.now() })
		.set(statisticsOf<DayTotalsDoc>(org).doc(`day-${totals.date}-${randomInt(SHARDS)}`), totals, { merge: true });
}

export async function countMessage({ org, conversation, message }: MessageCreated): Promise<void> {
	if (message.kind === 'system') return;

	const one = { [quarterOf(message.createdAt)]: FieldValue.increment(1) };
	const isMedia = MEDIA_KINDS.some((kind) => kind === message.kind);
	const totals = { date: utcDateOf(message.createdAt), messages: one, ...(isMedia && { media: one }) };
	const batch = countingBatch(org, `${conversation.id}-${message.id}`, totals);
	if (conversation.type === 'room') {
		const activity = statisticsOf<RoomActivityDoc>(org).doc(`room-${conversation.id}`);
		batch.set(activity, { activeAt: FieldValue.maximum(message.createdAt) }, { merge: true });
	}
	await commitOnce(batch);
}

export async function countMood(org: Org, { id, date, score }: Loaded<MoodEntryDoc>): Promise<void> {
	await commitOnce(countingBatch(org, id, { date, mood: { answers: FieldValue.increment(1), sum: FieldValue.increment(score) } }));
}

export const forgetCountedEvents = (org: Org) => deleteSome(statisticsOf<CountedDoc>(org).where('countedAt', '<', Date.now() - REPEATS_END_AFTER_MS));
