import { notActive } from '@bim/domain';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { hasCode } from '../core/error-codes';
import type { Handler } from '../core/subject';
import { deviceActivityOf } from './device-documents';
import { endOutdatedDevices } from './outdated-devices';

export const checkIn: Handler<'device.checkIn'> = async ({ org, actorId, member, deviceId }) => {
	await endOutdatedDevices(org, actorId, member);
	try {
		await deviceActivityOf(org).doc(deviceId).update({ lastUsedAt: FieldValue.serverTimestamp() });
	} catch (error) {
		throw hasCode(error, GrpcStatus.NOT_FOUND) ? notActive() : error;
	}
	return { now: Date.now() };
};
