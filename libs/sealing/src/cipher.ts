/** One AES-256-GCM key of the platform's own cipher. Sealed bytes are nonce (12), ciphertext and tag (16). */
export interface CipherKey {
	encrypt(clear: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
	decrypt(sealed: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export type ImportKey = (rawKey: Uint8Array) => Promise<CipherKey>;

/** The versions of one key: new values are sealed under `current`, and each stored value names the version that opens it. */
export interface KeySet {
	current: number;
	at(version: number): CipherKey | undefined;
}
