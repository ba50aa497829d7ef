import type { StoredTime } from './stored';

/** Who a device token stands for. These are its custom claims. */
export interface Identity {
	orgId: string;
	memberId: string;
	deviceId: string;
}

/** `devices/{deviceId}`. Every rule looks it up, so it holds nothing that changes often. */
export interface DeviceDoc {
	memberId: string;
	authUserId: string;
	name: string;
	createdAt: StoredTime;
	/** Set by the policy on the longest life of a sign-in. */
	expiresAt: StoredTime | null;
	pushToken: string | null;
}
