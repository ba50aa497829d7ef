import type { Sealed } from '@bim/domain';
import { Refusal } from '@bim/domain';
import type { Binding, KeySet } from '@bim/sealing';
import { MissingKeyError, openJson, sealJson, UnverifiedError } from '@bim/sealing';
import { randomBytes } from 'node:crypto';
import { deriveKey, KEY_BYTES, nodeCipherKey } from './node-cipher';

export const MASTER_SECRET_NAME = 'BIM_MASTER_SECRET';

export const newMasterSecret = () => randomBytes(KEY_BYTES).toString('base64url');

/**
 * The master secret as a key set whose versions are fingerprints, so a wrapped key names the secret that opens it.
 * While the secret is being rotated the variable lists several, separated by commas; the first one wraps.
 */
export function masterKeys(): KeySet & { fingerprints: number[] } {
	const listed = process.env[MASTER_SECRET_NAME]?.trim();
	if (!listed) throw new Refusal('misconfigured', `The master secret is missing. Set ${MASTER_SECRET_NAME}.`);

	const secrets = listed.split(',').map((secret) => Buffer.from(secret.trim(), 'base64url'));
	if (secrets.some((secret) => secret.length !== KEY_BYTES)) {
		throw new Refusal('misconfigured', `The master secret in ${MASTER_SECRET_NAME} must be ${KEY_BYTES} random bytes in base64.`);
	}
	const keys = new Map(secrets.map((secret) => [deriveKey(secret, 'fingerprint').readUInt32BE(), nodeCipherKey(deriveKey(secret, 'wrap'))]));
	const [current = 0] = keys.keys();
	return { current, fingerprints: [...keys.keys()], at: (fingerprint) => keys.get(fingerprint) };
}

export const wrapKey = async (binding: Binding, rawKey: Buffer): Promise<Sealed> => sealJson(masterKeys(), binding, rawKey.toString('base64'));
export const newWrappedKey = (binding: Binding) => wrapKey(binding, randomBytes(KEY_BYTES));

export async function unwrapKey(binding: Binding, wrapped: Sealed): Promise<Buffer> {
	try {
		return Buffer.from(await openJson<string>(masterKeys(), binding, wrapped), 'base64');
	} catch (error) {
		if (error instanceof UnverifiedError) throw new Refusal('misconfigured', 'A stored key is damaged, and cannot be opened.');
		if (!(error instanceof MissingKeyError)) throw error;
		throw new Refusal('misconfigured', `The master secret in ${MASTER_SECRET_NAME} is not the one that this data was sealed under.`);
	}
}

export const rewrapKey = async (binding: Binding, wrapped: Sealed) => wrapKey(binding, await unwrapKey(binding, wrapped));
