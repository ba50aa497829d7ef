import type { Identity } from '@bim/domain';
import { idField, notActive } from '@bim/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { DocumentData, DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { firestore } from './firebase';
import type { Ref } from './org';
import { Org } from './org';
import type { Caller } from './subject';

const deviceClaims = z.object({ orgId: idField, memberId: idField, deviceId: idField });

/** Maps a verified ID token to an active member. A token outlives its device by up to an hour, so the documents decide. */
export async function identifyCaller(token: DecodedIdToken, preload?: (org: Org, identity: Identity) => DocumentReference[]): Promise<Caller> {
	const identity = deviceClaims.safeParse(token).data;
	if (!identity) throw notActive();

	const org = new Org(identity.orgId);
	const deviceRef = org.devices.doc(identity.deviceId);
	const memberRef = org.members.doc(identity.memberId);
	const fetched = await firestore().getAll(deviceRef, memberRef, ...(preload?.(org, identity) ?? []));
	const read = async <Doc extends DocumentData>(ref: Ref<Doc>) =>
		(fetched.find((snapshot) => snapshot.ref.path === ref.path) as DocumentSnapshot<Doc, Doc> | undefined) ?? ref.get();

	const device = (await read(deviceRef)).data();
	const member = (await read(memberRef)).data();
	if (device?.authUserId !== token.uid || device.memberId !== identity.memberId || member?.status !== 'active') throw notActive();
	if (device.expiresAt && device.expiresAt.toMillis() <= Date.now()) throw notActive();

	return { org, actorId: identity.memberId, member, deviceId: identity.deviceId, enrolledAt: device.createdAt.toMillis(), read };
}
