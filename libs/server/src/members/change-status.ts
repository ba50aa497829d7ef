import type { AuditAction, MemberStatus } from '@bim/domain';
import { MINUTE_MS, Refusal, SYSTEM_ACTOR_ID } from '@bim/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { stageAudit } from '../audit/stage-audit';
import { auth } from '../core/firebase';
import { logFailure } from '../core/log';
import type { Org, Writer } from '../core/org';
import type { Actor } from '../core/subject';
import { memberDevices, stageDeviceEnd } from '../devices/device-documents';
import { leaveAllRooms } from '../rooms/leaving';
import type { ManagedMember } from './access-member';
import { changeMember, requireAnotherAdmin } from './access-member';
import { emailChangesOf, memberRecordsOf, stageMemberChange } from './member-documents';

const DEPARTURES_PER_SWEEP = 20;

function stageStatus(writer: Writer, actor: Actor, action: AuditAction, member: ManagedMember, status: MemberStatus): void {
	stageMemberChange(writer, actor.org, member.id, member, { status });
	stageAudit(writer, actor, action, member.id, { name: member.displayName, before: { status: member.status }, after: { status } });
}

async function stageAccessEnd(transaction: Transaction, actor: Actor, action: AuditAction, member: ManagedMember, status: 'suspended' | 'removed') {
	await requireAnotherAdmin(transaction, actor.org, member, status);
	const devices = await transaction.get(memberDevices(actor.org, member.id));
	for (const { id } of devices.docs) stageDeviceEnd(transaction, actor.org, id);
	stageStatus(transaction, actor, action, member, status);
}

/** Access ended with the devices, so a failure here undoes nothing. Someone who was only invited may be signed in elsewhere. */
async function revokeTokens({ authUserId, knowsPassword, status }: ManagedMember): Promise<void> {
	if (!authUserId || !knowsPassword || status !== 'active') return;
	await auth()
		.revokeRefreshTokens(authUserId)
		.catch((error: unknown) => logFailure('Revoking refresh tokens', error));
}

export async function suspendMember(actor: Actor, memberId: string): Promise<void> {
	const before = await changeMember(actor.org, memberId, async (transaction, member) => {
		if (member.status !== 'suspended') await stageAccessEnd(transaction, actor, 'member.suspend', member, 'suspended');
		return member;
	});
	await revokeTokens(before);
}

export function reactivateMember(actor: Actor, memberId: string): Promise<void> {
	return changeMember(actor.org, memberId, (transaction, member) => {
		if (member.status === 'suspended') stageStatus(transaction, actor, 'member.reactivate', member, member.hasSignedIn ? 'active' : 'invited');
	});
}

async function finishDeparture(actor: Actor, memberId: string): Promise<void> {
	const isStillRemoved = (await actor.org.members.doc(memberId).get()).data()?.status === 'removed';
	if (isStillRemoved) await leaveAllRooms(actor, memberId);
	await memberRecordsOf(actor.org).doc(memberId).update({ leavingSince: null });
}

/** Ends access first. Leaving the rooms follows, and the sweep finishes that if it is cut short. */
export async function removeMember(actor: Actor, memberId: string, action: 'member.remove' | 'invitation.cancel'): Promise<void> {
	const { org } = actor;
	const remove = async (transaction: Transaction, member: ManagedMember) => {
		if (member.status === 'removed') return member;
		if (action === 'invitation.cancel' && member.status !== 'invited') {
			throw new Refusal('conflict', `${member.displayName} has no open invitation.`, 'memberId');
		}
		await stageAccessEnd(transaction, actor, action, member, 'removed');
		transaction.delete(emailChangesOf(org).doc(memberId));
		transaction.update(memberRecordsOf(org).doc(memberId), { leavingSince: FieldValue.serverTimestamp(), invitationError: null });
		return member;
	};
	await revokeTokens(await changeMember(org, memberId, remove, { evenRemoved: true }));
	await finishDeparture(actor, memberId).catch((error: unknown) => logFailure("Leaving a removed member's rooms", error));
}

export async function finishStalledDepartures(org: Org): Promise<void> {
	const stalled = memberRecordsOf(org).where('leavingSince', '<', Timestamp.fromMillis(Date.now() - MINUTE_MS));
	const { docs } = await stalled.limit(DEPARTURES_PER_SWEEP).select().get();
	for (const { id } of docs) await finishDeparture({ org, actorId: SYSTEM_ACTOR_ID }, id);
}
