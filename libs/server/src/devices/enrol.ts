import type { MemberDoc } from '@bim/domain';
import { notActive, Refusal, SECOND_MS } from '@bim/domain';
import { sortBy } from 'es-toolkit';
import type { DecodedIdToken, UserRecord } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { stageAudit, writeAudit } from '../audit/stage-audit';
import { auth, firestore } from '../core/firebase';
import { Org } from '../core/org';
import type { Allowance } from '../core/rate-limit';
import { spendAllowance } from '../core/rate-limit';
import { passwordNeeded } from '../core/recent-password';
import type { Actor, Handler } from '../core/subject';
import { accountRef } from '../members/accounts';
import { memberRecordsOf, stageMemberChange } from '../members/member-documents';
import { readOrganisation } from '../organisation/read-organisation';
import { deviceActivityOf, signInExpiry } from './device-documents';
import { endOutdatedDevices, passwordStampOf } from './outdated-devices';
import { stageWelcome } from './welcome';

const SIGN_IN_ALLOWANCE: Allowance = { name: 'sign-ins', perMinute: 200 };

interface Membership extends Actor {
	member: MemberDoc;
}

const addressOf = (token: DecodedIdToken) => token.email?.toLowerCase() ?? '';
const belongsTo = (member: MemberDoc, token: DecodedIdToken) => member.authUserId === token.uid && member.email === addressOf(token);
const mayEnter = ({ status }: MemberDoc) => status === 'invited' || status === 'active';

async function membershipsOf(token: DecodedIdToken, onlyOrgId?: string): Promise<Membership[]> {
	const account = (await accountRef(addressOf(token)).get()).data();
	const places = Object.entries(account?.members ?? {}).filter(([orgId]) => !onlyOrgId || orgId === onlyOrgId);
	const found = await Promise.all(
		places.map(async ([orgId, actorId]) => {
			const org = new Org(orgId);
			const member = (await org.members.doc(actorId).get()).data();
			return member && belongsTo(member, token) ? [{ org, actorId, member }] : [];
		})
	);
	return found.flat();
}

async function auditRefusals(memberships: Membership[], device: string, reason?: string): Promise<void> {
	for (const { member, ...actor } of memberships) {
		await writeAudit(actor, 'signin.refused', actor.actorId, { name: member.displayName, device, reason: reason ?? member.status });
	}
}

/** Null when the member lost their access since they were looked up. */
async function createDevice(membership: Membership, token: DecodedIdToken, user: UserRecord, name: string): Promise<string | null> {
	const { org, actorId: memberId } = membership;
	const device = org.devices.doc();

	return firestore().runTransaction(async (transaction) => {
		const member = (await transaction.get(org.members.doc(memberId))).data();
		if (!member || !belongsTo(member, token) || !mayEnter(member)) return null;
		const organisation = await readOrganisation(org, transaction);

		const activates = member.status === 'invited';
		if (activates) {
			await stageWelcome(transaction, org, organisation, memberId, member);
			stageMemberChange(transaction, org, memberId, member, { status: 'active' });
		}

		const now = FieldValue.serverTimestamp();
		const expiresAt = signInExpiry(Date.now(), organisation.policies);
		transaction.create(device, { memberId, authUserId: token.uid, name, createdAt: now, expiresAt, pushToken: null });
		transaction.create(deviceActivityOf(org).doc(device.id), { memberId, lastUsedAt: now, passwordStamp: passwordStampOf(user) });
		transaction.update(memberRecordsOf(org).doc(memberId), { lastSignInAt: now, invitationError: null, isAddressUntried: false });
		stageAudit(transaction, membership, 'signin', memberId, {
			name: member.displayName,
			device: name,
			...(activates && { before: { status: 'invited' }, after: { status: 'active' } })
		});
		return device.id;
	});
}

async function enrolIn(membership: Membership, token: DecodedIdToken, name: string) {
	const { org, actorId: memberId, member } = membership;
	const refuse = async (reason: string, refusal: Refusal): Promise<never> => {
		await auditRefusals([membership], name, reason);
		throw refusal;
	};

	const user = await endOutdatedDevices(org, memberId, member);
	if (!user) return refuse('accountDisabled', notActive());
	// An ID token stays valid for an hour after the password that earned it was changed.
	if (token.auth_time * SECOND_MS < Date.parse(user.tokensValidAfterTime ?? '')) return refuse('passwordChanged', passwordNeeded());

	const deviceId = await createDevice(membership, token, user, name);
	if (!deviceId) return refuse('suspended', notActive());
	const identity = { orgId: org.id, memberId, deviceId };
	return { token: await auth().createCustomToken(token.uid, identity), ...identity };
}

export const enrol: Handler<'device.enrol'> = async (token, { name, orgId }) => {
	const memberships = await membershipsOf(token, orgId);
	await Promise.all(memberships.map(({ org, actorId }) => spendAllowance(org, actorId, SIGN_IN_ALLOWANCE)));

	const open = memberships.filter(({ member }) => mayEnter(member));
	const [first] = open;
	if (!first) {
		await auditRefusals(memberships, name);
		throw notActive();
	}
	if (!token.email_verified) {
		await auditRefusals(open, name, 'emailUnverified');
		throw new Refusal('emailUnverified', 'Confirm your e-mail address first.');
	}
	if (open.length === 1) return enrolIn(first, token, name);

	const organisations = await Promise.all(open.map(async ({ org }) => ({ id: org.id, name: (await readOrganisation(org)).name })));
	return { organisations: sortBy(organisations, ['name']) };
};
