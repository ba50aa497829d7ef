import { DAY_MS } from '@bim/domain';
import { firestore, sweepOrg, verifyAudit } from '@bim/server';
import { Timestamp } from 'firebase-admin/firestore';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { digestOf } from '../../../libs/server/src/audit/links';
import { newOrganisation } from '../../support/people';
import { expectRefusal } from './scene';

const COLLECTIONS = ['audit', 'auditChain', 'auditQueue'];

let org, admin, ids, checkpoint, intact;
const entry = (id) => org.collection('audit').doc(id);
const link = (id) => org.collection('auditChain').doc(id);
const dataOf = async (ref) => (await ref.get()).data();
const untilChained = () => vi.waitUntil(async () => (await org.collection('auditQueue').get()).empty, { timeout: 60_000, interval: 100 });
const readLog = async () => (await Promise.all(COLLECTIONS.map((name) => org.collection(name).get()))).flatMap(({ docs }) => docs);

/** Checks in stretches of two, so that every fault is also met at the edge of one. */
async function faultFound(input = {}) {
	let verdict = await verifyAudit(org, input, 2);
	while (verdict.next) verdict = await verifyAudit(org, { cursor: verdict.next }, 2);
	expect((await admin.call('audit.verify', input)).fault).toEqual(verdict.fault);
	return verdict.fault;
}

beforeAll(async () => {
	({ org, admin } = await newOrganisation());
	for (const name of ['Sales', 'Legal', 'Field']) await admin.call('department.create', { name });
	await admin.call('export.record', { list: 'members', rows: 1 });

	await untilChained();
	ids = (await org.collection('auditChain').orderBy('position').get()).docs.map(({ id }) => id);
	({ checkpoint } = await admin.call('audit.verify', {}));
	intact = await readLog();
});

afterEach(async () => {
	const batch = firestore().batch();
	for (const { ref } of await readLog()) if (!intact.some((doc) => doc.ref.isEqual(ref))) batch.delete(ref);
	for (const doc of intact) batch.set(doc.ref, doc.data());
	await batch.commit();
});

test('an untouched log verifies, against its own checkpoint too', async () => {
	expect(await admin.call('audit.verify', { checkpoint })).toEqual({ checked: 7, fault: null, checkpoint, next: null });
	expect(await faultFound({ checkpoint })).toBeNull();
	await expectRefusal(admin.call('audit.verify', { checkpoint: checkpoint.slice(0, -1) }), 'invalid', { field: 'checkpoint' });
});

test.each([{ actorId: 'someone' }, { 'detail.name': 'Other' }, { at: Timestamp.fromMillis(0) }, { note: 'added' }])(
	'names the first entry edited with %j',
	async (change) => {
		await Promise.all([entry(ids[3]).update(change), entry(ids[5]).update(change)]);
		expect(await faultFound()).toEqual({ kind: 'edited', entryId: ids[3] });
	}
);

test('names an edited entry whose link was made to match', async () => {
	await entry(ids[3]).update({ actorId: 'someone' });
	await link(ids[3]).update({ digest: digestOf(await dataOf(entry(ids[3]))) });
	expect(await faultFound()).toEqual({ kind: 'edited', entryId: ids[3] });
});

test.each([0, 3])('names entry %i when it is removed, with or without its link', async (index) => {
	await entry(ids[index]).delete();
	expect(await faultFound()).toEqual({ kind: 'removed', entryId: ids[index] });
	await link(ids[index]).delete();
	expect(await faultFound()).toEqual({ kind: 'removed', entryId: ids[index] });
});

test.each(['0000forged', 'zzzzforged'])('names the inserted entry %s, with or without a copied link', async (entryId) => {
	await entry(entryId).set(await dataOf(entry(ids[3])));
	await sweepOrg(org);
	expect(await faultFound()).toEqual({ kind: 'inserted', entryId });
	await link(entryId).set(await dataOf(link(ids[3])));
	expect(await faultFound()).toEqual({ kind: 'inserted', entryId });
});

test('does not chain an entry that was dated back and slipped into the queue', async () => {
	const forged = { ...(await dataOf(entry(ids[3]))), at: Timestamp.fromMillis(Date.now() - DAY_MS) };
	await firestore().batch().set(entry('forged'), forged).set(org.collection('auditQueue').doc('forged'), { at: Timestamp.now() }).commit();
	await untilChained();
	expect(await faultFound()).toEqual({ kind: 'inserted', entryId: 'forged' });
});

test('a cut-off tail shows at once, and by the checkpoint when the head was moved back too', async () => {
	await Promise.all([entry(ids[6]).delete(), link(ids[6]).delete()]);
	expect(await faultFound()).toEqual({ kind: 'cutOff', entryId: ids[6] });

	await link('head').update({ length: 6, entryId: ids[5], signature: (await dataOf(link(ids[5]))).signature });
	expect(await faultFound()).toBeNull();
	expect(await faultFound({ checkpoint })).toEqual({ kind: 'cutOff', entryId: null });

	await admin.call('department.create', { name: 'Afterwards' });
	expect(await faultFound({ checkpoint })).toEqual({ kind: 'cutOff', entryId: null });
});

test('a log that was emptied does not verify', async () => {
	await Promise.all((await readLog()).map(({ ref }) => ref.delete()));
	expect(await faultFound()).toEqual({ kind: 'cutOff', entryId: null });
});
