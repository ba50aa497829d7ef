import type { CipherKey, ImportKey } from '@bim/state';
import { createStore, del, get, update } from 'idb-keyval';
import type { KeyVault } from './device-key';

const NAME = 'device-key';
const ALGORITHM = 'AES-GCM';
const USES: KeyUsage[] = ['encrypt', 'decrypt'];
const NONCE_BYTES = 12;

const keys = createStore('bim-keys', 'keys');

// WebCrypto refuses views of shared memory, which the app never makes.
const unshared = (bytes: Uint8Array) => bytes as Uint8Array<ArrayBuffer>;

// expo-crypto's web keys are always extractable, so WebCrypto is used directly.
const cipherOver = (key: CryptoKey): CipherKey => ({
	async encrypt(clear, additionalData) {
		const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
		const body = await crypto.subtle.encrypt({ name: ALGORITHM, iv, additionalData: unshared(additionalData) }, key, unshared(clear));
		const sealed = new Uint8Array(NONCE_BYTES + body.byteLength);
		sealed.set(iv);
		sealed.set(new Uint8Array(body), NONCE_BYTES);
		return sealed;
	},
	async decrypt(sealed, additionalData) {
		const iv = unshared(sealed).subarray(0, NONCE_BYTES);
		const body = unshared(sealed).subarray(NONCE_BYTES);
		return new Uint8Array(await crypto.subtle.decrypt({ name: ALGORITHM, iv, additionalData: unshared(additionalData) }, key, body));
	}
});

export const importKey: ImportKey = async (rawKey) => cipherOver(await crypto.subtle.importKey('raw', unshared(rawKey), ALGORITHM, false, USES));

async function makeKey(): Promise<CryptoKey> {
	let key = await crypto.subtle.generateKey({ name: ALGORITHM, length: 256 }, false, USES);
	// One transaction, so that two tabs agree on the key.
	await update<CryptoKey>(NAME, (stored) => (key = stored ?? key), keys);
	return key;
}

export const keyVault: KeyVault = {
	// Opening an existing key must write nothing, or a full device could not start.
	open: async () => cipherOver((await get<CryptoKey>(NAME, keys)) ?? (await makeKey())),
	empty: () => del(NAME, keys)
};
