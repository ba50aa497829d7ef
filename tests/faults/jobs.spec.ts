import { MINUTE_MS } from '@bim/domain';
import { sweepOrg } from '@bim/server';
import { expect } from '@playwright/test';
import { countBy, range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { unusedMails } from '../../tools/emulators/control';
import { inConsole } from '../browser/admin/admin-surface';
import { numbered, seedMessages, twoColleagues } from '../emulator/messaging/scenes';
import { backend } from '../support/backend';
import { newEmail, newOrganisation } from '../support/people';
import { readHistory } from '../support/read-history';
import { test } from './device';
import { countOf, untilThereAre } from './moments';
import { killWorkers } from './workers';

const INTERRUPTED = 'The server was interrupted. Nothing is lost';
const ROWS_PER_STEP = 100;

const jobOf = async (org, kind) => (await org.collection('jobs').where('kind', '==', kind).get()).docs[0];

/** Moves a job's times back, which spares the test the wait for a lease to end. */
async function letMinutesPass(minutes, job) {
	const earlier = (time) => time - minutes * MINUTE_MS;
	const { dueAt, updatedAt, cursor } = (await job.ref.get()).data();
	await job.ref.update({
		dueAt: Timestamp.fromMillis(earlier(dueAt.toMillis())),
		updatedAt: Timestamp.fromMillis(earlier(updatedAt.toMillis())),
		...(cursor.quietSince && { 'cursor.quietSince': earlier(cursor.quietSince) })
	});
}

/** Kills the job's runner and then the console, and sees the reopened console say so. */
async function killBoth(org, kind, laptop) {
	killWorkers('jobCreated');
	await laptop.kill();
	const job = await jobOf(org, kind);
	expect(job.get('state')).toBe('running');

	await letMinutesPass(2, job);
	await laptop.start();
	await inConsole(laptop.page).sees(INTERRUPTED);
	return job;
}

test('the functions and the console are killed in the middle of an import', async ({ installConsole }) => {
	const { org, admin: ada } = await newOrganisation();
	const emails = range(4 * ROWS_PER_STEP).map(() => newEmail('staff'));
	const mailed = async () => (await unusedMails(backend.emulators)).map(({ email }) => email).filter((email) => emails.includes(email));
	const laptop = await installConsole(ada);
	const buffer = Buffer.from(['Name,E-mail', ...emails.map((email, index) => `Staff ${index},${email}`)].join('\n'));
	await inConsole(laptop.page).goTo('Members');
	await laptop.page.getByRole('link', { name: 'Import' }).click();
	await laptop.page.getByLabel('Choose a CSV file').setInputFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
	await inConsole(laptop.page).press(`Import ${emails.length} members`);

	await expect.poll(async () => (await mailed()).length, { intervals: [10] }).toBeGreaterThan(1.3 * ROWS_PER_STEP);
	await killBoth(org, 'import', laptop);
	await sweepOrg(org);

	const report = laptop.page.getByRole('region', { name: 'Latest import' });
	await expect(report).toContainText('Finished');
	await expect(report.getByRole('definition')).toHaveText([String(emails.length), '0', '0', '0']);
	const invited = (await org.members.where('status', '==', 'invited').get()).docs.map((member) => member.data());
	expect(invited.map(({ email }) => email).sort()).toEqual(emails.toSorted());
	expect(invited.filter(({ authUserId }) => !authUserId)).toEqual([]);
	expect(await countOf(org.collection('audit').where('action', '==', 'member.add').where('actorId', '==', ada.memberId))).toBe(emails.length);

	// A mail cannot share a write with its record, so the ten that were on their way may go again.
	const mailsEach = Object.values(countBy(await mailed(), (email) => email));
	expect(mailsEach).toHaveLength(emails.length);
	expect(mailsEach.filter((count) => count > 1).length).toBeLessThanOrEqual(10);
});

test('the functions and the console are killed in the middle of a key rotation', async ({ installConsole }) => {
	const { org, ada, ben, directId } = await twoColleagues();
	await seedMessages(org, directId, ada, numbered(1200));
	const sealedUnder = (version) => org.messages(directId).where('body.keyVersion', '==', version);
	const history = await readHistory(ben);
	const laptop = await installConsole(ada);
	const admin = inConsole(laptop.page);
	await admin.goTo('Security');
	await admin.press('Rotate key');
	await admin.answer('Rotate the organisation key?', 'Rotate key');

	await untilThereAre(100, sealedUnder(2));
	const job = await killBoth(org, 'reseal', laptop);
	expect(await countOf(sealedUnder(1))).toBeGreaterThan(0);
	expect(await readHistory(ben)).toEqual(history);

	await sweepOrg(org);
	await inConsole(laptop.page).sees('Everything is under the new key.');
	await letMinutesPass(15, job);
	await sweepOrg(org);
	await inConsole(laptop.page).sees('Finished');
	expect(await ada.call('encryption.status', {})).toMatchObject({ current: 2, versions: [{ version: 2 }] });
	expect(await countOf(sealedUnder(1))).toBe(0);
	expect(await readHistory(ben)).toEqual(history);
});
