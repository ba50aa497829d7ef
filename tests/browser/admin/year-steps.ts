import { DAY_MS } from '@bim/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { PASSWORD, setPasswordFromMail } from '../../support/mail';
import { addColleague, newEmail, newOrganisation, sendText, signIn } from '../../support/people';
import { expect, test } from '../support/fixtures';
import { addMember } from './admin-surface';

const daysAgo = (days) => Timestamp.fromMillis(Date.now() - days * DAY_MS);
const dataOf = async (ref) => (await ref.get()).data();

async function sendLongAgo(org, sender, recipient) {
	const chat = await sender.call('direct.open', { memberId: recipient.memberId });
	const { id } = await sendText(sender, chat.id, 'From last spring');
	const ref = org.messages(chat.id).doc(id);
	await ref.update({ createdAt: daysAgo(200) });
	return ref;
}

/** Only a sign-in of the last few minutes is spared the question for the password. */
async function dateSignIns(org, { memberId }, createdAt) {
	const devices = await org.collection('devices').where('memberId', '==', memberId).get();
	await Promise.all(devices.docs.map(({ ref }) => ref.update({ createdAt })));
}

export async function setTheScene() {
	const { org, admin: ada } = await newOrganisation();
	const [ben, cleo] = await Promise.all([addColleague(ada, 'Ben Ito'), addColleague(ada, 'Cleo Marsh')]);
	const [heldMessage, oldMessage] = await Promise.all([sendLongAgo(org, cleo, ada), sendLongAgo(org, ben, ada)]);
	return { org, ada, ben, cleo, heldMessage, oldMessage };
}

export async function setUp(admin, { org }) {
	await test.step('names the organisation, and is told which field is wrong', async () => {
		await admin.goTo('Organisation');
		await admin.type({ 'Organisation name': 'Harbour Group', 'Allowed e-mail domains': 'example.com, not_a_domain' });
		await admin.choose('Time zone', 'Europe/Paris');
		await admin.press('Save');
		await admin.sees('Enter domains such as example.com.');
		await admin.type({ 'Allowed e-mail domains': '@Example.com example.org' });
		await admin.press('Save');
		const saved = { name: 'Harbour Group', timeZone: 'Europe/Paris', allowedDomains: ['example.com', 'example.org'] };
		await admin.sees(/^Saved$/);
		expect(await dataOf(org.ref)).toMatchObject(saved);
	});

	await test.step('creates departments, fills one and merges it', async () => {
		await admin.goTo('Departments');
		for (const name of ['Sales', 'Field sales']) {
			await admin.button('New department').first().click();
			await admin.type({ 'Department name': name });
			await admin.press('Create');
			await expect(admin.row(name)).toContainText('0 members');
		}
		await admin.goTo('Members');
		await admin.onSeveral(['Ben Ito', 'Cleo Marsh'], 'Move');
		await admin.sees('Move 2 members');
		await admin.choose('Department', 'Field sales');
		await admin.press('Move');
		await expect(admin.row('Cleo Marsh')).toContainText('Field sales');

		await admin.goTo('Departments');
		await admin.onRow('Field sales', 'Merge');
		await admin.choose('Merge into', 'Sales');
		await admin.press('Merge');
		await expect(admin.row('Sales')).toContainText('2 members');
		await expect(admin.row('Field sales')).toBeHidden();
	});
}

