import { ACTION_NAMES, ACTIONS } from '@bim/domain';
import { SUBJECTS } from '@bim/server';
import { cloneDeepWith, difference, isEqual, omitBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import pMap from 'p-map';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { collectionOf, dumpBelow } from '../../../support/dump';
import { startReceiver } from '../../../support/receiver';
import { ACTION_ROWS } from './action-rows';
import { CALLERS, MEMBERS, setScene } from './callers';
import { callWith } from './http';

const WRITTEN_BY_TRIGGERS = ['statistics', 'auditChain', 'auditQueue', 'jobs', 'inbox', 'rates'];

const rows = Object.entries(ACTION_ROWS).map(([action, [served, makeInput = () => ({}), givesAnything]]) => ({
	action,
	served,
	makeInput,
	givesAnything
}));

/** The same input, naming things that do not exist. */
const namingNothing = (input) =>
	cloneDeepWith(input, (value, field) => {
		if (!/Ids?$/.test(String(field)) || value === null) return undefined;
		return Array.isArray(value) ? value.map(() => randomUUID()) : randomUUID();
	});

/** An answer may repeat the ids that it was asked about. */
const withoutIds = (answer) => cloneDeepWith(answer, (_value, field) => (String(field).endsWith('Id') ? 'id' : undefined));

let scene;

beforeAll(async () => {
	scene = { ...(await setScene()), receiver: await startReceiver() };
	scene.jobId = (await scene.admin.call('import.start', ACTION_ROWS['import.start'][1]())).id;
	await vi.waitUntil(async () => (await scene.admin.call('job.get', { jobId: scene.jobId })).state === 'done', { timeout: 60_000 });
});

afterAll(() => scene.receiver.close());

it('has one row and one handler for every action', () => {
	const names = ACTION_NAMES.toSorted();
	expect(Object.keys(ACTION_ROWS).sort()).toEqual(names);
	expect(SUBJECTS.flatMap(({ handlers = {} }) => Object.keys(handlers)).sort()).toEqual(names);
});

describe('those without access', () => {
	const inputs = {};
	const stored = async () => omitBy(await dumpBelow(scene.org.ref), (_data, path) => WRITTEN_BY_TRIGGERS.includes(collectionOf(path)));
	let storedBefore;

	beforeAll(async () => {
		for (const { action, makeInput } of rows) inputs[action] = await makeInput(scene, 'owner');
		storedBefore = await stored();
	});

	function expectNothingOfOurs(answer) {
		const ourIds = [scene.jobId, ...Object.keys(storedBefore).map((path) => path.split('/').at(-1))].filter((id) => id.length >= 20);
		const text = JSON.stringify(answer);
		expect(answer.status).toBeLessThan(500);
		expect(ourIds.filter((id) => text.includes(id))).toEqual([]);
	}

	it.each(rows)('get nothing from $action, and cannot tell what exists', async ({ action, served, givesAnything }) => {
		const input = inputs[action];
		const missing = namingNothing(input);
		const namesSomething = !isEqual(missing, input);

		async function expectRefused(caller) {
			const answer = await callWith(scene.tokens[caller], action, input);
			const isActive = MEMBERS.includes(caller) || caller === 'otherOrganisation';
			// An action that names nothing acts on the caller's own organisation.
			if (caller === 'otherOrganisation' && !namesSomething) return expectNothingOfOurs(answer);

			if (isActive && givesAnything && answer.status === 200) expect(givesAnything(answer.result), caller).toBe(false);
			else expect(answer.status, caller).toBe(403);
			if (isActive && namesSomething)
				expect(withoutIds(await callWith(scene.tokens[caller], action, missing)), caller).toEqual(withoutIds(answer));
		}
		await pMap(difference(CALLERS, served), expectRefused, { concurrency: 2 });
	});

	it('have changed nothing', async () => {
		expect(await stored()).toEqual(storedBefore);
	});
});

describe('those with access', () => {
	it.each(rows)('are served $action, with no field beyond those declared', async ({ action, served, makeInput, givesAnything = () => true }) => {
		for (const caller of served) {
			const answer = await callWith(scene.tokens[caller], action, await makeInput(scene, caller));
			expect(answer, caller).toEqual({ status: 200, result: ACTIONS[action].output.safeParse(answer.result).data });
			expect(givesAnything(answer.result), caller).toBe(true);
		}
	});
});
