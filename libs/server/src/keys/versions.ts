import { pickBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { Timestamp } from 'firebase-admin/firestore';
import type { Org } from '../core/org';
import { keyBinding, keyringRef, storedKeyring } from './keyring';
import { masterKeys, newWrappedKey, rewrapKey, unwrapKey } from './master-secret';

/** Makes the next version of the organisation key the current one. */
export async function stageNextVersion(transaction: Transaction, org: Org): Promise<number> {
	const stored = await storedKeyring(org, transaction);
	// Under a wrong master secret this refuses, rather than wrap a key that the right one could not open.
	await unwrapKey(keyBinding(org, 'audit'), stored.audit);

	const current = stored.current + 1;
	const added = { wrapped: await newWrappedKey(keyBinding(org, current)), createdAt: Timestamp.now() };
	transaction.set(keyringRef(org), { ...stored, current, versions: { ...stored.versions, [current]: added } });
	return current;
}

/** Destroys the versions older than `oldestKept`, and names them. */
export async function stageDestruction(transaction: Transaction, org: Org, oldestKept: number): Promise<number[]> {
	const stored = await storedKeyring(org, transaction);
	const versions = pickBy(stored.versions, (_, version) => Number(version) >= oldestKept) as typeof stored.versions;
	transaction.set(keyringRef(org), { ...stored, versions });
	return Object.keys(stored.versions)
		.map(Number)
		.filter((version) => version < oldestKept);
}

/** Wraps all of an organisation's keys under the first master secret. False when they already are. */
export async function stageRewrap(transaction: Transaction, org: Org): Promise<boolean> {
	const stored = await storedKeyring(org, transaction);
	const wrappedKeys = [stored.audit, ...Object.values(stored.versions).map(({ wrapped }) => wrapped)];
	if (wrappedKeys.every(({ keyVersion }) => keyVersion === masterKeys().current)) return false;

	const versions: typeof stored.versions = {};
	for (const [version, { wrapped, createdAt }] of Object.entries(stored.versions)) {
		versions[version] = { wrapped: await rewrapKey(keyBinding(org, Number(version)), wrapped), createdAt };
	}
	transaction.set(keyringRef(org), { ...stored, versions, audit: await rewrapKey(keyBinding(org, 'audit'), stored.audit) });
	return true;
}
