import type { Call, Connection } from '@bim/client';
import { callerOver, connectInMemory, disconnect, enrolDevice } from '@bim/client';
import type { BackendConfig, Identity } from '@bim/domain';
import { createOrganisation, isEmulated } from '@bim/server';
import { randomUUID } from 'node:crypto';
import { setPassword, unusedMails } from '../emulators/control';
import type { Person } from './company';
import { COMPANY_NAME, DEMO_PASSWORD, emailOf, EVERYONE, NEW_STARTER, STAFF } from './company';
import type { Line, Script } from './conversations';
import { CONVERSATIONS } from './conversations';

type EmulatedBackend = Required<BackendConfig>;
type Device = Identity & { connection: Connection; call: Call };
type Cast = Record<Person, Device>;

async function acceptInvitation(backend: EmulatedBackend, email: string): Promise<Device> {
	const invitation = (await unusedMails(backend.emulators)).findLast((mail) => mail.email === email);
	if (!invitation) throw new Error(`No invitation reached ${email}.`);
	await setPassword(backend.emulators, invitation, DEMO_PASSWORD);

	const connection = connectInMemory(backend);
	const identity = await enrolDevice(connection, { email, password: DEMO_PASSWORD }, 'Demo set-up');
	if (Array.isArray(identity)) throw new Error('The demo organisation exists already.');
	return { ...identity, connection, call: callerOver(connection) };
}

async function hireStaff(backend: EmulatedBackend): Promise<Cast> {
	const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
	await createOrganisation({ name: COMPANY_NAME, adminEmail: emailOf('amara'), adminName: STAFF.amara.displayName, timeZone });
	const amara = await acceptInvitation(backend, emailOf('amara'));
	const department = await amara.call('department.create', { name: STAFF.amara.departmentName });
	await amara.call('member.update', { memberId: amara.memberId, departmentId: department.id });

	const cast = { amara } as Cast;
	for (const person of EVERYONE.slice(1)) {
		await amara.call('member.add', { ...STAFF[person], email: emailOf(person) });
		cast[person] = await acceptInvitation(backend, emailOf(person));
	}
	await amara.call('member.add', NEW_STARTER);
	return cast;
}

async function say(cast: Cast, conversationId: string, line: Line, replyToId?: string): Promise<string> {
	const { from, text, place, reactions = {}, pinned } = line;
	const mentions = EVERYONE.map((person) => ({ memberId: cast[person].memberId, name: STAFF[person].displayName })).filter(({ name }) =>
		text?.includes(`@${name}`)
	);
	const content = place ? ({ kind: 'location', ...place } as const) : ({ kind: 'text', text, mentions } as const);
	const { id: messageId } = await cast[from].call('message.send', { id: randomUUID(), conversationId, replyToId, ...content });

	for (const [emoji, people] of Object.entries(reactions)) {
		for (const person of people) await cast[person].call('message.react', { conversationId, messageId, emoji, on: true });
	}
	if (pinned) await cast[from].call('message.pin', { conversationId, messageId, pinned });
	return messageId;
}

async function play(cast: Cast, { name, description, members: [opener, ...others], lines }: Script): Promise<void> {
	const { call } = cast[opener];
	const memberIds = others.map((person) => cast[person].memberId);
	const { id } = await (name ? call('room.create', { name, description, memberIds }) : call('direct.open', { memberId: memberIds[0] ?? '' }));

	const sentIds: string[] = [];
	for (const line of lines) sentIds.push(await say(cast, id, line, sentIds[line.replyTo ?? -1]));
}

/** Makes the demo organisation through the same actions that people use. Its password is public, so it refuses a real project. */
export async function createDemo({ emulators, ...backend }: BackendConfig): Promise<void> {
	if (!emulators || !isEmulated()) throw new Error('The demo organisation can be made only in the emulators.');

	const cast = await hireStaff({ ...backend, emulators });
	for (const script of CONVERSATIONS) await play(cast, script);
	await Promise.all(Object.values(cast).map(({ connection }) => disconnect(connection)));
}
