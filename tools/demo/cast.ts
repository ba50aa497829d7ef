import type { Call, DeviceLink } from '@bim/client';
import { callerOver, connectInMemory, enrolDevice } from '@bim/client';
import type { BackendConfig } from '@bim/domain';
import { createOrganisation } from '@bim/server';
import { setPassword, unusedMails } from '../emulators/control';
import type { Person } from './company';
import { COMPANY_NAME, DEMO_PASSWORD, emailOf, EVERYONE, NEW_STARTER, STAFF } from './company';

export type Device = DeviceLink & { call: Call };
export type Cast = Record<Person, Device>;

/** Creates the company and invites its staff, who each set a password and sign in. */
export async function gatherCast(backend: Required<BackendConfig>, timeZone: string): Promise<Cast> {
	async function acceptInvitation(email: string): Promise<Device> {
		const invitation = (await unusedMails(backend.emulators)).findLast((mail) => mail.email === email);
		if (!invitation) throw new Error(`No invitation reached ${email}.`);
		await setPassword(backend.emulators, invitation, DEMO_PASSWORD);

		const connection = connectInMemory(backend);
		const identity = await enrolDevice(connection, { email, password: DEMO_PASSWORD }, 'Demo set-up');
		if (Array.isArray(identity)) throw new Error('The demo organisation exists already.');
		return { connection, identity, signal: new AbortController().signal, call: callerOver(connection) };
	}

	await createOrganisation({ name: COMPANY_NAME, adminEmail: emailOf('amara'), adminName: STAFF.amara.displayName, timeZone });
	const amara = await acceptInvitation(emailOf('amara'));
	const department = await amara.call('department.create', { name: STAFF.amara.departmentName });
	await amara.call('member.update', { memberId: amara.identity.memberId, departmentId: department.id });

	const cast = { amara } as Cast;
	for (const person of EVERYONE.slice(1)) {
		await amara.call('member.add', { ...STAFF[person], email: emailOf(person) });
		cast[person] = await acceptInvitation(emailOf(person));
	}
	await amara.call('member.add', NEW_STARTER);
	return cast;
}
