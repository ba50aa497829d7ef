import { DAY_MS } from '@bim/domain';
import { newMasterSecret, Org } from '@bim/server';
import { Timestamp } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { bim } from '../../support/bim';
import { setPasswordFromMail } from '../../support/mail';
import { sampleVoice, sendFile } from '../../support/media';
import { addColleague, newEmail, sendText, signIn } from '../../support/people';
import { scratchFolder } from '../../support/scratch-folder';
import { auditTrail, expectRefusal } from './scene';

// Node's fetch refuses this port without trying it.
const NO_STACK = { FIRESTORE_EMULATOR_HOST: '127.0.0.1:1' };

let org, admin;
beforeAll(async () => {
	const email = newEmail('ada');
	const { stdout } = await bim(['org', 'create', '--name', 'Quay Studio', '--admin-email', email, '--admin-name', 'Ada Okafor', '--json']);
	org = new Org(JSON.parse(stdout).orgId);
	await setPasswordFromMail(email);
	admin = await signIn(email);
});

const failure = (exitCode, cause) => ({ exitCode, stdout: '', stderr: expect.stringMatching(new RegExp(`^error: .*${cause}.*$`)) });

test('org list shows the organisation that org create made', async () => {
	expect((await bim(['org', 'list'])).stdout).toMatch(new RegExp(`${admin.orgId} +Quay Studio`));
});

test('a mistake gets one line and an exit code', async () => {
	expect(await bim(['org', 'create', '--name', 'N', '--admin-name', 'A', '--admin-email', 'nope'])).toMatchObject(failure(2, '--admin-email'));
	expect(await bim(['org', 'list'], NO_STACK)).toMatchObject(failure(1, 'npm start'));
	expect(await bim(['org', 'list', '--project', 'not-a-demo'])).toMatchObject(failure(1, 'points at an emulator'));
});

test('members preview needs no server, and takes a manual mapping', async () => {
	const file = path.join(await scratchFolder(), 'staff.csv');
	await writeFile(file, 'Name;Contact;Unit\nAna Ruiz;Ana@example.com;Sales\n');
	expect(await bim(['members', 'preview', file], NO_STACK)).toMatchObject(failure(1, '--column'));

	const { stdout } = await bim(['members', 'preview', file, '--json', '--column', 'email=contact', '--column', 'department=3'], NO_STACK);
	expect(JSON.parse(stdout)).toEqual({
		rows: [{ line: 2, email: 'ana@example.com', displayName: 'Ana Ruiz', department: 'Sales', role: 'member', outcome: 'add' }]
	});
});

test('members change-email needs no confirmation, and is audited as the operator', async () => {
	const ben = await addColleague(admin);
	const email = newEmail();
	expect(await bim(['members', 'change-email', '--org', org.id, '--member', ben.email, '--email', email])).toMatchObject({ exitCode: 0 });

	await expectRefusal(ben.call('device.checkIn', {}), 'notActive');
	await setPasswordFromMail(email);
	expect(await signIn(email)).toMatchObject({ memberId: ben.memberId });
	expect(await auditTrail(admin, { action: 'member.changeEmail' })).toMatchObject([{ actorName: 'Operator' }]);
});

test("export writes one member's messages and media within the dates, and only with the master secret", async () => {
	const [ben, cy] = [await addColleague(admin), await addColleague(admin, 'Cy Dorn')];
	const { id: chatId } = await ben.call('direct.open', cy.identity);
	const old = await sendText(ben, chatId, 'too early');
	await org
		.messages(chatId)
		.doc(old.id)
		.update({ createdAt: Timestamp.fromMillis(Date.now() - 3 * DAY_MS) });
	await sendText(cy, chatId, 'asked for');
	await sendFile(ben, chatId, sampleVoice());
	await sendText(cy, (await cy.call('direct.open', admin.identity)).id, 'none of their business');

	const out = path.join(await scratchFolder(), 'case-12');
	const from = new Date(Date.now() - DAY_MS).toISOString().slice(0, 10);
	const request = ['export', '--org', org.id, '--member', ben.email, '--reason', 'Case 12', '--from', from, '--out', out];
	expect(await bim(request, { BIM_MASTER_SECRET: newMasterSecret() })).toMatchObject(failure(1, 'master secret'));
	expect(existsSync(out)).toBe(false);
	expect(await bim(request)).toMatchObject({ exitCode: 0 });

	const lines = await readFile(path.join(out, 'messages.jsonl'), 'utf8');
	const records = lines
		.trim()
		.split('\n')
		.map((line) => JSON.parse(line))
		.filter(({ kind }) => kind !== 'system');
	expect(records).toMatchObject([{ sender: { name: 'Cy Dorn' }, body: { text: 'asked for' } }, { kind: 'voice' }]);
	expect((await readFile(path.join(out, records[1].file))).equals(sampleVoice().bytes)).toBe(true);
	expect(JSON.parse(await readFile(path.join(out, 'manifest.json'), 'utf8'))).toMatchObject({
		reason: 'Case 12',
		files: 1,
		sha256: { 'messages.jsonl': createHash('sha256').update(lines).digest('hex') }
	});
	expect((await stat(out)).mode & 0o077).toBe(0);
	expect(await auditTrail(admin, { action: 'export.legal' })).toMatchObject([{ targetId: ben.memberId, detail: { reason: 'Case 12', from } }]);
});

test('audit verify gives a checkpoint, and names an edited entry', async () => {
	await expect.poll(async () => (await org.collection('auditQueue').get()).size).toBe(0);
	const intact = await bim(['audit', 'verify', '--org', org.id]);
	expect(intact).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('intact') });

	const [{ id }] = await auditTrail(admin);
	await org.collection('audit').doc(id).update({ actorId: 'someone' });
	const checked = await bim(['audit', 'verify', '--org', org.id, '--checkpoint', intact.stdout.split('\n').at(-1)]);
	expect(checked).toMatchObject({ exitCode: 3, stdout: expect.stringContaining(`entry ${id} was edited`) });
});
