import { callerOver, connectInMemory, requestPasswordReset } from '@bim/client';
import { BOT_MEMBER_ID, DAY_MS, directConversationId, toLoaded } from '@bim/domain';
import { auth, createOrganisation, newMasterSecret, openMessage, sweepOrg } from '@bim/server';
import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { backend } from '../../support/backend';
import { PASSWORD, setPasswordFromMail } from '../../support/mail';
import { addColleague, newEmail, newOrganisation, signIn } from '../../support/people';
import { auditTrail, expectRefusal, invite } from './scene';

let org, admin;
beforeAll(async () => {
	({ org, admin } = await newOrganisation());
});
afterEach(() => vi.unstubAllEnvs());

describe('first sign-in', () => {
	test('the first admin starts active, with no welcome', async () => {
		expect(await admin.call('member.get', admin.identity)).toMatchObject({ status: 'active', role: 'admin' });
		expect((await org.conversations.where('memberIds', 'array-contains', admin.memberId).get()).size).toBe(0);
	});

	test('no organisation is made under another master secret', async () => {
		vi.stubEnv('BIM_MASTER_SECRET', newMasterSecret());
		await expectRefusal(createOrganisation({ name: 'Other', adminEmail: newEmail(), adminName: 'Olu' }), 'misconfigured');
	});

	test('two devices at once are welcomed once', async () => {
		await admin.call('org.update', { welcomeText: 'Glad you are here.' });
		const { memberId, email } = await invite(admin);
		await setPasswordFromMail(email);
		await Promise.all([signIn(email), signIn(email)]);

		const { docs } = await org.messages(directConversationId(BOT_MEMBER_ID, memberId)).get();
		expect(docs.map((doc) => doc.data())).toMatchObject([{ kind: 'system', senderId: BOT_MEMBER_ID }]);
		expect(await openMessage(org, toLoaded(docs[0].id, docs[0].data()))).toEqual({ text: 'Glad you are here.' });
		expect(await admin.call('member.get', { memberId })).toMatchObject({ status: 'active', lastSignInAt: expect.any(Number) });
		expect(await auditTrail(admin, { actorId: memberId, action: 'signin' })).toHaveLength(2);
	});

	test('a stranger who registered the address first is locked out by the invitation', async () => {
		const email = newEmail();
		const { user } = await createUserWithEmailAndPassword(connectInMemory(backend).auth, email, 'the stranger knows this');
		await expectRefusal(signIn(email, { password: 'the stranger knows this' }), 'notActive');

		await invite(admin, { email });
		await expect(signIn(email, { password: 'the stranger knows this' })).rejects.toMatchObject({ code: expect.stringMatching(/^auth\//) });
		await setPasswordFromMail(email);
		expect((await signIn(email)).connection.auth.currentUser.uid).not.toBe(user.uid);
	});

	test('an unverified address is refused, and that is audited', async () => {
		const { memberId, email } = await invite(admin);
		await auth().updateUser((await auth().getUserByEmail(email)).uid, { password: PASSWORD });

		await expectRefusal(signIn(email), 'emailUnverified');
		expect(await admin.call('member.get', { memberId })).toMatchObject({ status: 'invited' });
		expect(await auditTrail(admin, { actorId: memberId })).toMatchObject([{ action: 'signin.refused', detail: { reason: 'emailUnverified' } }]);
	});

	test('two organisations that add one address at once share its account, and the member picks', async () => {
		const other = await newOrganisation({ name: 'Quay Studio' });
		const email = newEmail();
		const [, there] = await Promise.all([invite(admin, { email }), invite(other.admin, { email })]);
		await setPasswordFromMail(email);

		expect((await signIn(email)).identity.map(({ name }) => name)).toEqual(['Harbour Works', 'Quay Studio']);
		expect(await signIn(email, { orgId: org.id })).toMatchObject({ orgId: org.id });

		// The other organisation, which the member never entered, cannot take their password away.
		await other.admin.call('member.remove', there);
		await invite(other.admin, { email, former: 'newPerson' });
		expect(await signIn(email, { orgId: org.id })).toMatchObject({ orgId: org.id });
	});
});

test('50 simultaneous sign-ins all succeed, and all join the audit chain', async () => {
	const { email, memberId } = await addColleague(admin);
	const connection = connectInMemory(backend);
	await signInWithEmailAndPassword(connection.auth, email, PASSWORD);

	const devices = await Promise.all(range(50).map((index) => callerOver(connection)('device.enrol', { name: `Kiosk ${index}` })));
	expect(new Set(devices.map(({ deviceId }) => deviceId)).size).toBe(50);
	expect(await auditTrail(admin, { actorId: memberId, action: 'signin' })).toHaveLength(51);
	const { length } = await auditTrail(admin);
	await expect.poll(() => admin.call('audit.verify', {})).toMatchObject({ fault: null, checked: length });
});

describe('devices', () => {
	test('a device token cannot enrol another device', async () => {
		await expectRefusal(admin.call('device.enrol', { name: 'Copy' }), 'passwordNeeded');
	});

	test('a member and an admin can sign devices out, and nobody else can', async () => {
		const phone = await addColleague(admin);
		const [laptop, tablet] = await Promise.all(['Laptop', 'Tablet'].map((deviceName) => signIn(phone.email, { deviceName })));
		expect((await phone.call('device.list', {})).items.map(({ name }) => name).sort()).toEqual(['Laptop', 'Tablet', 'Test device']);
		await expectRefusal(phone.call('device.list', { memberId: admin.memberId }), 'forbidden');
		await expectRefusal(phone.call('device.revoke', { deviceId: admin.deviceId }), 'forbidden');

		await admin.call('device.revoke', { deviceId: laptop.deviceId });
		expect(await phone.call('device.revokeAll', {})).toEqual({ count: 1 });
		for (const ended of [laptop, tablet]) await expectRefusal(ended.call('device.checkIn', {}), 'notActive');
		expect((await admin.call('device.list', { memberId: phone.memberId })).items).toMatchObject([{ id: phone.deviceId }]);
	});

	test('a password reset ends older devices, at their check-in or at the next sign-in', async () => {
		const checksIn = await addColleague(admin);
		const { email, memberId } = checksIn;
		const reset = (password) => requestPasswordReset(admin.connection, email).then(() => setPasswordFromMail(email, password));

		await reset('second password');
		await expectRefusal(checksIn.call('device.checkIn', {}), 'notActive');

		await signIn(email, { password: 'second password' });
		await reset('third password');
		const newest = await signIn(email, { password: 'third password' });
		expect((await admin.call('device.list', { memberId })).items).toMatchObject([{ id: newest.deviceId }]);
	});

	test('loading saved emulator data does not look like a password change', async () => {
		const member = await addColleague(admin);
		const { host, auth: port } = backend.emulators;
		const request = (method, body) =>
			fetch(`http://${host}:${port}/identitytoolkit.googleapis.com/v1/projects/${backend.projectId}/accounts:${method}`, {
				method: 'POST',
				headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
				body: JSON.stringify(body)
			}).then((response) => response.json());
		const lookUp = async () => (await request('lookup', { email: [member.email] })).users[0];

		// This is the call with which the emulator imports its accounts at start.
		const saved = await lookUp();
		const reload = () => request('batchCreate', { users: [saved], allowOverwrite: true }).then(lookUp);
		await expect.poll(async () => (await reload()).validSince).not.toBe(saved.validSince);
		expect(await member.call('device.checkIn', {})).toEqual({ now: expect.any(Number) });
	});

	test('a limit on the life of a sign-in reaches the devices that exist', async () => {
		const old = await addColleague(admin);
		await org.devices.doc(old.deviceId).update({ createdAt: Timestamp.fromMillis(Date.now() - 8 * DAY_MS) });
		const lifeOf = async ({ deviceId }) => {
			const { createdAt, expiresAt } = (await org.devices.doc(deviceId).get()).data();
			return expiresAt && Math.round((expiresAt.toMillis() - createdAt.toMillis()) / DAY_MS);
		};

		await admin.call('policy.update', { maxSignInDays: 7 });
		await expectRefusal(old.call('device.checkIn', {}), 'notActive');
		expect([await lifeOf(admin), await lifeOf(await signIn(old.email))]).toEqual([7, 7]);
		await sweepOrg(org);
		expect((await org.devices.doc(old.deviceId).get()).exists).toBe(false);

		await admin.call('policy.update', { maxSignInDays: null, passwordProof: 'kept out of the log' });
		await expect.poll(() => lifeOf(admin)).toBeNull();
		const [{ detail }] = await auditTrail(admin, { action: 'policy.update' });
		expect(detail).toEqual({ name: 'Harbour Works', before: { maxSignInDays: 7 }, after: { maxSignInDays: null } });
	});
});
