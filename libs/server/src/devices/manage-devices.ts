import type { MemberDoc } from '@bim/domain';
import { forbidden } from '@bim/domain';
import { orderBy } from 'es-toolkit';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import type { Caller, Handler } from '../core/subject';
import { memberActivity, memberDevices, stageDeviceEnd } from './device-documents';

async function accessOwner(caller: Caller, memberId: string): Promise<MemberDoc> {
	const isAllowed = memberId === caller.actorId || caller.member.role === 'admin';
	const owner = isAllowed && (await caller.read(caller.org.members.doc(memberId))).data();
	if (!owner) throw forbidden();
	return owner;
}

export const listDevices: Handler<'device.list'> = async (caller, { memberId = caller.actorId }) => {
	await accessOwner(caller, memberId);
	const [devices, activity] = await Promise.all([memberDevices(caller.org, memberId).get(), memberActivity(caller.org, memberId).get()]);
	const lastUses = new Map(activity.docs.map((doc) => [doc.id, doc.data().lastUsedAt]));

	const items = devices.docs.map((doc) => {
		const { name, createdAt } = doc.data();
		return { id: doc.id, name, createdAt: createdAt.toMillis(), lastUsedAt: (lastUses.get(doc.id) ?? createdAt).toMillis() };
	});
	return { items: orderBy(items, ['lastUsedAt'], ['desc']) };
};

export const revokeDevice: Handler<'device.revoke'> = async (caller, { deviceId }) => {
	const device = (await caller.read(caller.org.devices.doc(deviceId))).data();
	if (!device) throw forbidden();
	const owner = await accessOwner(caller, device.memberId);

	const batch = firestore().batch();
	stageDeviceEnd(batch, caller.org, deviceId);
	stageAudit(batch, caller, 'device.revoke', device.memberId, { name: owner.displayName, device: device.name });
	await batch.commit();
};

export const revokeAllDevices: Handler<'device.revokeAll'> = async (caller, { memberId = caller.actorId }) => {
	const owner = await accessOwner(caller, memberId);
	const others = (await memberDevices(caller.org, memberId).get()).docs.filter(({ id }) => id !== caller.deviceId);
	if (others.length === 0) return { count: 0 };

	const batch = firestore().batch();
	for (const { id } of others) stageDeviceEnd(batch, caller.org, id);
	stageAudit(batch, caller, 'device.revokeAll', memberId, { name: owner.displayName, count: others.length });
	await batch.commit();
	return { count: others.length };
};
