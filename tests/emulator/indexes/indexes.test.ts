import { difference, uniqBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { indexesServing, needOf } from './planner';
import { queryLines, recorded, recordServerQueries } from './recorder';
import { tourClient, tourServer } from './tours';

// The emulator answers any query, indexed or not. So the product's own queries are recorded, and held against the index file here.
vi.mock('firebase/firestore', async (importOriginal) => (await import('./recorder')).recordingClientSdk(await importOriginal()));

const file = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

describe("the product's queries", () => {
	let needs;

	beforeAll(async () => {
		// No functions serve this project, so its triggers and jobs are left for the tour to run.
		vi.stubEnv('GCLOUD_PROJECT', `demo-indexes-${randomUUID().slice(0, 8)}`);
		recordServerQueries();
		await tourServer();
		await tourClient();
		needs = uniqBy(recorded.queries.map(needOf), (need) => JSON.stringify(need));
	});

	it('were all made by the tours', () => {
		expect(queryLines().length).toBeGreaterThan(50);
		expect(difference(queryLines(), [...recorded.lines])).toEqual([]);
	});

	it('each have their index', () => {
		expect(needs.filter((need) => !indexesServing(file, need))).toEqual([]);
	});

	it('use every composite index', () => {
		expect(
			difference(
				file.indexes,
				needs.flatMap((need) => indexesServing(file, need))
			)
		).toEqual([]);
	});
});

it.each([
	['an equality with another order', { collection: 'audit', filters: [['actorId', '==']], orders: [['at', false]] }],
	[
		'an equality with a range',
		{
			collection: 'moods',
			filters: [
				['memberId', '=='],
				['date', '<']
			]
		}
	],
	[
		'a field that no merged index has',
		{
			collection: 'audit',
			filters: [
				['actorId', '=='],
				['orgId', '==']
			],
			orders: [['at', true]]
		}
	],
	[
		'two orders',
		{
			collection: 'audit',
			orders: [
				['action', false],
				['at', false]
			]
		}
	],
	[
		'ids against the direction of the order',
		{
			collection: 'audit',
			orders: [
				['at', true],
				['__name__', false]
			]
		}
	],
	['an exempted field', { collection: 'audit', filters: [['detail.name', '==']] }],
	['a collection group', { collection: 'messages', isGroup: true, filters: [['senderId', '==']] }]
])('would find no index for %s', (_what, query) => {
	expect(indexesServing(file, needOf(query))).toBeNull();
});
