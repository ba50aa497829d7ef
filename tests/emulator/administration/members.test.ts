import { BOT_MEMBER_ID } from '@bim/domain';
import { sweepOrg } from '@bim/server';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeAll, describe, expect, test } from 'vitest';
import { mailsTo, setPasswordFromMail } from '../../support/mail';
import { addColleague, newEmail, newOrganisation, sendText, signIn } from '../../support/people';
import { auditTrail, expectRefusal, invite } from './scene';

let org, admin;
beforeAll(async () => {
	({ org, admin } = await newOrganisation());
});

const detailsOf = ({ memberId }) => admin.call('member.get', { memberId });
const chatsOf = async ({ memberId }) => (await org.conversations.where('memberIds', 'array-contains', memberId).get()).docs.map(({ id }) => id);

async function colleagueWithHistory(details = {}) {
	const member = await addColleague(admin, 'Ben Ito', details);
	const { id: chatId } = await member.call('direct.open', { memberId: admin.memberId });
	await sendText(member, chatId, 'for your eyes');
	return { ...member, chatId };
}

describe('adding', () => {
	test('an address is case-blind, and a second invitation is named a duplicate', async () => {
		const email = newEmail('new.hire');
		const { memberId } = await invite(admin, { email: ` ${email.toUpperCase()} `, departmentName: 'Sales' });
		await setPasswordFromMail(email);
		expect(await signIn(email)).toMatchObject({ memberId });

		await expectRefusal(invite(admin, { email }), 'conflict', { field: 'email', message: expect.stringContaining('duplicate') });
		expect(await auditTrail(admin, { action: 'member.add', targetId: memberId })).toMatchObject([
			{ actorName: 'Ada Okafor', targetName: 'Ivy Novak', detail: { before: null, after: { email, department: 'Sales', status: 'invited' } } }
		]);
	});

	test('of two simultaneous adds of one address, one succeeds', async () => {
		const email = newEmail();
		const outcomes = await Promise.allSettled([invite(admin, { email }), invite(admin, { email })]);
		expect(outcomes.map(({ status, reason }) => reason?.reason ?? status).sort()).toEqual(['conflict', 'fulfilled']);
	});

	test('an invitation can wait, be sent, and be cancelled', async () => {
		const ivy = await invite(admin, { invite: false });
		expect(await mailsTo(ivy.email)).toEqual([]);
		await admin.call('invitation.send', ivy);
		expect(await detailsOf(ivy)).toMatchObject({ invitationSentAt: expect.any(Number) });

		await admin.call('invitation.cancel', ivy);
		await setPasswordFromMail(ivy.email);
		await expectRefusal(signIn(ivy.email), 'notActive');
		await expectRefusal(admin.call('invitation.cancel', admin.identity), 'conflict');
		await expectRefusal(admin.call('invitation.send', admin.identity), 'conflict');
	});
});

