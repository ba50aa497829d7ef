import type { OrganisationDoc } from '@bim/domain';
import { OPERATOR_ACTOR_ID, Refusal, SERVER_DATA_FORMAT } from '@bim/domain';
import { delay } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { stageAudit } from '../../audit/stage-audit';
import { firestore } from '../../core/firebase';
import { Org } from '../../core/org';
import type { JobDoc } from '../../jobs/job';
import { fingerprintsHeldByFunctions } from '../../keys/held-secrets';
import { KEY_CACHE_MS, keyringRef, storedKeyring } from '../../keys/keyring';
import { MASTER_SECRET_NAME, masterKeys } from '../../keys/master-secret';
import { stageRewrap } from '../../keys/versions';
import { openArchive } from './archive';
import type { Frame } from './frames';
import { decodeFrame } from './frames';
import { releaseAddresses, restoreAccounts } from './restore-accounts';

/** Reads the backup's lines from the start. */
type ReadLines = () => AsyncIterableIterator<string>;

/** A restored job would deliver its webhook or send its invitations a second time. */
const STOPPED_JOB: Partial<JobDoc> = { state: 'failed', dueAt: null, error: 'A restore from a backup stopped this job.' };

/** Opens the whole backup and writes nothing, so that a damaged one is refused before anything is lost. */
async function inspect(readLines: ReadLines) {
	const { orgId, createdAt, frames } = await openArchive(readLines());
	let first: Frame | undefined;
	for await (const frame of frames) first ??= decodeFrame(frame);

	const organisation = first?.[0]?.data as OrganisationDoc;
	if (organisation.dataFormat > SERVER_DATA_FORMAT) throw new Refusal('invalid', 'This backup was made by a newer release.');
	return { org: new Org(orgId), organisation, backedUpAt: new Date(createdAt).toISOString() };
}

async function requireSecretOfFunctions(): Promise<void> {
	const held = await fingerprintsHeldByFunctions();
	if (held.length === 0 || held.includes(masterKeys().current)) return;
	throw new Refusal('misconfigured', `The functions hold another master secret. Set ${MASTER_SECRET_NAME} to theirs, a comma, and the backup's.`);
}

async function erase(org: Org): Promise<void> {
	await org.ref.delete();
	// The ways in go first, so that nothing is written behind the deletion.
	for (const name of ['devices', 'apiKeys', 'jobs'] as const) await firestore().recursiveDelete(org.collection(name));
	await releaseAddresses(org);
	await firestore().recursiveDelete(org.ref);
}

function restoreDocument({ path, data }: Frame[number]) {
	const ref = firestore().doc(path);
	return ref.set(ref.parent.id === 'jobs' && data.state === 'running' ? { ...data, ...STOPPED_JOB } : data);
}

async function restoreDocumentsBelow(org: Org, readLines: ReadLines): Promise<number> {
	let count = 0;
	for await (const frame of (await openArchive(readLines())).frames) {
		const documents = decodeFrame(frame).filter(({ path }) => path !== org.ref.path);
		count += (await pMap(documents, restoreDocument, { concurrency: 50 })).length;
	}
	return count;
}

/** The organisation's own document comes last. Until then nobody signs in and no trigger acts, so a restore that stops half way can be run again. */
export async function restore(readLines: ReadLines, { replace = false } = {}) {
	const { org, organisation, backedUpAt } = await inspect(readLines);
	await requireSecretOfFunctions();
	if (!replace && (await org.ref.get()).exists) {
		throw new Refusal('conflict', `${organisation.name} still exists. Pass --replace to delete all that it holds and go back to the backup.`);
	}

	const replacedKeyVersion = (await keyringRef(org).get()).data()?.current ?? 0;
	await erase(org);
	const documents = await restoreDocumentsBelow(org, readLines);
	const accountsNotRestored = await restoreAccounts(org);
	// A function that still holds a newer key than the backup's would seal values that nothing could open.
	if (replacedKeyVersion > (await storedKeyring(org)).current) await delay(KEY_CACHE_MS);

	await firestore().runTransaction(async (transaction) => {
		await stageRewrap(transaction, org);
		transaction.set(org.ref, { ...organisation, restoredAt: FieldValue.serverTimestamp() });
		stageAudit(transaction, { org, actorId: OPERATOR_ACTOR_ID }, 'backup.restore', null, { backedUpAt });
	});
	return { orgId: org.id, name: organisation.name, backedUpAt, documents, accountsNotRestored };
}
