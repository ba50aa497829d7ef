import type { CipherKey, Platform } from '@bim/state';

/** The platform's protected place for the device key. */
export interface KeyVault {
	/** Makes the key when there is none. */
	open: () => Promise<CipherKey>;
	empty: () => Promise<void>;
}

/** Opens the vault once, so that callers who ask at the same moment cannot each make a key. */
export function deviceKeyIn(vault: KeyVault): Platform['deviceKey'] {
	let key: Promise<CipherKey> | undefined;
	let emptied: Promise<void> | undefined;

	async function open() {
		await Promise.allSettled([emptied]);
		try {
			return await vault.open();
		} catch (error) {
			// A locked phone refuses its keychain, and may not the next time.
			key = undefined;
			throw error;
		}
	}

	return {
		load: () => (key ??= open()),
		destroy() {
			emptied = Promise.allSettled([key]).then(vault.empty);
			key = undefined;
			return emptied;
		}
	};
}
