import { randomUUID } from 'node:crypto';
import { newEmail, sendText, signIn } from '../../../support/people';
import { ADMIN, MEMBERS, OWNER, OWNER_OR_ADMIN, PARTICIPANTS } from './callers';

const room = ({ conversationId }) => ({ conversationId });
const ownerId = ({ owner }) => ({ memberId: owner.memberId });
const newPerson = () => ({ email: newEmail(), displayName: 'Tam Reyes', role: 'member' });
const importRows = () => ({ rows: [{ ...newPerson(), line: 2, department: null }], invite: false });
const upload = ({ conversationId }) => ({ id: randomUUID(), conversationId, kind: 'image', mime: 'image/png', sizeBytes: 100 });

const newMember = async ({ admin }) => ({ memberId: (await admin.call('member.add', { ...newPerson(), invite: false })).id });
const newDepartment = async ({ admin }) => ({ departmentId: (await admin.call('department.create', { name: randomUUID() })).id });
const newMessage = async ({ owner, conversationId }) => ({ conversationId, messageId: (await sendText(owner, conversationId, 'hello')).id });

async function newRoom({ owner, participant, exParticipant }) {
	const { id: conversationId } = await owner.call('room.create', { name: 'Spare', memberIds: [participant.memberId, exParticipant.memberId] });
	await exParticipant.call('room.leave', { conversationId });
	return { conversationId };
}

/** An input made by `make`, with more fields. */
const plus = (make, fields) => async (scene) => ({ ...(await make(scene)), ...(typeof fields === 'function' ? await fields(scene) : fields) });

/** An input made by `make`, which the admin has first passed to another action. */
const after =
	(action, make, fields = {}) =>
	async (scene) => {
		const input = await make(scene);
		await scene.admin.call(action, { ...input, ...fields });
		return input;
	};

async function withWebhook({ admin, receiver }) {
	await admin.call('webhook.set', { url: receiver.url });
	return {};
}

async function emailChangeFor(scene, caller) {
	const email = newEmail();
	await scene.admin.call('member.changeEmail', { memberId: scene[caller].memberId, email });
	return { email, accept: false };
}

/**
 * A row: who is served; what makes an input that succeeds for them; and, for an action that leaves things out rather than refuse,
 * whether an answer gave anything.
 */
