import type { CipherKey, ImportKey } from '@bim/state';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESKeySize, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { KeyVault } from './device-key';

const NAME = 'device-key';
// Usable while the phone is locked, so that the last save can finish, and never restored to another phone.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const cipherOver = (key: AESEncryptionKey): CipherKey => ({
	encrypt: async (clear, additionalData) => (await aesEncryptAsync(clear, key, { additionalData })).combined(),
	decrypt: async (sealed, additionalData) => aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData })
});

export const importKey: ImportKey = async (rawKey) => cipherOver(await AESEncryptionKey.import(rawKey));

export const keyVault: KeyVault = {
	async open() {
		const stored = await SecureStore.getItemAsync(NAME, KEYCHAIN);
		if (stored) return cipherOver(await AESEncryptionKey.import(stored, 'base64'));

		const key = await AESEncryptionKey.generate(AESKeySize.AES256);
		await SecureStore.setItemAsync(NAME, await key.encoded('base64'), KEYCHAIN);
		return cipherOver(key);
	},
	empty: () => SecureStore.deleteItemAsync(NAME, KEYCHAIN)
};
