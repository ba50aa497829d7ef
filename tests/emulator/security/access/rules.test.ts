import { DAY_MS, moodEntryId, NESTED_COLLECTIONS, ORG_COLLECTIONS } from '@bim/domain';
import { filterAsync, omit, range } from 'es-toolkit';
import { collection, collectionGroup, deleteDoc, deleteField, doc, getDoc, getDocs, query, serverTimestamp, setDoc } from 'firebase/firestore';
import { dirname } from 'node:path/posix';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { CALLERS, NOBODY, setScene } from './callers';
import { COLLECTION_ROWS, utcDate } from './collection-rows';
import { claimsOf, isAllowed, openRulesProject, targetOf } from './rules-project';

const COLLECTIONS = ['accounts', 'orgs', ...ORG_COLLECTIONS, ...Object.values(NESTED_COLLECTIONS).flat()];
const tomorrow = new Date(Date.now() + DAY_MS);
const yesterday = new Date(Date.now() - DAY_MS);

let scene;
let project;

beforeAll(async () => {
	scene = await setScene();
	project = await openRulesProject(scene);
});

afterAll(() => project.close());

const siblingOf = (name, id) => `${dirname(targetOf(scene, name))}/${id}`;
const ownerReads = (path) => isAllowed(getDoc(doc(project.clients.owner, path)));
const ownerMerges = (path, data) => isAllowed(setDoc(doc(project.clients.owner, path), data, { merge: true }));

describe('the matrix', () => {
	it('has a row for every collection', () => {
		expect(Object.keys(COLLECTION_ROWS).sort()).toEqual(COLLECTIONS.toSorted());
	});

	it.each(Object.entries(COLLECTION_ROWS))('holds for %s', async (name, row) => {
		const path = targetOf(scene, name);
		const stored = project.server.doc(path);
		const seed = (await stored.get()).data() ?? { memberId: scene.owner.memberId };
		const written = row.valid?.(scene) ?? { memberId: scene.owner.memberId, role: 'admin', plan: 'paid' };
		const filters = row.filter ? [row.filter(scene)] : [];
		const whoMay = (attempt) => filterAsync(CALLERS, (caller) => isAllowed(attempt(project.clients[caller])));
		const write = (client) => setDoc(doc(client, path), written, { merge: !row.create });

		await stored.delete();
		const create = await whoMay(write);
		await stored.set(seed);
		const found = {
			create,
			get: await whoMay((client) => getDoc(doc(client, path))),
			list: await whoMay((client) => getDocs(query(collection(client, dirname(path)), ...filters))),
			update: await whoMay(write),
			delete: await whoMay((client) => deleteDoc(doc(client, path)))
		};

		expect(found).toEqual({ get: NOBODY, list: NOBODY, create: NOBODY, update: NOBODY, delete: NOBODY, ...omit(row, ['id', 'filter', 'valid']) });
		expect(await isAllowed(getDocs(collectionGroup(project.clients.admin, name)))).toBe(false);
		if (row.filter) expect(await whoMay((client) => getDocs(collection(client, dirname(path))))).toEqual(NOBODY);
	});
});

describe('a document that does not exist', () => {
	it.each(['settings', 'moods', 'emailChanges'])('is reported to its owner alone in %s', async (name) => {
		await project.server.doc(targetOf(scene, name)).delete();
		expect(await ownerReads(targetOf(scene, name))).toBe(true);
		expect(await isAllowed(getDoc(doc(project.clients.admin, targetOf(scene, name))))).toBe(false);
	});

	it.each(['conversations', 'participants', 'devices', 'inbox'])("is refused like someone else's in %s", async (name) => {
		expect(await ownerReads(siblingOf(name, 'missing'))).toBe(false);
	});

	it('is reported to the device that it stood for', async () => {
		const own = await getDoc(doc(project.clients.revokedDevice, siblingOf('devices', scene.revokedDevice.deviceId)));
		expect(own.exists()).toBe(false);
	});
});

describe('a device token', () => {
	const reachOf = (client) => Promise.all(['orgs', 'devices'].map((name) => isAllowed(getDoc(doc(client, targetOf(scene, name))))));

	it.each(['sub', 'memberId', 'orgId'])("is worthless when its %s is not the device's", async (claim) => {
		expect(await reachOf(project.withClaims({ ...claimsOf(scene.tokens.owner), user_id: undefined, [claim]: 'other' }))).toEqual([false, false]);
	});

	it('works until its sign-in expires', async () => {
		const device = project.server.doc(targetOf(scene, 'devices'));
		await device.update({ expiresAt: yesterday });
		expect(await reachOf(project.clients.owner)).toEqual([false, false]);
		await device.update({ expiresAt: tomorrow });
		expect(await reachOf(project.clients.owner)).toEqual([true, true]);
	});
});