export const ACTION_ROWS = {
	'device.enrol': [['passwordOnly', 'invited'], ({ org }) => ({ name: 'Laptop', orgId: org.id })],
	'device.checkIn': [MEMBERS],
	'device.list': [OWNER_OR_ADMIN, ownerId],
	'device.revoke': [OWNER_OR_ADMIN, async ({ owner }) => ({ deviceId: (await signIn(owner.email)).deviceId })],
	'device.revokeAll': [OWNER_OR_ADMIN, (scene, caller) => (caller === 'admin' ? newMember(scene) : ownerId(scene))],

	'direct.open': [MEMBERS, newMember],
	'conversation.keys': [PARTICIPANTS, ({ conversationId }) => ({ conversationIds: [conversationId] }), ({ keys }) => Object.keys(keys).length > 0],
	'message.send': [PARTICIPANTS, plus(room, () => ({ id: randomUUID(), kind: 'text', text: 'hi' }))],
	'message.forward': [PARTICIPANTS, plus(room, async (scene) => ({ id: randomUUID(), from: await newMessage(scene) }))],
	'message.edit': [OWNER, plus(newMessage, { text: 'edited' })],
	'message.delete': [OWNER, newMessage],
	'message.cancel': [PARTICIPANTS, plus(room, () => ({ messageId: randomUUID() }))],
	'message.react': [PARTICIPANTS, plus(newMessage, { emoji: '👍', on: true })],
	'message.pin': [PARTICIPANTS, plus(newMessage, { pinned: true })],

	'room.create': [MEMBERS, () => ({ name: 'Notes', memberIds: [] })],
	'room.update': [OWNER_OR_ADMIN, plus(room, { description: 'All about the launch' })],
	'room.addMembers': [OWNER_OR_ADMIN, plus(newRoom, ({ nonParticipant }) => ({ memberIds: [nonParticipant.memberId] }))],
	'room.removeMember': [OWNER_OR_ADMIN, plus(newRoom, ({ participant }) => ({ memberId: participant.memberId }))],
	'room.leave': [PARTICIPANTS, newRoom],
	'room.archive': [OWNER_OR_ADMIN, newRoom],
	'room.unarchive': [OWNER_OR_ADMIN, after('room.archive', newRoom)],
	'room.search': [PARTICIPANTS, () => ({ search: 'launch' }), ({ conversationIds }) => conversationIds.length > 0],
	'room.list': [ADMIN],
	'room.get': [ADMIN, room],
	'room.members': [ADMIN, room],

	'media.begin': [PARTICIPANTS, upload],
	'media.discard': [OWNER, async (scene) => ({ mediaId: (await scene.owner.call('media.begin', upload(scene))).id })],
	'profile.setAvatar': [MEMBERS, () => ({ mediaId: null })],
	'profile.update': [MEMBERS, () => ({ displayName: 'Renamed' })],
	'profile.answerEmailChange': [MEMBERS, emailChangeFor],
	'push.register': [MEMBERS, () => ({ token: randomUUID() })],

	'member.list': [ADMIN],
	'member.get': [ADMIN, ownerId],
	'member.add': [ADMIN, newPerson],
	'member.update': [ADMIN, plus(newMember, { role: 'admin' })],
	'member.changeEmail': [ADMIN, plus(newMember, () => ({ email: newEmail() }))],
	'member.cancelEmailChange': [ADMIN, after('member.changeEmail', ownerId, { email: newEmail() })],
	'member.suspend': [ADMIN, newMember],
	'member.reactivate': [ADMIN, after('member.suspend', newMember)],
	'member.remove': [ADMIN, newMember],
	'member.bulk': [ADMIN, async (scene) => ({ memberIds: [(await newMember(scene)).memberId], change: 'suspend' }), ({ changed }) => changed > 0],
	'invitation.send': [ADMIN, newMember],
	'invitation.cancel': [ADMIN, newMember],

	'department.list': [ADMIN],
	'department.create': [ADMIN, () => ({ name: randomUUID() })],
	'department.rename': [ADMIN, plus(newDepartment, { name: 'Renamed' })],
	'department.merge': [ADMIN, plus(newDepartment, async (scene) => ({ intoId: (await newDepartment(scene)).departmentId }))],
	'department.delete': [ADMIN, newDepartment],

	'import.preview': [ADMIN, importRows],
	'import.start': [ADMIN, importRows],
	'import.problems': [ADMIN, ({ jobId }) => ({ jobId })],
	'job.get': [ADMIN, ({ jobId }) => ({ jobId })],
	'job.latest': [ADMIN, () => ({ kind: 'import' })],

	'org.update': [ADMIN, () => ({ name: 'Renamed' })],
	'org.checklist': [ADMIN],
	'retention.preview': [ADMIN, () => ({ days: 30 })],
	'retention.set': [ADMIN, () => ({ days: 30 })],
	'hold.place': [ADMIN, plus(newMember, { reason: 'Inquiry' })],
	'hold.release': [ADMIN, after('hold.place', newMember, { reason: 'Inquiry' })],
	'policy.update': [ADMIN, () => ({ hidePushText: true })],
	'encryption.status': [ADMIN],
	'encryption.rotate': [ADMIN],

	'audit.list': [ADMIN],
	'audit.verify': [ADMIN],
	'export.record': [ADMIN, () => ({ list: 'members', rows: 1 })],
	'dashboard.get': [ADMIN, () => ({ days: 7 })],

	'key.list': [ADMIN],
	'key.create': [ADMIN, () => ({ label: 'Builds' })],
	'key.revoke': [ADMIN, async ({ admin }) => ({ keyId: (await admin.call('key.create', { label: 'Alerts' })).id })],
	'webhook.get': [ADMIN],
	'webhook.set': [ADMIN, ({ receiver }) => ({ url: receiver.url })],
	'webhook.test': [ADMIN, withWebhook],
	'webhook.remove': [ADMIN, withWebhook]
};
