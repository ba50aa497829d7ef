import type { Sealed } from '@bim/domain';
import { base64 } from '@scure/base';
import type { Binding } from './binding';
import type { CipherKey, KeySet } from './cipher';

export const SEALED_FORMAT = 1;

/** The value is sealed under a key version that the opener does not hold; fresh keys may open it. */
export class MissingKeyError extends Error {
	override readonly name = 'MissingKeyError';

	constructor(readonly keyVersion: number) {
		super(`Key version ${keyVersion} is not available.`);
	}
}

/** The value was changed, moved or re-attributed after it was sealed. */
export class UnverifiedError extends Error {
	override readonly name = 'UnverifiedError';

	constructor() {
		super('A sealed value could not be verified.');
	}
}

const encoder = new TextEncoder();
const decoder = new TextDecoder();

// JSON keeps the parts apart, so no two places give the same bytes.
const additionalData = (format: number, keyVersion: number, binding: Binding) => encoder.encode(JSON.stringify([format, keyVersion, ...binding]));

function keyAt(keys: KeySet, version: number) {
	const key = keys.at(version);
	if (!key) throw new MissingKeyError(version);
	return key;
}

async function open(keys: KeySet, binding: Binding, sealed: Sealed<unknown>, readData: () => Uint8Array): Promise<Uint8Array> {
	if (!Number.isInteger(sealed.keyVersion)) throw new UnverifiedError();
	const key = keyAt(keys, sealed.keyVersion);
	try {
		return await key.decrypt(readData(), additionalData(sealed.format, sealed.keyVersion, binding));
	} catch {
		throw new UnverifiedError();
	}
}

export async function sealBytes(keys: KeySet, binding: Binding, clear: Uint8Array): Promise<Sealed<Uint8Array>> {
	const data = await keyAt(keys, keys.current).encrypt(clear, additionalData(SEALED_FORMAT, keys.current, binding));
	return { format: SEALED_FORMAT, keyVersion: keys.current, data };
}

export const openBytes = (keys: KeySet, binding: Binding, sealed: Sealed<Uint8Array>) => open(keys, binding, sealed, () => sealed.data);

export async function sealJson(keys: KeySet, binding: Binding, value: unknown): Promise<Sealed> {
	const sealed = await sealBytes(keys, binding, encoder.encode(JSON.stringify(value)));
	return { ...sealed, data: base64.encode(sealed.data) };
}

/** The cipher vouches that we wrote the value, so its shape is taken on trust. */
export async function openJson<Value>(keys: KeySet, binding: Binding, sealed: Sealed): Promise<Value> {
	return JSON.parse(decoder.decode(await open(keys, binding, sealed, () => base64.decode(sealed.data)))) as Value;
}

/** The same content in the same place, under the current key. */
export async function reseal(keys: KeySet, binding: Binding, { data, ...label }: Sealed<string | Uint8Array>): Promise<Sealed<string | Uint8Array>> {
	if (typeof data === 'string') return sealJson(keys, binding, await openJson(keys, binding, { ...label, data }));
	return sealBytes(keys, binding, await openBytes(keys, binding, { ...label, data }));
}

/** A key that has only one version, such as a device's own. */
export const singleKey = (key: CipherKey): KeySet => ({ current: 1, at: (version) => (version === 1 ? key : undefined) });
