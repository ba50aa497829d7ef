import type { Policies, StoredTime } from '@bim/domain';
import { DAY_MS, LIMITS } from '@bim/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { Org, Writer } from '../core/org';

/** `deviceActivity/{deviceId}`: kept apart from the device, whose every change has the rules re-check its listeners. */
interface DeviceActivityDoc {
	memberId: string;
	lastUsedAt: StoredTime;
	/** Tells the password that the device signed in with from any later one. */
	passwordStamp: string;
}

// Simultaneous sign-ins can pass the limit for a moment, before the next one trims the list.
const MOST_DEVICES_READ = 2 * LIMITS.devicesPerMember;

export const deviceActivityOf = (org: Org) => org.collection<DeviceActivityDoc>('deviceActivity');
export const memberDevices = (org: Org, memberId: string) => org.devices.where('memberId', '==', memberId).limit(MOST_DEVICES_READ);
export const memberActivity = (org: Org, memberId: string) => deviceActivityOf(org).where('memberId', '==', memberId).limit(MOST_DEVICES_READ);

export const signInExpiry = (enrolledAt: number, { maxSignInDays }: Policies) =>
	maxSignInDays === null ? null : Timestamp.fromMillis(enrolledAt + maxSignInDays * DAY_MS);

export function stageDeviceEnd(writer: Writer, org: Org, deviceId: string): void {
	writer.delete(org.devices.doc(deviceId));
	writer.delete(deviceActivityOf(org).doc(deviceId));
}
