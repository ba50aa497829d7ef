import type { DeliveryView } from '@bim/domain';
import { DAY_MS, SECOND_MS, SYSTEM_ACTOR_ID } from '@bim/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { hash } from 'node:crypto';
import { commitOnce } from '../../core/commit-once';
import { deleteSome } from '../../core/delete-some';
import { firestore, isEmulated } from '../../core/firebase';
import type { Org } from '../../core/org';
import type { JobKind } from '../../jobs/job';
import { jobsOf, stageJob } from '../../jobs/job';
import type { WebhookEvent } from './event-data';
import { dataOf } from './event-data';
import { signedPost } from './signed-post';
import { currentWebhook, webhookRef } from './target';

interface Delivery {
	about: WebhookEvent;
	at: number;
	/** What the last attempt met. */
	outcome: string | null;
}

const KEPT_FOR_MS = 7 * DAY_MS;
const LISTED = 20;
const VIEW_STATES = { running: 'pending', done: 'delivered', failed: 'failed' } as const;

/** The waits before the three retries. Someone trying a receiver on their own machine should not wait minutes. */
const retryWaitsSec = () => (isEmulated() ? [1, 2, 4] : [10, 60, 600]);

export const deliveryJob: JobKind<Delivery> = {
	name: 'delivery',
	async step({ id, org, cursor, counts: { attempts = 0 } }) {
		const target = await currentWebhook(org);
		if (!target) return { cursor: { ...cursor, outcome: 'The webhook was removed' }, state: 'failed' };

		const body = { id, event: cursor.about.event, at: new Date(cursor.at).toISOString(), data: await dataOf(org, cursor.about) };
		const { accepted, outcome } = await signedPost(target, body, { allowLoopback: isEmulated() });
		const attempted = { cursor: { ...cursor, outcome }, counted: { attempts: 1 } };
		if (accepted) return { ...attempted, state: 'done' };

		const waitSec = retryWaitsSec()[attempts];
		return waitSec === undefined ? { ...attempted, state: 'failed' } : { ...attempted, waitMs: waitSec * SECOND_MS };
	}
};

/** The delivery's id comes from the event, so a trigger that repeats delivers nothing more. */
export async function deliver(org: Org, about: WebhookEvent, at: number, batch = firestore().batch()): Promise<string> {
	const id = hash('sha256', JSON.stringify([org.id, about, at])).slice(0, 32);
	stageJob(batch, { org, actorId: SYSTEM_ACTOR_ID }, deliveryJob, { id, cursor: { about, at, outcome: null } });
	await commitOnce(batch);
	return id;
}

/** A trigger can run late, and a receiver must not hear of what happened before it was set up. */
export async function announce(org: Org, about: WebhookEvent, at: number): Promise<void> {
	const webhook = (await webhookRef(org).get()).data();
	if (webhook && at >= webhook.setAt.toMillis()) await deliver(org, about, at);
}

const deliveriesOf = (org: Org) => jobsOf<Delivery>(org).where('kind', '==', deliveryJob.name).orderBy('createdAt', 'desc');

export async function lastDeliveries(org: Org): Promise<DeliveryView[]> {
	const { docs } = await deliveriesOf(org).limit(LISTED).get();
	return docs.map((snapshot) => {
		const { cursor, state, counts, createdAt } = snapshot.data();
		return {
			id: snapshot.id,
			event: cursor.about.event,
			state: VIEW_STATES[state],
			attempts: counts.attempts ?? 0,
			outcome: cursor.outcome,
			createdAt: createdAt.toMillis()
		};
	});
}

export const forgetOldDeliveries = (org: Org) =>
	deleteSome(deliveriesOf(org).where('createdAt', '<', Timestamp.fromMillis(Date.now() - KEPT_FOR_MS)));