describe('status and role', () => {
	test('suspension ends devices and sign-ins until reactivation', async () => {
		const ben = await addColleague(admin);
		await admin.call('member.suspend', ben.identity);
		await expectRefusal(ben.call('device.checkIn', {}), 'notActive');
		await expectRefusal(signIn(ben.email), 'notActive', { message: 'Your account is not active in this organisation.' });

		await admin.call('member.reactivate', ben.identity);
		await expectRefusal(ben.call('device.checkIn', {}), 'notActive');
		await signIn(ben.email);
		expect(await auditTrail(admin, { targetId: ben.memberId })).toMatchObject([
			{ action: 'signin' },
			{ action: 'member.reactivate', detail: { before: { status: 'suspended' }, after: { status: 'active' } } },
			{ action: 'signin.refused', detail: { reason: 'suspended' } },
			{ action: 'member.suspend', detail: { before: { status: 'active' }, after: { status: 'suspended' } } },
			{ action: 'signin' },
			{ action: 'member.add' }
		]);
	});

	test('a bulk change does what it can and names the rest', async () => {
		const ivy = await invite(admin);
		const memberIds = [admin.memberId, ivy.memberId, BOT_MEMBER_ID];
		expect(await admin.call('member.bulk', { memberIds, change: 'suspend' })).toEqual({
			changed: 1,
			refused: [
				{ memberId: BOT_MEMBER_ID, message: 'The bot cannot be changed.' },
				{ memberId: admin.memberId, message: expect.stringContaining('last active admin') }
			]
		});

		const { id: departmentId } = await admin.call('department.create', { name: 'Night shift' });
		await admin.call('member.bulk', { memberIds: [ivy.memberId], change: 'move', departmentId });
		await admin.call('member.bulk', { memberIds, change: 'reactivate' });
		expect(await detailsOf(ivy)).toMatchObject({ status: 'invited', departmentId });
		await expectRefusal(admin.call('member.bulk', { memberIds, change: 'move' }), 'invalid', { field: 'departmentId' });
	});

	test('an edit is audited with only what changed, and a demotion takes effect at once', async () => {
		const cy = await addColleague(admin, 'Cy Dorn', { role: 'admin', departmentName: 'Legal' });
		await admin.call('member.update', { memberId: cy.memberId, displayName: 'Cy Dorn', role: 'member', departmentId: null });
		await expectRefusal(cy.call('member.list', {}), 'forbidden');

		const [{ detail }] = await auditTrail(admin, { action: 'member.update', targetId: cy.memberId });
		expect(detail).toEqual({ name: 'Cy Dorn', before: { role: 'admin', department: 'Legal' }, after: { role: 'member', department: null } });

		await cy.call('profile.update', { displayName: 'Cyrus Öberg' });
		expect((await admin.call('member.list', { search: 'oberg' })).items).toMatchObject([{ id: cy.memberId }]);
	});

	test.each([
		['member.suspend', {}],
		['member.remove', {}],
		['member.update', { role: 'member' }]
	])('%s leaves one active admin, also when two act on each other at once', async (action, change) => {
		const { org: own, admin: first } = await newOrganisation();
		await expectRefusal(first.call(action, { memberId: first.memberId, ...change }), 'conflict');

		const second = await addColleague(first, 'Cy Dorn', { role: 'admin' });
		await Promise.allSettled([first.call(action, { ...second.identity, ...change }), second.call(action, { ...first.identity, ...change })]);
		expect((await own.members.where('role', '==', 'admin').where('status', '==', 'active').get()).size).toBe(1);
	});
});