export async function managePeople(admin, { ben, cleo }) {
	await test.step('promotes a colleague', async () => {
		await admin.open('Members', 'Ben Ito');
		await admin.press('Edit');
		await admin.choose('Role', 'Admin');
		await admin.press('Save');
		await admin.answer('Make Ben Ito an admin?', 'Make admin');
		await admin.sees('Ada Okafor edited Ben Ito: role to admin');
		await ben.call('member.list', {});
	});

	await test.step('signs out a lost phone, and nothing else', async () => {
		const lost = await signIn(cleo.email, { deviceName: 'Lost phone' });
		await admin.open('Members', 'Cleo Marsh');
		await admin.press('Sign out: Lost phone');
		await admin.answer('Sign out Lost phone?', 'Sign out');
		await admin.sees('Ada Okafor signed Cleo Marsh out of Lost phone');
		await expect(lost.call('device.checkIn', {})).rejects.toMatchObject({ reason: 'notActive' });
		await cleo.call('device.checkIn', {});
	});

	const email = newEmail('cleo');
	await test.step('changes an address once its owner agrees', async () => {
		await admin.press('Change e-mail');
		await admin.type({ 'New e-mail': email });
		await admin.press('Change address');
		await admin.sees(`The change of address to ${email} waits for Cleo Marsh`);
		await cleo.call('profile.answerEmailChange', { email, accept: true });
		await admin.open('Members', 'Cleo Marsh');
		await admin.sees(`changed the address of Cleo Marsh to ${email}`);
	});

	await test.step('removes a leaver, and rehires the same person', async () => {
		await admin.press('Remove');
		await admin.answer('Remove Cleo Marsh?', 'Remove');
		await admin.sees('Ada Okafor removed Cleo Marsh');

		await addMember(admin, { email, displayName: 'Cleo Marsh' });
		await admin.answer('Is this the same person?', 'The same person');
		await expect(admin.row('Cleo Marsh')).toContainText('Invited');
		await setPasswordFromMail(email);
		expect((await signIn(email)).memberId).toBe(cleo.memberId);
	});
}

export async function keepRecords(admin, { org, ada, heldMessage, oldMessage }) {
	await test.step('places a legal hold', async () => {
		await admin.open('Members', 'Cleo Marsh');
		await admin.press('Place legal hold');
		await admin.type({ Reason: 'Case 41' });
		await admin.press('Place hold');
		await admin.sees(/Under legal hold since .*: Case 41/);
	});

	await test.step('switches retention on, after its preview and the password', async () => {
		await dateSignIns(org, ada, daysAgo(1));
		await admin.goTo('Security');
		await admin.press('Set a retention period');
		await admin.type({ 'Days to keep messages and media': '90' });
		await admin.press('Review');
		await admin.sees(/1 message and 0 media files will be deleted now.*1 further message/s);
		await admin.answer('Delete all that is older than 90 days?', 'Start deleting');
		await admin.type({ Password: 'a wrong guess' });
		await admin.press('Confirm');
		await admin.sees('That is not your password.');
		expect(await dataOf(oldMessage)).toBeDefined();

		await admin.type({ Password: PASSWORD });
		await admin.press('Confirm');
		await admin.sees('Messages and media are deleted after 90 days.');
		await admin.sees('Finished');
		expect(await dataOf(oldMessage)).toBeUndefined();
		const kept = await org.collection('originals').get();
		expect(kept.docs.map((doc) => doc.get('conversationId'))).toEqual([heldMessage.parent.parent.id]);
	});

	await test.step('tightens a policy and rotates the key', async () => {
		await dateSignIns(org, ada, daysAgo(0));
		await admin.page.getByRole('switch', { name: 'Hide text in pushes' }).click();
		await admin.press('Save policies');
		await expect.poll(async () => (await dataOf(org.ref)).policies).toMatchObject({ hidePushText: true, offlineWipeDays: 30 });
		await admin.press('Rotate key');
		await admin.answer('Rotate the organisation key?', 'Rotate key');
		await admin.sees('Version 2');
		await admin.sees('Everything is under the new key.');
	});

	await test.step('verifies the audit log, also against a checkpoint', async () => {
		await admin.goTo('Audit log');
		await admin.verify('Verify');
		await admin.sees('The log is intact');
		const checkpoint = await admin.shown(/^\d+:\S{20,}$/).textContent();
		await admin.verify('Verify with a checkpoint');
		await admin.sees('Paste the checkpoint');
		await admin.type({ Checkpoint: checkpoint });
		await admin.press('Verify');
		await admin.sees('still reaches your checkpoint');
	});
}

export function findTampering(admin, { org }) {
	return test.step('is told which entry was edited in the database', async () => {
		const [removal] = (await org.collection('audit').where('action', '==', 'member.remove').get()).docs;
		await removal.ref.update({ action: 'member.suspend' });
		await admin.verify('Verify');
		await admin.sees(`entry ${removal.id} was edited`);
	});
}
