import { Refusal } from '@bim/domain';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import type { Handler } from '../core/subject';
import { jobsOf, stageJob } from '../jobs/job';
import { storedKeyring } from '../keys/keyring';
import { stageNextVersion } from '../keys/versions';
import { newPass, resealJob } from './reseal-job';

export const encryptionStatus: Handler<'encryption.status'> = async ({ org }) => {
	const { current, versions } = await storedKeyring(org);
	return {
		current,
		versions: Object.entries(versions).map(([version, { createdAt }]) => ({ version: Number(version), createdAt: createdAt.toMillis() }))
	};
};

export const rotateOrganisationKey: Handler<'encryption.rotate'> = (admin) =>
	firestore().runTransaction(async (transaction) => {
		const running = await transaction.get(jobsOf(admin.org).where('kind', '==', resealJob.name).where('state', '==', 'running').limit(1));
		if (!running.empty) throw new Refusal('conflict', 'A key rotation is still running. Start another once it has finished.');

		const version = await stageNextVersion(transaction, admin.org);
		stageAudit(transaction, admin, 'encryption.rotate', null, { before: { version: version - 1 }, after: { version } });
		return { id: stageJob(transaction, admin, resealJob, { cursor: newPass(version, { isFirst: true }) }) };
	});
