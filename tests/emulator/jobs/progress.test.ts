import { MINUTE_MS } from '@bim/domain';
import { firestore, stageJob } from '@bim/server';
import { Timestamp } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';
import { newOrganisation } from '../../support/people';

it('reports a job that has gone silent as interrupted, unless it is waiting on purpose', async () => {
	const { org, admin } = await newOrganisation();
	const batch = firestore().batch();
	// No runner knows this kind, so it never moves.
	const jobId = stageJob(batch, { org, actorId: admin.memberId }, { name: 'idle' }, { cursor: 0 });
	await batch.commit();
	async function isInterruptedAfter(change) {
		await org.collection('jobs').doc(jobId).update(change);
		return (await admin.call('job.get', { jobId })).isInterrupted;
	}

	expect(await isInterruptedAfter({ updatedAt: Timestamp.now() })).toBe(false);
	expect(await isInterruptedAfter({ updatedAt: Timestamp.fromMillis(Date.now() - 2 * MINUTE_MS) })).toBe(true);
	expect(await isInterruptedAfter({ phase: 'waiting' })).toBe(false);
});
