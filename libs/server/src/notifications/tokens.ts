import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import type { Handler } from '../core/subject';
import { memberDevices } from '../devices/device-documents';

export const registerToken: Handler<'push.register'> = async (caller, { token }) => {
	const device = await caller.read(caller.org.devices.doc(caller.deviceId));
	// The app registers at every start, and each write to a device has the rules check its listeners again.
	if (device.data()?.pushToken !== token) await device.ref.update({ pushToken: token });
};

/** In a transaction, so that a token registered since the send is kept. */
export async function pruneTokens(org: Org, memberId: string, invalidTokens: string[]): Promise<void> {
	await firestore().runTransaction(async (transaction) => {
		for (const device of (await transaction.get(memberDevices(org, memberId))).docs) {
			const { pushToken } = device.data();
			if (pushToken && invalidTokens.includes(pushToken)) transaction.update(device.ref, { pushToken: null });
		}
	});
}