describe('changing an address', () => {
	test('is immediate for someone who never signed in', async () => {
		const ivy = await invite(admin);
		const email = newEmail();
		expect(await admin.call('member.changeEmail', { ...ivy, email })).toEqual({ pending: false });

		await Promise.all([setPasswordFromMail(ivy.email), setPasswordFromMail(email)]);
		await expectRefusal(signIn(ivy.email), 'notActive');
		expect(await signIn(email)).toMatchObject({ memberId: ivy.memberId });
	});

	test("needs the member's own yes, keeps their id and history, and ends the old address", async () => {
		const ben = await colleagueWithHistory();
		const [unwanted, email] = [newEmail(), newEmail().replace('.com', '.org')];
		const ask = (address) => admin.call('member.changeEmail', { memberId: ben.memberId, email: address });

		expect(await ask(unwanted)).toEqual({ pending: true });
		expect(await mailsTo(unwanted)).toEqual([]);
		await expectRefusal(ben.call('profile.answerEmailChange', { email, accept: true }), 'conflict');
		await ben.call('profile.answerEmailChange', { email: unwanted, accept: false });
		await ask(unwanted);
		await admin.call('member.cancelEmailChange', ben.identity);
		expect(await detailsOf(ben)).toMatchObject({ email: ben.email, pendingEmail: null });

		await ask(email);
		await ben.call('profile.answerEmailChange', { email, accept: true });
		await expectRefusal(ben.call('device.checkIn', {}), 'notActive');
		await expectRefusal(signIn(ben.email), 'notActive');
		await setPasswordFromMail(email);
		expect(await chatsOf(await signIn(email))).toContain(ben.chatId);
		expect(await auditTrail(admin, { action: 'member.changeEmail', targetId: ben.memberId })).toMatchObject([
			{ detail: { before: { email: ben.email }, after: { email } } }
		]);

		// The old password must not open the account of whoever gets the old address next.
		await invite(admin, { email: ben.email });
		await expect(signIn(ben.email)).rejects.toMatchObject({ code: expect.stringMatching(/^auth\//) });
	});

	test("gives no way to void a stranger's password in another organisation", async () => {
		const [{ admin: stranger }, ben] = await Promise.all([newOrganisation(), addColleague(admin)]);
		await admin.call('member.changeEmail', { memberId: ben.memberId, email: stranger.email });
		await ben.call('profile.answerEmailChange', { email: stranger.email, accept: true });
		await admin.call('member.remove', ben.identity);
		await invite(admin, { email: stranger.email, former: 'newPerson' });

		await expect(stranger.call('device.checkIn', {})).resolves.toHaveProperty('now');
		expect(await signIn(stranger.email, { orgId: stranger.orgId })).toMatchObject({ memberId: stranger.memberId });
	});

	test('still needs that yes after a removal and a return', async () => {
		const ben = await addColleague(admin);
		await admin.call('member.remove', ben.identity);
		const change = { memberId: ben.memberId, email: newEmail() };
		await expectRefusal(admin.call('member.changeEmail', change), 'conflict');

		await invite(admin, { email: ben.email, former: 'samePerson' });
		expect(await admin.call('member.changeEmail', change)).toEqual({ pending: true });
	});
});

describe("a leaver's address", () => {
	test('brings the same person back with their history, as a plain member', async () => {
		const ben = await colleagueWithHistory({ role: 'admin' });
		const directChats = await chatsOf(ben);
		const room = await ben.call('room.create', { name: 'Crew', memberIds: [admin.memberId] });
		await admin.call('member.remove', ben.identity);
		expect(await admin.call('room.get', { conversationId: room.id })).toMatchObject({ ownerId: admin.memberId, memberCount: 1 });

		await expectRefusal(invite(admin, { email: ben.email }), 'formerMember');
		await invite(admin, { email: ben.email, role: 'admin', former: 'samePerson' });
		expect(await chatsOf(await signIn(ben.email))).toEqual(directChats);
		expect(await detailsOf(ben)).toMatchObject({ status: 'active', role: 'member' });
	});

	test('shows a new person nothing old, and does not let the leaver in as them', async () => {
		const ben = await colleagueWithHistory();
		await admin.call('member.remove', ben.identity);
		const { memberId } = await invite(admin, { email: ben.email, former: 'newPerson' });
		await expect(signIn(ben.email)).rejects.toMatchObject({ code: expect.stringMatching(/^auth\//) });

		await setPasswordFromMail(ben.email, 'a password of her own');
		const ivy = await signIn(ben.email, { password: 'a password of her own' });
		expect(ivy.memberId).toBe(memberId);
		expect(await chatsOf(ivy)).not.toContain(ben.chatId);
		expect((await org.messages(ben.chatId).get()).size).toBe(1);
		expect(await detailsOf(ben)).toMatchObject({ status: 'removed', email: '' });
	});

	test('the sweep finishes a removal that was cut short', async () => {
		const ivy = await invite(admin);
		await admin.call('room.create', { name: 'Crew', memberIds: [ivy.memberId] });
		await org.members.doc(ivy.memberId).update({ status: 'removed' });
		await org
			.collection('memberRecords')
			.doc(ivy.memberId)
			.update({ leavingSince: Timestamp.fromMillis(0) });

		await sweepOrg(org);
		expect(await chatsOf(ivy)).toEqual([]);
	});
});
