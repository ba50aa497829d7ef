import type { MediaInfo, Rendition } from '@bim/domain';
import type { Call } from '../api';
import type { Connection } from '../connection';
import type { DeviceMediaStore } from './device-store';
import { getPart, putPart } from './endpoint';
import type { MediaFile, MediaStore, Transfer, Upload } from './media-store';
import { forEachPart } from './parts';

interface Download extends Transfer {
	rendition?: Rendition;
	/** Called when the file was not on the device yet, and now is. */
	onDownloaded?: (info: MediaInfo) => void;
}

/** The id under which the device store keeps a download. */
export const downloadId = (mediaId: string, rendition: Rendition) => (rendition === 'full' ? mediaId : `${mediaId}-${rendition}`);

/** Keeps files sealed on the server, where other devices can fetch them. Downloads stay in the device store. */
export class ServerMediaStore implements MediaStore {
	constructor(
		private readonly connection: Connection,
		private readonly call: Call,
		private readonly downloads: DeviceMediaStore
	) {}

	async upload(file: MediaFile, mime: string, { id, purpose, ...transfer }: Upload): Promise<string> {
		const { nextPart } = await this.call('media.begin', { id, ...purpose, mime, sizeBytes: file.size });
		await forEachPart(file, (bytes, part) => putPart(this.connection, id, part, bytes, transfer.signal), { ...transfer, firstPart: nextPart });
		return id;
	}

	async url(mediaId: string, { rendition = 'full', onDownloaded, ...transfer }: Download = {}): Promise<string> {
		const id = downloadId(mediaId, rendition);
		// A copy that is missing, damaged or half evicted is simply fetched again.
		const kept = await this.downloads.url(id).catch(() => undefined);
		if (kept) return kept;

		const { info, bytes } = await getPart(this.connection, mediaId, rendition === 'full' ? 0 : rendition, transfer.signal);
		const file: MediaFile = {
			size: info.sizeBytes,
			readPart: async (part) => (part === 0 ? bytes : (await getPart(this.connection, mediaId, part, transfer.signal)).bytes)
		};
		await this.downloads.upload(file, info.mime, { id, ...transfer });
		onDownloaded?.(info);
		return this.downloads.url(id);
	}

	/** Only for a file that is not in use: a sent file goes with its message. */
	async remove(id: string): Promise<void> {
		await this.downloads.remove(id, downloadId(id, 'thumbnail'));
		await this.call('media.discard', { mediaId: id });
	}
}
