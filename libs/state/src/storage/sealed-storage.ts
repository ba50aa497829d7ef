import type { DeviceStorage, TextStorage } from '@bim/client';
import type { Sealed } from '@bim/domain';
import type { Binding, CipherKey } from '@bim/sealing';
import { openJson, sealJson, singleKey, UnverifiedError } from '@bim/sealing';
import { union } from 'es-toolkit';

/** The version of the layout of what a device stores. */
export const DEVICE_DATA_FORMAT = 1;

interface Entry extends Sealed {
	dataFormat: number;
}

const PREFIX = 'sealed/';
const bindingOf = (name: string, dataFormat: number): Binding => ['device', dataFormat, name];

/** JSON values kept under the device key. */
export class SealedStorage {
	private readonly lastChanges = new Map<string, Promise<unknown>>();
	/** What the storage refused, as a full one does. It is read from here until `saveRefused` gets it in. */
	private readonly refused = new Map<string, unknown>();

	/** Once `signal` aborts, nothing more is written. */
	constructor(
		private readonly storage: DeviceStorage,
		private readonly loadKey: () => Promise<CipherKey>,
		private readonly signal?: AbortSignal
	) {}

	/** Undefined when there is no such value, or when it was sealed under a key that has since been destroyed. */
	async read<Value>(name: string): Promise<Value | undefined> {
		await this.lastChanges.get(name);
		if (this.refused.has(name)) return this.refused.get(name) as Value;
		const stored = await this.storage.getItem(PREFIX + name);
		if (stored === null) return undefined;
		try {
			const entry = JSON.parse(stored) as Entry;
			return await openJson<Value>(singleKey(await this.loadKey()), bindingOf(name, entry.dataFormat), entry);
		} catch (error) {
			if (error instanceof UnverifiedError || error instanceof SyntaxError) return undefined;
			throw error;
		}
	}

	write(name: string, value: unknown): Promise<void> {
		return this.inOrder(name, () => this.store(name, value));
	}

	remove(name: string): Promise<void> {
		return this.inOrder(name, () => {
			this.refused.delete(name);
			return this.storage.removeItem(PREFIX + name);
		});
	}

	/** Removes the stored value that a refused one was meant to replace. */
	dropOutdated(name: string): Promise<void> {
		return this.inOrder(name, async () => (this.refused.has(name) ? this.storage.removeItem(PREFIX + name) : undefined));
	}

	/** Rejects at the first value for which there is still no room. */
	async saveRefused(): Promise<void> {
		for (const name of this.refused.keys()) {
			await this.inOrder(name, async () => (this.refused.has(name) ? this.store(name, this.refused.get(name)) : undefined));
		}
	}

	async names(startingWith = ''): Promise<string[]> {
		const stored = (await this.storage.getAllKeys()).filter((name) => name.startsWith(PREFIX)).map((name) => name.slice(PREFIX.length));
		return union(stored, [...this.refused.keys()]).filter((name) => name.startsWith(startingWith));
	}

	/** The same values behind the interface that redux-persist and Firebase Authentication expect. */
	asTextStorage(): TextStorage {
		return {
			getItem: async (name) => (await this.read<string>(name)) ?? null,
			setItem: (name, value) => this.write(name, value),
			removeItem: (name) => this.remove(name)
		};
	}

	private async store(name: string, value: unknown): Promise<void> {
		try {
			const sealed = await sealJson(singleKey(await this.loadKey()), bindingOf(name, DEVICE_DATA_FORMAT), value);
			const entry: Entry = { ...sealed, dataFormat: DEVICE_DATA_FORMAT };
			if (!this.signal?.aborted) await this.storage.setItem(PREFIX + name, JSON.stringify(entry));
			this.refused.delete(name);
		} catch (error) {
			this.refused.set(name, value);
			throw error;
		}
	}

	// Sealing takes varying time, so without a queue an older value could land last.
	private inOrder(name: string, change: () => Promise<void>): Promise<void> {
		const changed = Promise.resolve(this.lastChanges.get(name)).then(() => (this.signal?.aborted ? undefined : change()));
		// Every message has a name of its own, so a queue that has run dry must go.
		const settled: Promise<unknown> = Promise.allSettled([changed]).then(
			() => this.lastChanges.get(name) === settled && this.lastChanges.delete(name)
		);
		this.lastChanges.set(name, settled);
		return changed;
	}
}
