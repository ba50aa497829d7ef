import type { Sealed, StoredTime } from '@bim/domain';
import { Refusal, SECOND_MS } from '@bim/domain';
import type { Binding, KeySet } from '@bim/sealing';
import type { Transaction } from 'firebase-admin/firestore';
import { Timestamp } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import type { Org, Writer } from '../core/org';
import { readOne } from '../core/read';
import { newWrappedKey, unwrapKey } from './master-secret';
import { deriveKey, nodeCipherKey } from './node-cipher';

/** `keys/organisation`: an organisation's keys, each wrapped by the master secret. */
export interface KeyringDoc {
	current: number;
	versions: Record<string, { wrapped: Sealed; createdAt: StoredTime }>;
	/** Signs the audit chain, and so is never rotated. */
	audit: Sealed;
}

/** What a derived key is for. */
export type KeyScope = `conversation:${string}` | 'avatars' | 'integrations';

export const KEY_CACHE_MS = 10 * SECOND_MS;

export const keyringRef = (org: Org) => org.collection<KeyringDoc>('keys').doc('organisation');
export const keyBinding = (org: Org, version: number | 'audit'): Binding => ['key', org.id, version];

/** The unwrapped versions of an organisation's key. They never leave the server; keys derived from them may. */
export class Keyring {
	constructor(
		readonly current: number,
		private readonly versions: Map<number, Buffer>,
		readonly auditKey: Buffer
	) {}

	keysFor(scope: KeyScope): KeySet {
		return {
			current: this.current,
			at: (version) => {
				const organisationKey = this.versions.get(version);
				return organisationKey && nodeCipherKey(deriveKey(organisationKey, scope));
			}
		};
	}

	/** Every version of a scope's key in base64, for a device that may hold them. */
	exportKeysFor(scope: KeyScope): Record<string, string> {
		return Object.fromEntries([...this.versions].map(([version, key]) => [version, deriveKey(key, scope).toString('base64')]));
	}
}

const cache = new LRUCache<string, Keyring>({ max: 1000, ttl: KEY_CACHE_MS });

export async function storedKeyring(org: Org, transaction?: Transaction): Promise<KeyringDoc> {
	const stored = await readOne(keyringRef(org), transaction);
	if (!stored) throw new Refusal('misconfigured', "The organisation's key is missing. Restore it from a backup.");
	return stored;
}

export async function freshKeyring(org: Org): Promise<Keyring> {
	const stored = await storedKeyring(org);
	const versions = new Map<number, Buffer>();
	for (const [version, { wrapped }] of Object.entries(stored.versions)) {
		versions.set(Number(version), await unwrapKey(keyBinding(org, Number(version)), wrapped));
	}
	const keyring = new Keyring(stored.current, versions, await unwrapKey(keyBinding(org, 'audit'), stored.audit));
	cache.set(org.id, keyring);
	return keyring;
}

/** The cached keyring. Pass the version of a value about to be opened, which another instance may have just introduced. */
export async function keyringOf(org: Org, neededVersion = 0): Promise<Keyring> {
	const cached = cache.get(org.id);
	return cached && cached.current >= neededVersion ? cached : freshKeyring(org);
}

export async function conversationKeys(org: Org, conversationId: string, neededVersion?: number): Promise<KeySet> {
	return (await keyringOf(org, neededVersion)).keysFor(`conversation:${conversationId}`);
}

export async function stageFirstKeys(writer: Writer, org: Org): Promise<void> {
	writer.create(keyringRef(org), {
		current: 1,
		versions: { 1: { wrapped: await newWrappedKey(keyBinding(org, 1)), createdAt: Timestamp.now() } },
		audit: await newWrappedKey(keyBinding(org, 'audit'))
	});
}
