import * as client from '@bim/client';
import { toLoaded } from '@bim/domain';
import * as server from '@bim/server';
import { noop } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { backend } from '../../support/backend';
import { newEmail, sendText } from '../../support/people';

/** Every way to take one value for each field. */
const combinations = (choices) =>
	Object.entries(choices).reduce((made, [field, values]) => made.flatMap((one) => values.map((value) => ({ ...one, [field]: value }))), [{}]);

const orNone = (value) => [undefined, value];
const DAYS = { from: orNone('2020-01-01'), to: orNone('2120-01-01') };

/** Someone whose actions run in this process, where their queries can be seen. */
async function enrolInProcess(email) {
	const { uid } = await server.auth().getUserByEmail(email);
	const signIn = { uid, email, email_verified: true, auth_time: Date.now() / 1000, firebase: { sign_in_provider: 'password' } };
	const identity = await server.runAction(signIn, { action: 'device.enrol', input: { name: 'Test device' } });
	return { ...identity, call: (action, input) => server.runAction({ uid, ...identity }, { action, input }) };
}

async function tourChat(org, admin, ben) {
	const { id: conversationId } = await admin.call('room.create', { name: 'Launch', memberIds: [ben.memberId] });
	const { id: messageId } = await sendText(admin, conversationId, 'hello');
	await org.conversations.doc(conversationId).update({ lastMessageAt: new Date(0) });
	await server.messageCreated(org, toLoaded(messageId, (await org.messages(conversationId).doc(messageId).get()).data()));
	await server.postToRoom((await admin.call('key.create', { label: 'Builds' })).key, conversationId, Buffer.from('{"text":"hi"}'));

	await ben.call('room.leave', { conversationId });
	await admin.call('hold.place', { memberId: ben.memberId, reason: 'Inquiry' });
	await admin.call('message.delete', { conversationId, messageId });
	for (const ref of [org.conversations.doc(conversationId), org.messages(conversationId).doc(messageId)])
		await ref.update({ createdAt: new Date(0) });
}

async function tourLists(org, admin, { departmentId }) {
	const date = new Date().toISOString().slice(0, 10);
	for (const id of ['one', 'two', 'three']) await server.moodEntryCreated(org, { id, date, score: 3 }, Date.now());

	const INPUTS = {
		'member.list': {
			search: orNone('ben'),
			status: orNone('active'),
			role: orNone('admin'),
			departmentId: orNone(departmentId),
			sort: ['name', 'email', 'createdAt'],
			direction: ['asc', 'desc']
		},
		'audit.list': { actorId: orNone(admin.memberId), action: orNone('signin'), targetId: orNone(admin.memberId), ...DAYS },
		'audit.verify': { checkpoint: [(await admin.call('audit.verify')).checkpoint] },
		'room.list': { search: orNone('launch') },
		'room.search': { search: ['launch'] },
		'job.latest': { kind: ['import'] },
		'dashboard.get': { days: [7] },
		'department.list': {},
		'device.list': {},
		'key.list': {},
		'org.checklist': {},
		'webhook.get': {}
	};
	for (const [action, choices] of Object.entries(INPUTS)) await Promise.all(combinations(choices).map((input) => admin.call(action, input)));
}

/** Has the server make each of its queries, with every combination of filters. */
export async function tourServer() {
	const [adminEmail, email] = [newEmail(), newEmail()];
	const org = new server.Org((await server.createOrganisation({ name: 'Harbour Works', adminEmail, adminName: 'Ada' })).orgId);
	const admin = await enrolInProcess(adminEmail);
	const { id: departmentId } = await admin.call('department.create', { name: 'Design' });
	await server.auth().createUser({ email });
	await admin.call('member.add', { email, displayName: 'Ben', role: 'member', departmentId });
	const ben = await enrolInProcess(email);

	await tourChat(org, admin, ben);
	await tourLists(org, admin, { departmentId });
	for (const days of combinations(DAYS)) {
		const { records } = await server.beginLegalExport({ org, actorId: 'operator' }, { memberId: ben.memberId, reason: 'Inquiry', ...days });
		await Readable.from(records).toArray();
	}
	await Readable.from(server.backUp(org)).toArray();

	await admin.call('department.delete', { departmentId });
	await admin.call('hold.release', { memberId: ben.memberId });
	await admin.call('retention.preview', { days: 1 });
	await admin.call('retention.set', { days: 1 });
	await admin.call('policy.update', { maxSignInDays: 30 });
	await admin.call('encryption.rotate');
	for (const role of ['admin', 'member']) await admin.call('member.update', { memberId: ben.memberId, role });
	await admin.call('member.remove', { memberId: ben.memberId });
	await server.listOrganisations();
	await server.sweep();
}

/** Has the apps' client make each of its queries. */
export async function tourClient() {
	const signedIn = new AbortController();
	const link = { connection: client.connectInMemory(backend), identity: { orgId: 'org', memberId: 'me' }, signal: signedIn.signal };
	const id = randomUUID();

	client.watchDepartments(link, noop);
	client.watchLatestConversations(link, 1, noop);
	client.watchMembers(link, {});
	client.watchParticipants(link, {});
	client.watchLeases(link, [id], noop);
	client.watchMessageChanges(link, id, { since: 0, count: 1 }, noop);
	client.localPushReceiver(link, noop).onReceive(noop);
	client.watchSignals(link, id, undefined, noop);

	await client.fetchConversationPage(link, 1);
	await client.fetchMembers(link, [id]);
	await client.fetchParticipants(link, [id]);
	await client.fetchPinnedParticipants(link);
	for (const searchKey of ['', 'ben']) await client.fetchDirectoryPage(link, searchKey, null);
	for (const towards of ['older', 'newer']) await client.fetchMessagePage(link, id, { towards, count: 1 });
	signedIn.abort();
}
