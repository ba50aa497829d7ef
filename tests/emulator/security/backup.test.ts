import { requestPasswordReset } from '@bim/client';
import { moodEntryId } from '@bim/domain';
import { auth, backUp, firestore, newMasterSecret, restore } from '@bim/server';
import { cloneDeepWith, omitBy, sumBy } from 'es-toolkit';
import { hash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { bim } from '../../support/bim';
import { canariesIn } from '../../support/canary';
import { collectionOf, dumpBelow } from '../../support/dump';
import { fullOrganisation } from '../../support/full-organisation';
import { setPasswordFromMail } from '../../support/mail';
import { downloadFile } from '../../support/media';
import { addColleague, sendText, signIn } from '../../support/people';
import { readHistory } from '../../support/read-history';
import { startReceiver } from '../../support/receiver';

const NOT_COMPARED = ['orgs', 'devices', 'deviceActivity', 'inbox', 'rates', 'audit', 'auditChain', 'auditQueue'];
const SENT = { byMembers: 11, byIntegrations: 1 };

let folder;
let file;
let receiver;
let scene;
let original;

async function lasting() {
	const documents = omitBy(await dumpBelow(scene.org.ref), (_data, at) => NOT_COMPARED.includes(collectionOf(at)));
	return cloneDeepWith(documents, (value) => (Buffer.isBuffer(value) ? hash('sha256', value) : undefined));
}

const restoreFrom = (lines, options) => restore(() => Readable.from(lines).iterator(), options);

beforeAll(async () => {
	folder = await mkdtemp(path.join(tmpdir(), 'bim-backup-'));
	file = path.join(folder, 'harbour.backup');
	receiver = await startReceiver();
	scene = await fullOrganisation(receiver.url, { videoBytes: 5_000_000 });
});

afterAll(async () => {
	receiver.close();
	await rm(folder, { recursive: true });
});

it('writes a backup that gives nothing away, and only with the right master secret', async () => {
	const { org, ada, ben, content } = scene;
	const date = new Date().toISOString().slice(0, 10);
	for (const memberId of ['one', 'two', 'three']) await org.collection('moods').doc(moodEntryId(memberId, date)).set({ memberId, date, score: 4 });
	await expect.poll(() => ada.call('dashboard.get', { days: 7 })).toMatchObject({ messages: SENT.byMembers + SENT.byIntegrations, mood: 4 });
	await expect
		.poll(async () => (await ada.call('webhook.get', {})).deliveries.filter(({ state }) => state === 'delivered'))
		.toHaveLength(SENT.byMembers);

	const [refused, made] = await Promise.all([
		bim(['backup', 'create', path.join(folder, 'refused'), '--org', org.id], { BIM_MASTER_SECRET: newMasterSecret() }),
		bim(['backup', 'create', file, '--org', org.id])
	]);

	expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('is not the one that this data was sealed under') });
	expect(made).toMatchObject({ exitCode: 0, stderr: '' });
	expect(await readdir(folder)).toEqual([path.basename(file)]);
	expect((await stat(file)).mode & 0o777).toBe(0o600);
	original = { lines: (await readFile(file, 'utf8')).trimEnd().split('\n'), documents: await lasting(), history: await readHistory(ben) };
	expect(canariesIn(original.lines, { ...content, name: 'Harbour Works', address: ben.email })).toEqual([]);
});

it.each([
	['cut short', (lines) => lines.slice(0, -1), /damaged or incomplete/],
	['missing a line', (lines) => lines.toSpliced(3, 1), /damaged or incomplete/],
	['out of order', (lines) => lines.toSpliced(2, 2, lines[3], lines[2]), /damaged or incomplete/],
	['changed', (lines) => lines.with(2, lines[2].replace(/"data":".{8}/, '"data":"AAAAAAAA')), /damaged or incomplete/],
	['relabelled', (lines) => lines.with(0, lines[0].replace(scene.org.id, 'other')), /damaged/],
	['empty', () => [], /not a backup/]
])('refuses a backup that is %s, before it deletes anything', async (_what, spoil, message) => {
	await expect(restoreFrom(spoil(original.lines), { replace: true })).rejects.toThrow(message);
	await expect(scene.ben.call('device.list', {})).resolves.toMatchObject({ items: [{ id: scene.ben.deviceId }] });
});

it('brings back a lost organisation with its accounts and media, and repeats no push, webhook or count', async () => {
	const { org, directId, mediaIds, content } = scene;
	const accounts = await firestore().collection('accounts').where('email', 'in', [scene.ada.email, scene.ben.email]).get();
	await Promise.all([firestore().recursiveDelete(org.ref), ...accounts.docs.map(({ ref }) => ref.delete())]);
	await auth().deleteUser((await auth().getUserByEmail(scene.ben.email)).uid);

	expect(await bim(['backup', 'restore', file], { BIM_MASTER_SECRET: '' })).toMatchObject({
		exitCode: 1,
		stderr: expect.stringContaining('secret is missing')
	});
	expect(await bim(['backup', 'restore', file])).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('Restored Harbour Works') });

	expect(await lasting()).toEqual(original.documents);
	await expect(scene.ada.call('device.list', {})).rejects.toMatchObject({ reason: 'notActive' });
	await requestPasswordReset(scene.ben.connection, scene.ben.email);
	await setPasswordFromMail(scene.ben.email);
	const [ada, ben] = [await signIn(scene.ada.email), await signIn(scene.ben.email)];
	expect(await readHistory(ben)).toEqual(original.history);
	expect(await downloadFile(ben, mediaIds.avatar)).toEqual(content.avatar);
	expect(await ada.call('audit.verify', {})).toMatchObject({ fault: null, next: null });

	// The emulator starts triggers in order, so once this message has had its effects, the restored ones have had their turn.
	const { id } = await sendText(ada, directId, 'after the restore');
	await expect.poll(() => receiver.deliveries.slice(SENT.byMembers).map(({ data }) => data.id)).toEqual([id]);
	await expect.poll(() => ada.call('dashboard.get', { days: 7 })).toMatchObject({ messages: SENT.byMembers + SENT.byIntegrations + 1 });
	const totals = Object.values(await lasting()).filter(({ mood }) => mood);
	expect(sumBy(totals, ({ mood }) => mood.answers)).toBe(3);
	expect((await org.collection('inbox').get()).empty).toBe(true);
});

it('takes a live organisation back to the instant that a backup began, but only when told to replace it', async () => {
	const history = await readHistory(await signIn(scene.ben.email));
	const running = backUp(scene.org);
	const { value: header } = await running.next();
	const later = await addColleague(await signIn(scene.ada.email), 'Later Hire');
	const lines = [header, ...(await Readable.from(running).toArray())];
	await expect(restoreFrom(lines)).rejects.toThrow(/still exists/);

	await restoreFrom(lines, { replace: true });

	await expect(signIn(later.email)).rejects.toMatchObject({ reason: 'notActive' });
	expect(await readHistory(await signIn(scene.ben.email))).toEqual(history);
});
