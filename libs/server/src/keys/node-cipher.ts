import type { CipherKey } from '@bim/sealing';
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

export const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const deriveKey = (parent: Uint8Array, purpose: string) => Buffer.from(hkdfSync('sha256', parent, '', purpose, KEY_BYTES));

export function nodeCipherKey(rawKey: Uint8Array): CipherKey {
	return {
		async encrypt(clear, additionalData) {
			const nonce = randomBytes(NONCE_BYTES);
			const cipher = createCipheriv('aes-256-gcm', rawKey, nonce).setAAD(additionalData);
			return Buffer.concat([nonce, cipher.update(clear), cipher.final(), cipher.getAuthTag()]);
		},
		async decrypt(sealed, additionalData) {
			const decipher = createDecipheriv('aes-256-gcm', rawKey, sealed.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES });
			decipher.setAAD(additionalData).setAuthTag(sealed.subarray(-TAG_BYTES));
			return Buffer.concat([decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
		}
	};
}
