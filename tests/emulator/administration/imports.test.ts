import { DAY_MS, importRowsOf, LIMITS, membersCsv, readMemberFile } from '@bim/domain';
import { auth, firestore, sweepOrg } from '@bim/server';
import { chunk, countBy, range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { batchesOf, importJob } from '../../../libs/server/src/imports/import-job';
import { markRepeats } from '../../../libs/server/src/imports/plan';
import { jobsOf, stageJob } from '../../../libs/server/src/jobs/job';
import { mailsTo, setPasswordFromMail } from '../../support/mail';
import { addColleague, newEmail, newOrganisation, signIn } from '../../support/people';
import { auditTrail, endedJob, everyPage, invite, seedMembers } from './scene';

let org, admin;
beforeEach(async () => {
	({ org, admin } = await newOrganisation());
});
afterEach(() => vi.restoreAllMocks());

const rowsOf = (people) =>
	people.map((person, index) => ({ line: index + 2, email: newEmail(), displayName: 'Pat Lee', department: null, role: null, ...person }));
const newRows = (count) => rowsOf(range(count).map(() => ({})));
const run = async (rows) => endedJob(admin, (await admin.call('import.start', { rows, invite: false })).id);

/** An import in steps of five, which some runner holds and has not yet advanced. */
async function heldImport(rows) {
	const steps = chunk(markRepeats(rows), 5);
	const job = { id: 'held', org, actorId: admin.memberId, counts: {}, cursor: { batch: 0, batches: steps.length, invite: true } };
	const ref = jobsOf(org).doc(job.id);
	const batch = firestore().batch();
	steps.forEach((stepRows, index) => batch.create(batchesOf(org, job.id).doc(String(index)), { rows: stepRows }));
	stageJob(batch, job, importJob, { ...job, total: rows.length });
	await batch.update(ref, { dueAt: Timestamp.fromMillis(Date.now() + DAY_MS) }).commit();

	async function resume() {
		await ref.update({ dueAt: Timestamp.fromMillis(0) });
		await sweepOrg(org);
		return endedJob(admin, job.id);
	}
	return { resume, step: (index) => importJob.step({ ...job, cursor: { ...job.cursor, batch: index } }) };
}

test('3,000 rows, some bad, give progress and totals that add up, as the preview said', async () => {
	await admin.call('org.update', { allowedDomains: ['example.com'] });
	const known = range(2700).map((index) => ({ email: newEmail(`p${index}`), displayName: `Person ${index}` }));
	await seedMembers(org, known);
	const rows = rowsOf([
		...range(150).map((index) => ({ department: index % 2 ? 'SALES' : 'Sales' })),
		...known.map((person, index) => (index < 20 ? { ...person, department: 'Legal' } : person)),
		...range(100).map((index) => ({ email: `outsider${index}@example.org` })),
		...known.slice(0, 50).map(({ email }) => ({ email, displayName: 'Said twice' }))
	]);
	const counts = { add: 150, update: 20, skip: 2730, error: 100 };

	const previews = await Promise.all(
		chunk(rows.slice(0, -50), LIMITS.importRowsPerCall).map((some) => admin.call('import.preview', { rows: some }))
	);
	const previewed = previews.flatMap((preview) => preview.rows);
	expect(countBy(previewed, ({ outcome }) => outcome)).toEqual({ ...counts, skip: 2680 });
	expect((await org.departments.get()).size).toBe(0);

	const { id: jobId } = await admin.call('import.start', { rows, invite: false });
	const skipsSeen = new Set();
	const stopWatching = jobsOf(org)
		.doc(jobId)
		.onSnapshot((job) => skipsSeen.add(job.data().counts.skip));
	expect(await endedJob(admin, jobId)).toMatchObject({ state: 'done', total: 3000, counts });
	stopWatching();
	expect(skipsSeen.size).toBeGreaterThan(2);

	expect((await admin.call('import.problems', { jobId })).rows).toEqual(previewed.filter(({ outcome }) => outcome === 'error'));
	expect((await admin.call('department.list', {})).items).toMatchObject([
		{ name: 'Legal', memberCount: 20 },
		{ name: 'Sales', memberCount: 150 }
	]);
	expect(await auditTrail(admin, { action: 'member.add', actorId: admin.memberId })).toHaveLength(150);
	expect(await mailsTo(rows[0].email)).toEqual([]);
	expect((await run(rows.slice(0, 200))).counts).toEqual({ add: 0, update: 0, skip: 200, error: 0 });
}, 240_000);

test('an exported list imports with no change', async () => {
	for (const displayName of ['Zoë', '=1+1', 'Two  spaces']) await invite(admin, { displayName, departmentName: '+Ops', role: 'admin' });
	const csv = membersCsv(await everyPage(admin, 'member.list', {}), (await admin.call('department.list', {})).items);

	const { counts } = await run(importRowsOf(readMemberFile(Buffer.from(csv)).rows));
	expect(counts).toEqual({ add: 0, update: 0, skip: 4, error: 0 });
});

test('a file brings no leaver back, lifts no suspension and cannot demote its importer', async () => {
	const [leaver, suspended] = [await invite(admin), await invite(admin, { role: 'admin', departmentName: 'Sales' })];
	await admin.call('member.remove', leaver);
	await admin.call('member.suspend', suspended);

	const { counts } = await run(rowsOf([{ email: leaver.email }, { email: suspended.email }, { email: admin.email, role: 'member' }]));
	expect(counts).toEqual({ add: 0, update: 1, skip: 0, error: 2 });
	const untouched = { status: 'suspended', role: 'admin', departmentId: expect.any(String) };
	expect(await admin.call('member.get', suspended)).toMatchObject({ displayName: 'Pat Lee', ...untouched });
});

test('an import killed half way adds and invites everyone once', async () => {
	const rows = newRows(15);
	const { step, resume } = await heldImport(rows);

	// One step ends without its result being saved, and the next dies between the members and their accounts.
	await step(0);
	const createUser = vi.spyOn(auth(), 'createUser').mockReturnValue(new Promise(() => {}));
	void step(1);
	await expect.poll(() => createUser.mock.calls.length).toBe(5);
	createUser.mockRestore();

	expect(await resume()).toMatchObject({ state: 'done', counts: { add: 15, update: 0, skip: 0, error: 0 } });
	expect(await auditTrail(admin, { action: 'member.add', actorId: admin.memberId })).toHaveLength(15);
	for (const { email } of rows) expect(await mailsTo(email)).toHaveLength(1);
	await setPasswordFromMail(rows[7].email);
	expect(await signIn(rows[7].email)).toMatchObject({ orgId: org.id });
});

test('an import stops when its importer is demoted', async () => {
	const cy = await addColleague(admin, 'Cy Dorn', { role: 'admin' });
	const { step } = await heldImport(newRows(1));
	await cy.call('member.update', { memberId: admin.memberId, role: 'member' });

	expect(await step(0)).toMatchObject({ state: 'failed' });
	expect((await cy.call('member.list', {})).items).toHaveLength(2);
});

test('a used-up mail quota is shown for each member, who can be invited later', async () => {
	const rows = newRows(2);
	const { step } = await heldImport(rows);
	const quotaError = Response.json({ error: { message: 'QUOTA_EXCEEDED : Exceeded daily quota for resetting password.' } }, { status: 400 });
	vi.spyOn(globalThis, 'fetch').mockResolvedValueOnce(quotaError);

	expect((await step(0)).counted).toMatchObject({ add: 2, uninvited: 1 });
	const reason = expect.stringContaining('quota');
	expect((await admin.call('import.problems', { jobId: 'held' })).rows).toEqual([{ line: 2, email: rows[0].email, outcome: 'add', reason }]);
	const [member] = (await admin.call('member.list', { search: rows[0].email })).items;
	expect(member).toMatchObject({ invitationError: reason, invitationSentAt: null });

	await admin.call('member.bulk', { memberIds: [member.id], change: 'invite' });
	expect(await admin.call('member.get', { memberId: member.id })).toMatchObject({ invitationError: null });
	expect(await mailsTo(member.email)).toHaveLength(1);
});
