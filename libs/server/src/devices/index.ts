import type { Subject } from '../core/subject';
import { checkIn } from './check-in';
import { enrol } from './enrol';
import { listDevices, revokeAllDevices, revokeDevice } from './manage-devices';
import { endExpiredDevices, signInLimitJob } from './sign-in-limit';

export const devices: Subject = {
	handlers: {
		'device.enrol': enrol,
		'device.checkIn': checkIn,
		'device.list': listDevices,
		'device.revoke': revokeDevice,
		'device.revokeAll': revokeAllDevices
	},
	jobs: [signInLimitJob],
	sweep: endExpiredDevices
};
