import type { Loaded, StoredTime } from '@bim/domain';
import { forbidden, LIMITS, MINUTE_MS, Refusal, toLoaded } from '@bim/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { hash, randomBytes } from 'node:crypto';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import { Org } from '../core/org';
import { countOf } from '../core/read';
import type { Handler } from '../core/subject';

interface ApiKeyDoc {
	orgId: string;
	label: string;
	hashedKey: string;
	creatorName: string;
	createdAt: StoredTime;
	lastUsedAt: StoredTime | null;
	revokedAt: StoredTime | null;
}

// A key names its organisation, so finding it needs no query across organisations.
const KEY_FORM = /^bim_([A-Za-z0-9]{1,128})_[0-9a-f]{64}$/;
const REVOKED_KEYS_LISTED = 20;

const apiKeysOf = (org: Org) => org.collection<ApiKeyDoc>('apiKeys');
const liveKeysOf = (org: Org) => apiKeysOf(org).where('revokedAt', '==', null);
// A key has 256 random bits, so it needs neither a salt nor a slow hash.
const hashOf = (key: string) => hash('sha256', key);

export const listApiKeys: Handler<'key.list'> = async ({ org }) => {
	const revokedKeys = apiKeysOf(org).where('revokedAt', '!=', null).orderBy('revokedAt', 'desc').limit(REVOKED_KEYS_LISTED);
	const [live, revoked] = await Promise.all([liveKeysOf(org).get(), revokedKeys.get()]);
	const newestLiveFirst = live.docs.toSorted((one, other) => other.data().createdAt.toMillis() - one.data().createdAt.toMillis());
	const items = [...newestLiveFirst, ...revoked.docs].map((snapshot) => {
		const { id, label, creatorName, createdAt, lastUsedAt, revokedAt } = toLoaded(snapshot.id, snapshot.data());
		return { id, label, creatorName, createdAt, lastUsedAt, revokedAt };
	});
	return { items };
};

export const createApiKey: Handler<'key.create'> = async (caller, { label }) => {
	const { org } = caller;
	if ((await countOf(liveKeysOf(org))) >= LIMITS.apiKeys) {
		throw new Refusal('conflict', `An organisation can have ${LIMITS.apiKeys} API keys. Revoke one first.`);
	}
	const key = `bim_${org.id}_${randomBytes(32).toString('hex')}`;
	const ref = apiKeysOf(org).doc();
	const batch = firestore()
		.batch()
		.create(ref, {
			orgId: org.id,
			label,
			hashedKey: hashOf(key),
			creatorName: caller.member.displayName,
			createdAt: FieldValue.serverTimestamp(),
			lastUsedAt: null,
			revokedAt: null
		});
	stageAudit(batch, caller, 'key.create', ref.id, { name: label });
	await batch.commit();
	return { id: ref.id, key };
};

export const revokeApiKey: Handler<'key.revoke'> = (caller, { keyId }) =>
	firestore().runTransaction(async (transaction) => {
		const ref = apiKeysOf(caller.org).doc(keyId);
		const apiKey = (await transaction.get(ref)).data();
		if (!apiKey) throw forbidden();
		if (apiKey.revokedAt) return;
		transaction.update(ref, { revokedAt: FieldValue.serverTimestamp() });
		stageAudit(transaction, caller, 'key.revoke', keyId, { name: apiKey.label });
	});

/** Finds a live key and notes its use, to the minute. */
export async function admitApiKey(key: string): Promise<{ org: Org; apiKey: Loaded<ApiKeyDoc> } | null> {
	const orgId = KEY_FORM.exec(key)?.[1];
	if (!orgId) return null;
	const org = new Org(orgId);
	const [found] = (await liveKeysOf(org).where('hashedKey', '==', hashOf(key)).limit(1).get()).docs;
	if (!found) return null;

	const apiKey = toLoaded(found.id, found.data());
	if (Date.now() - (apiKey.lastUsedAt ?? 0) > MINUTE_MS) await found.ref.update({ lastUsedAt: FieldValue.serverTimestamp() });
	return { org, apiKey };
}
