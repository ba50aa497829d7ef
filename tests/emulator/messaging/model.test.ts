import { firestore } from '@bim/server';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CONVERSATIONS, DEVICES, World } from './world';

/** `BIM_MODEL_MESSAGES=10000` makes this the long run. */
const MESSAGES = Number(process.env.BIM_MODEL_MESSAGES ?? 40);
const FIRST_SEED = Number(process.env.BIM_MODEL_SEED ?? 1);
const IS_LONG_RUN = 'BIM_MODEL_MESSAGES' in process.env;
const [STORIES_AT_ONCE, LONGEST_BURST] = IS_LONG_RUN ? [3, 30] : [1, 5];
const LIMITS_OF_RUN = { timeout: 180_000 + MESSAGES * 1000, ...(IS_LONG_RUN && { retry: 0 }) };

const device = fc.nat(DEVICES - 1);
const conversation = fc.nat(CONVERSATIONS - 1);
const faults = fc.array(fc.constantFrom('dropRequest', 'dropRequest', 'loseReply', 'slow'), { minLength: 1, maxLength: 4 });
const step = (weight, name, ...args) => ({ weight, arbitrary: fc.tuple(fc.constant(name), ...args) });

const anyStep = fc.oneof(
	step(12, 'send', device, conversation, fc.integer({ min: 1, max: LONGEST_BURST })),
	step(3, 'read', device, conversation),
	step(3, 'misbehave', device, faults),
	step(2, 'goOffline', device),
	step(4, 'goOnline', device),
	step(2, 'restart', device, fc.boolean()),
	step(2, 'look', device, conversation),
	step(1, 'cancel', device),
	step(1, 'retry', device),
	step(4, 'pause', fc.integer({ min: 1, max: 300 }))
);
const stretch = fc.array(anyStep, { minLength: 30, maxLength: 45 });

it('loses, doubles and reorders nothing, and keeps every badge right, on a bad network', LIMITS_OF_RUN, async () => {
	const totals = { messages: 0, checkedMessages: 0, cancelled: 0, failed: 0, faults: 0, offlineSpells: 0, restarts: 0, checks: 0 };

	const holdsThrough = fc.asyncProperty(fc.noBias(fc.tuple(stretch, stretch)), async (stretches) => {
		const world = await World.create(totals);
		try {
			for (const steps of stretches) {
				for (const [name, ...args] of steps) await world[name](...args);
				await world.settleAndCheck();
			}
			totals.checkedMessages += world.written.length;
			if (IS_LONG_RUN) process.stdout.write(`${JSON.stringify(totals)}\n`);
		} finally {
			await world.close();
			// The emulator's queries slow down with every message that it holds.
			await firestore().recursiveDelete(world.org.conversations);
		}
	});
	// A story depends on timing as well as on its steps, so shrinking one would mislead.
	let seed = FIRST_SEED;
	async function playStories() {
		while (totals.messages < MESSAGES) await fc.assert(holdsThrough, { seed: seed++, numRuns: 1, endOnFailure: true });
	}
	await Promise.all(Array.from({ length: STORIES_AT_ONCE }, playStories));

	expect(Math.min(totals.faults, totals.offlineSpells, totals.restarts)).toBeGreaterThan(0);
});
