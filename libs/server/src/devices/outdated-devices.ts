import type { MemberDoc } from '@bim/domain';
import { LIMITS, SYSTEM_ACTOR_ID } from '@bim/domain';
import { partition, sortBy } from 'es-toolkit';
import type { UserRecord } from 'firebase-admin/auth';
import { stageAudit } from '../audit/stage-audit';
import { auth, firestore, isEmulated } from '../core/firebase';
import type { Org } from '../core/org';
import { memberActivity, stageDeviceEnd } from './device-documents';

/** Firebase moves `tokensValidAfterTime` with the password. The emulator also moves it when it loads saved data, but keeps the salt. */
export const passwordStampOf = (user: UserRecord) => (isEmulated() ? user.passwordSalt : user.tokensValidAfterTime) ?? '';

/**
 * Ends a member's devices that predate a password change, and the least used ones past the limit.
 * Gives the Auth account, unless it is gone or disabled, which ends them all.
 */
export async function endOutdatedDevices(org: Org, memberId: string, { authUserId, displayName }: MemberDoc): Promise<UserRecord | undefined> {
	// Devices first: one that enrols under a newer password than the account read below is then not among them.
	const { docs } = await memberActivity(org, memberId).get();
	const user = authUserId ? (await auth().getUsers([{ uid: authUserId }])).users.find(({ disabled }) => !disabled) : undefined;

	const [current, outdated] = partition(docs, (doc) => user !== undefined && doc.data().passwordStamp === passwordStampOf(user));
	const surplus = sortBy(current, [(doc) => -doc.data().lastUsedAt.toMillis()]).slice(LIMITS.devicesPerMember);
	const endedIds = [...outdated, ...surplus].map(({ id }) => id);
	if (endedIds.length > 0) {
		const batch = firestore().batch();
		for (const deviceId of endedIds) stageDeviceEnd(batch, org, deviceId);
		const reason = outdated.length > 0 ? 'passwordChanged' : 'tooManyDevices';
		stageAudit(batch, { org, actorId: SYSTEM_ACTOR_ID }, 'device.revokeAll', memberId, { name: displayName, count: endedIds.length, reason });
		await batch.commit();
	}
	return user;
}
