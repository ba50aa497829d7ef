import { deviceToken, provePassword } from '@bim/client';
import { backend } from '../../../support/backend';
import { PASSWORD, setPasswordFromMail } from '../../../support/mail';
import { addColleague, newEmail, newOrganisation, signIn } from '../../../support/people';

export const NOBODY = [];
export const OWNER = ['owner'];
export const ADMIN = ['admin'];
export const OWNER_OR_ADMIN = ['owner', 'admin'];
export const PARTICIPANTS = ['participant', 'owner'];
export const MEMBERS = ['nonParticipant', 'exParticipant', 'participant', 'owner', 'admin'];
export const CALLERS = ['signedOut', 'passwordOnly', 'otherOrganisation', 'invited', 'suspended', 'removed', 'revokedDevice', ...MEMBERS];

const passwordToken = (email) => provePassword(backend, { email, password: PASSWORD });

/**
 * An organisation with a room, and an unexpired token for each kind of caller. `owner` owns the room and whatever else is aimed at;
 * `admin` is not in the room. Those who must get nothing are admins and in the room, so that only their own state can stop them.
 */
export async function setScene() {
	const [{ org, admin }, { admin: otherOrganisation }] = await Promise.all([newOrganisation(), newOrganisation({ name: 'Elsewhere' })]);
	const [owner, participant, exParticipant, nonParticipant, suspended, removed, privileged] = await Promise.all([
		...['Owen', 'Pia', 'Xena', 'Noor'].map((name) => addColleague(admin, name)),
		...['Sue', 'Remy', 'Priya'].map((name) => addColleague(admin, name, { role: 'admin' }))
	]);
	const invitedEmail = newEmail();
	const invited = await admin.call('member.add', { email: invitedEmail, displayName: 'Ines', role: 'admin' });
	await setPasswordFromMail(invitedEmail);
	const revokedDevice = await signIn(privileged.email);

	const people = { otherOrganisation, suspended, removed, revokedDevice, nonParticipant, exParticipant, participant, owner, admin };
	const tokens = { signedOut: undefined, passwordOnly: await passwordToken(privileged.email), invited: await passwordToken(invitedEmail) };
	for (const [caller, { connection }] of Object.entries(people)) tokens[caller] = await deviceToken(connection);

	const memberIds = [invited.id, ...[participant, exParticipant, suspended, removed, privileged].map(({ memberId }) => memberId)];
	const { id: conversationId } = await owner.call('room.create', { name: 'Launch', memberIds });
	await exParticipant.call('room.leave', { conversationId });
	await privileged.call('device.revoke', { deviceId: revokedDevice.deviceId });
	await admin.call('member.suspend', { memberId: suspended.memberId });
	await admin.call('member.remove', { memberId: removed.memberId });

	return { org, conversationId, tokens, ...people };
}
