import { Refusal } from '@bim/domain';
import type { CipherKey } from '@bim/sealing';
import { openBytes, sealBytes, SEALED_FORMAT, singleKey } from '@bim/sealing';
import { AbortError, uniq } from 'es-toolkit';
import type { MediaFile, MediaStore, Transfer } from './media-store';
import { forEachPart } from './parts';

/** Where a device keeps media: files on a phone; IndexedDB and blobs in a browser. */
export interface MediaDisk {
	/** Sealed bytes by name. They outlast a restart. */
	read(name: string): Promise<Uint8Array | undefined>;
	write(name: string, bytes: Uint8Array): Promise<void>;
	remove(name: string): Promise<void>;
	names(): Promise<string[]>;
	/** Makes a clear copy that players can load, and gives its address. It lasts until it is closed or the app starts again. */
	open(name: string, file: MediaFile, mime: string): Promise<string>;
	close(url: string): void;
}

interface Label {
	mime: string;
	size: number;
}

const LABEL = 'label';
const nameOf = (id: string, piece: number | typeof LABEL) => `${id}.${piece}`;
const idIn = (name: string) => name.slice(0, name.lastIndexOf('.'));
const gone = () => new Refusal('invalid', 'This file is no longer on this device.', 'mediaId');
const noRoom = () => new Refusal('invalid', 'This device has no room for the file. Free some space, then try again.', 'file');

/** Keeps files on the device, sealed under its key: those that await upload, and the downloads. */
export class DeviceMediaStore implements MediaStore {
	private readonly opened = new Map<string, Promise<string>>();

	/** Once `signal` aborts, nothing more is written. */
	constructor(
		private readonly disk: MediaDisk,
		private readonly loadKey: () => Promise<CipherKey>,
		private readonly signal?: AbortSignal
	) {}

	async upload(file: MediaFile, mime: string, { id, ...transfer }: Transfer & { id: string }): Promise<string> {
		await forEachPart(file, (bytes, part) => this.seal(nameOf(id, part), bytes), transfer);
		// The label goes last, so a file that was cut short does not exist.
		const label: Label = { mime, size: file.size };
		await this.seal(nameOf(id, LABEL), new TextEncoder().encode(JSON.stringify(label)));
		return id;
	}

	async url(id: string): Promise<string> {
		const opening = this.opened.get(id) ?? this.open(id);
		this.opened.set(id, opening);
		try {
			return await opening;
		} catch (error) {
			this.opened.delete(id);
			throw error;
		}
	}

	async remove(...ids: string[]): Promise<void> {
		const doomed = new Set(ids);
		const names = (await this.disk.names()).filter((name) => doomed.has(idIn(name)));
		await Promise.all([...ids.map((id) => this.close(id)), ...names.map((name) => this.disk.remove(name))]);
	}

	/** Drops the clear copy that `url` made. */
	async close(id: string): Promise<void> {
		const opening = this.opened.get(id);
		this.opened.delete(id);
		const url = await opening?.catch(() => undefined);
		if (url) this.disk.close(url);
	}

	/** Includes the files that were cut short. */
	async ids(): Promise<string[]> {
		return uniq((await this.disk.names()).map(idIn));
	}

	async file(id: string): Promise<MediaFile & Label> {
		const label = JSON.parse(new TextDecoder().decode(await this.unseal(nameOf(id, LABEL)))) as Label;
		return { ...label, readPart: (part) => this.unseal(nameOf(id, part)) };
	}

	private async open(id: string): Promise<string> {
		const file = await this.file(id);
		const url = await this.disk.open(id, file, file.mime);
		if (this.signal?.aborted) this.disk.close(url);
		return url;
	}

	private async seal(name: string, clear: Uint8Array): Promise<void> {
		const { data } = await sealBytes(await this.keys(), ['device-media', name], clear);
		if (this.signal?.aborted) throw new AbortError();
		try {
			await this.disk.write(name, data);
		} catch {
			// The parts so far are of no use, and hold the last of the room.
			await this.remove(idIn(name));
			throw noRoom();
		}
	}

	private async unseal(name: string): Promise<Uint8Array> {
		const data = await this.disk.read(name);
		if (!data) throw gone();
		const keys = await this.keys();
		return openBytes(keys, ['device-media', name], { format: SEALED_FORMAT, keyVersion: keys.current, data });
	}

	private async keys() {
		// Asking for the key after a sign-out would make a new one.
		if (this.signal?.aborted) throw new AbortError();
		return singleKey(await this.loadKey());
	}
}
