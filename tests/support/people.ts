import { callerOver, connectInMemory, enrolDevice } from '@bim/client';
import { createOrganisation, Org } from '@bim/server';
import { randomUUID } from 'node:crypto';
import { backend } from './backend';
import { PASSWORD, setPasswordFromMail } from './mail';

/** Tests share one emulator and never clear it, so each works in an organisation of its own, with addresses of its own. */
export const newEmail = (name = 'person') => `${name}.${randomUUID().slice(0, 8)}@example.com`;

/** Enrols a new device. The result calls actions with `call(action, input)`. */
export async function signIn(email, { password = PASSWORD, orgId = undefined, deviceName = 'Test device' } = {}) {
	const connection = connectInMemory(backend);
	const identity = await enrolDevice(connection, { email, password }, deviceName, orgId);
	return { ...identity, identity, email, connection, call: callerOver(connection) };
}

/** A new organisation: its documents as the server sees them, and its first admin, signed in. */
export async function newOrganisation({ name = 'Harbour Works', adminName = 'Ada Okafor' } = {}) {
	const adminEmail = newEmail('ada');
	const { orgId } = await createOrganisation({ name, adminEmail, adminName });
	await setPasswordFromMail(adminEmail);
	return { org: new Org(orgId), admin: await signIn(adminEmail) };
}

/** Adds a member, who sets a password and signs in. */
export async function addColleague(admin, displayName = 'Ben Ito', details = {}) {
	const member = { email: newEmail(), displayName, role: 'member', ...details };
	await admin.call('member.add', member);
	await setPasswordFromMail(member.email);
	return signIn(member.email);
}

export function sendText(sender, conversationId, text, details = {}) {
	return sender.call('message.send', { id: randomUUID(), conversationId, kind: 'text', text, ...details });
}
