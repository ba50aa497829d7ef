import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { ignoring } from '../core/error-codes';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import { readPage } from '../core/page';
import type { JobKind } from '../jobs/job';
import { readOrganisation } from '../organisation/read-organisation';
import { signInExpiry, stageDeviceEnd } from './device-documents';

const DEVICES_PER_STEP = 250;
const WRITES_AT_ONCE = 25;

/** Gives one page of devices the expiry that the policy asks for now, and answers with the cursor of the next. */
export async function applySignInLimit(org: Org, cursor: string | null): Promise<string | null> {
	const { policies } = await readOrganisation(org);
	const { docs, next } = await readPage(org.devices, { size: DEVICES_PER_STEP, cursor });
	const stale = docs
		.map((doc) => ({ doc, expiresAt: signInExpiry(doc.data().createdAt.toMillis(), policies) }))
		.filter(({ doc, expiresAt }) => doc.data().expiresAt?.toMillis() !== expiresAt?.toMillis());
	await pMap(stale, ({ doc, expiresAt }) => doc.ref.update({ expiresAt }).catch(ignoring(GrpcStatus.NOT_FOUND)), { concurrency: WRITES_AT_ONCE });

	// These writes may have overtaken those of a newer policy.
	const isOutdated = (await readOrganisation(org)).policies.maxSignInDays !== policies.maxSignInDays;
	return isOutdated ? applySignInLimit(org, cursor) : next;
}

export const signInLimitJob: JobKind<string | null> = {
	name: 'signInLimit',
	async step({ org, cursor }) {
		const next = await applySignInLimit(org, cursor);
		return { cursor: next, state: next ? 'running' : 'done' };
	}
};

/** An expired device is refused already. Deleting it is what makes an idle app wipe itself. */
export async function endExpiredDevices(org: Org): Promise<void> {
	const { docs } = await org.devices.where('expiresAt', '<=', Timestamp.now()).limit(DEVICES_PER_STEP).select().get();
	if (docs.length === 0) return;
	const batch = firestore().batch();
	for (const { id } of docs) stageDeviceEnd(batch, org, id);
	await batch.commit();
}
