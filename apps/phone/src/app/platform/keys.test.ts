import * as SecureStore from 'expo-secure-store';
import { deviceKeyIn } from './device-key';
import { keyVault } from './keys';

jest.mock('expo-secure-store', () => {
	const keychain = new Map();
	return {
		AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
		getItemAsync: jest.fn(async (name) => keychain.get(name) ?? null),
		setItemAsync: jest.fn(async (name, value) => void keychain.set(name, value)),
		deleteItemAsync: async (name) => void keychain.delete(name)
	};
});

// expo-crypto's cipher is native, so its interface is laid over another AES-GCM.
jest.mock('expo-crypto', () => {
	const { gcm } = jest.requireActual('@noble/ciphers/aes.js');
	const { bytesToHex, hexToBytes, managedNonce, randomBytes } = jest.requireActual('@noble/ciphers/utils.js');
	const keyOf = (bytes) => ({ bytes, encoded: async () => bytesToHex(bytes) });
	const cipher = (key, { additionalData }) => managedNonce(gcm)(key.bytes, additionalData);
	return {
		AESKeySize: { AES256: 256 },
		AESEncryptionKey: { generate: async (bits) => keyOf(randomBytes(bits / 8)), import: async (encoded) => keyOf(hexToBytes(encoded)) },
		AESSealedData: { fromCombined: (bytes) => bytes },
		aesEncryptAsync: async (clear, key, options) => ({ combined: async () => cipher(key, options).encrypt(clear) }),
		aesDecryptAsync: async (sealed, key, options) => cipher(key, options).decrypt(sealed)
	};
});

const [CLEAR, PLACE, ELSEWHERE] = [Uint8Array.of(1, 2, 3), Uint8Array.of(4), Uint8Array.of(5)];

beforeEach(() => keyVault.empty());

test('the key is made once, never leaves the device, and opens its values after a restart', async () => {
	const { load } = deviceKeyIn(keyVault);
	const [key] = await Promise.all([load(), load()]);
	const sealed = await key.encrypt(CLEAR, PLACE);
	const afterRestart = await deviceKeyIn(keyVault).load();

	expect(await afterRestart.decrypt(sealed, PLACE)).toEqual(CLEAR);
	await expect(afterRestart.decrypt(sealed, ELSEWHERE)).rejects.toThrow();
	expect(SecureStore.setItemAsync.mock.calls).toEqual([['device-key', expect.any(String), { keychainAccessible: 'this device only' }]]);
});

test('once the key is destroyed nothing old opens, even for a caller that did not wait', async () => {
	const { load, destroy } = deviceKeyIn(keyVault);
	const sealed = await (await load()).encrypt(CLEAR, PLACE);
	const [, next] = await Promise.all([destroy(), load()]);

	await expect(next.decrypt(sealed, PLACE)).rejects.toThrow();
});

test('a keychain that refuses is asked again, and its key is not replaced', async () => {
	const sealed = await (await deviceKeyIn(keyVault).load()).encrypt(CLEAR, PLACE);
	const { load } = deviceKeyIn(keyVault);
	SecureStore.getItemAsync.mockRejectedValueOnce(new Error('The phone is locked.'));

	await expect(load()).rejects.toThrow('The phone is locked.');
	expect(await (await load()).decrypt(sealed, PLACE)).toEqual(CLEAR);
});
