import { advanceDueJobs, firestore, Org, stageJob } from '@bim/server';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';

/** A job that counts to five. The deployed functions do not know its kind, so only the test's own runners take it. */
async function countingJob(beforeStep = async (_cursor) => {}) {
	const steps = [];
	const kind = {
		name: 'counting',
		async step({ cursor }) {
			await beforeStep(cursor);
			steps.push(cursor);
			return { cursor: cursor + 1, counted: { numbers: 1 }, state: cursor === 5 ? 'done' : 'running' };
		}
	};
	const org = new Org(randomUUID());
	const batch = firestore().batch();
	const ref = org.collection('jobs').doc(stageJob(batch, { org, actorId: 'system' }, kind, { cursor: 1, total: 5 }));
	await batch.commit();
	return { steps, ref, run: () => advanceDueJobs([kind], org), stored: async () => (await ref.get()).data() };
}

it('lets one of several runners take a job', async () => {
	const { steps, run, stored } = await countingJob();

	await Promise.all([run(), run(), run()]);

	expect(steps).toEqual([1, 2, 3, 4, 5]);
	expect(await stored()).toMatchObject({ state: 'done', counts: { numbers: 5 }, dueAt: null });
});

it("goes on from a stalled runner's cursor once its lease ends, and ignores that runner afterwards", async () => {
	let wake;
	const { ref, run, stored } = await countingJob((cursor) => (cursor === 3 && !wake ? new Promise((resolve) => (wake = resolve)) : undefined));
	const stalled = run();
	await vi.waitFor(() => expect(wake).toBeDefined(), { timeout: 20_000 });

	await run();
	expect(await stored()).toMatchObject({ state: 'running', cursor: 3 });

	await ref.update({ dueAt: Timestamp.fromMillis(0) });
	await run();
	wake();
	await stalled;
	expect(await stored()).toMatchObject({ state: 'done', counts: { numbers: 5 } });
});

it('gives up on a job whose runner dies every time', async () => {
	const neverEnds = vi.fn(() => new Promise(() => {}));
	const { ref, run, stored } = await countingJob(neverEnds);
	for (let deaths = 1; deaths <= 10; deaths++) {
		void run();
		await expect.poll(() => neverEnds.mock.calls.length).toBe(deaths);
		await ref.update({ dueAt: Timestamp.fromMillis(0) });
	}

	await run();

	expect(await stored()).toMatchObject({ state: 'failed', dueAt: null });
});

it('tries a step again after it throws, and logs nothing that the error says', async () => {
	const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
	const { run, stored } = await countingJob(vi.fn().mockRejectedValueOnce(new Error('a private word')));

	await run();

	expect(await stored()).toMatchObject({ state: 'done', error: null, counts: { numbers: 5 } });
	expect(logged).toHaveBeenCalledOnce();
	expect(logged.mock.calls.join()).not.toContain('private');
});