describe("an owner's write", () => {
	async function isAcceptedWith(name, change) {
		const data = { ...COLLECTION_ROWS[name].valid(scene), ...change };
		const path = name === 'moods' ? siblingOf(name, moodEntryId(scene.owner.memberId, data.date)) : targetOf(scene, name);
		if (COLLECTION_ROWS[name].create) await project.server.doc(path).delete();
		return ownerMerges(path, data);
	}

	it.each([
		['settings', { notifyMode: 'mentionsDirect', quietStart: '22:00', quietEnd: '07:00', timeZone: 'America/Port-au-Prince' }],
		['moods', { score: 1 }],
		['presence', { leases: {} }],
		['participants', { lastReadAt: yesterday }],
		['signals', { readAt: null, typingAt: null }]
	])('to %s may hold %j', async (name, change) => {
		expect(await isAcceptedWith(name, change)).toBe(true);
	});

	const REFUSED = {
		settings: [
			{ role: 'admin' },
			{ sendReceipts: deleteField() },
			{ notifyMode: 'loud' },
			{ quietStart: '24:00' },
			{ quietEnd: 700 },
			{ timeZone: 'x'.repeat(65) },
			{ sendReceipts: 'yes' }
		],
		moods: [
			{ note: 'tired' },
			{ memberId: 'other' },
			{ date: utcDate(-2) },
			{ date: utcDate(2) },
			{ date: `${utcDate()}x` },
			{ score: 0 },
			{ score: 6 },
			{ score: 2.5 }
		],
		presence: [{ status: 'away' }, { lastSeenAt: tomorrow }, { leases: 'all' }, { leases: { otherDevice: serverTimestamp() } }],
		participants: [
			{ memberId: 'other' },
			{ conversationId: 'other' },
			{ joinedAt: yesterday },
			{ lastReadAt: tomorrow },
			{ lastReadAt: 0 },
			{ updatedAt: tomorrow },
			{ muted: 'yes' },
			{ pinned: 1 }
		],
		signals: [{ text: 'hello' }, { readAt: tomorrow }, { typingAt: tomorrow }]
	};

	it.each(Object.entries(REFUSED).flatMap(([name, changes]) => changes.map((change) => [name, change])))(
		'to %s may not hold %j',
		async (name, change) => {
			expect(await isAcceptedWith(name, change)).toBe(false);
		}
	);

	it('cannot give a second mood under another id', async () => {
		expect(await ownerMerges(siblingOf('moods', 'again'), COLLECTION_ROWS.moods.valid(scene))).toBe(false);
	});

	it('may leave an earlier typing mark as it is', async () => {
		await project.server.doc(targetOf(scene, 'signals')).set({ typingAt: yesterday });
		expect(await ownerMerges(targetOf(scene, 'signals'), { readAt: yesterday })).toBe(true);
	});

	it("may drop other devices' leases, but neither post-date its own nor pile them up", async () => {
		const path = targetOf(scene, 'presence');
		const renew = (at, others = {}) => ownerMerges(path, { lastSeenAt: serverTimestamp(), leases: { [scene.owner.deviceId]: at, ...others } });
		await project.server.doc(path).set({ leases: Object.fromEntries(range(100).map((device) => [`device${device}`, yesterday])) });

		expect(await renew(serverTimestamp())).toBe(false);
		expect(await renew(serverTimestamp(), { device0: deleteField() })).toBe(true);
		expect(await renew(tomorrow)).toBe(false);
	});
});

it('has by now evaluated every expression of the rules, and seen every condition both hold and fail', async () => {
	const expressions = await project.expressions();
	const sourcesOf = (isWanting) => expressions.filter(({ values }) => isWanting(values)).map(({ source }) => source);

	expect(expressions.length).toBeGreaterThan(300);
	expect(sourcesOf((values) => values.every((value) => 'undefined' in value || value.boolValue === false))).toEqual([]);
	expect(sourcesOf((values) => values.every((value) => value.boolValue === true))).toEqual([]);
});
