import { OPERATOR_ACTOR_ID, Refusal } from '@bim/domain';
import { compact } from 'es-toolkit';
import pMap from 'p-map';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import { allOrgs } from '../core/org';
import { fingerprintsHeldByFunctions } from '../keys/held-secrets';
import { freshKeyring } from '../keys/keyring';
import { MASTER_SECRET_NAME, masterKeys } from '../keys/master-secret';
import { stageRewrap } from '../keys/versions';

const AT_ONCE = { concurrency: 10 };

const rewrap = (org: Org) =>
	firestore().runTransaction(async (transaction) => {
		const isChanged = await stageRewrap(transaction, org);
		if (isChanged) stageAudit(transaction, { org, actorId: OPERATOR_ACTOR_ID }, 'secret.rotate', null);
		return isChanged;
	});

/** Wraps every organisation's keys under the first listed master secret. The keys stay the same, so nothing needs re-sealing. */
export async function rotateMasterSecret(): Promise<{ organisations: number; rewrapped: number }> {
	const { current, fingerprints } = masterKeys();
	if (fingerprints.length < 2) throw new Refusal('misconfigured', `Set ${MASTER_SECRET_NAME} to the new secret, a comma, and the old secret.`);

	const orgs = await allOrgs();
	// A wrong old secret stops the rotation here, before it has changed anything.
	await pMap(orgs, freshKeyring, AT_ONCE);
	if (orgs.length > 0 && !(await fingerprintsHeldByFunctions()).includes(current)) {
		throw new Refusal(
			'misconfigured',
			'The functions do not hold the new secret yet. Deploy them with both secrets, and try again a minute later.'
		);
	}
	return { organisations: orgs.length, rewrapped: compact(await pMap(orgs, rewrap, AT_ONCE)).length };
}
