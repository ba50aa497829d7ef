import type { Transfer } from '@bim/client';
import { downloadId } from '@bim/client';
import type { MediaInfo, Rendition } from '@bim/domain';
import type { AppThunk } from '../messenger/types';
import { fileCached, fileClosed, fileOpened } from './media.slice';
import { mediaStoresOf } from './stores';

const downloaded = (id: string, { sizeBytes, conversationId, createdAt }: MediaInfo) => fileCached({ id, sizeBytes, conversationId, createdAt });

/** Opens a picture that any number of rows may show. It is downloaded once, unless the device has it, and stays open. */
export function openMedia(mediaId: string, rendition: Rendition): AppThunk<Promise<void>> {
	return (dispatch, _getState, services) => {
		const { device, server, downloadTurns, openings } = mediaStoresOf(services);
		const id = downloadId(mediaId, rendition);

		async function download() {
			await downloadTurns.acquire();
			const onDownloaded = (info: MediaInfo) => dispatch(downloaded(id, info));
			return server.url(mediaId, { rendition, onDownloaded }).finally(() => downloadTurns.release());
		}

		async function open() {
			// The whole picture can stand in for its thumbnail, which is how a sender sees a photo before it is uploaded.
			const kept = device.url(id).catch(() => device.url(mediaId));
			dispatch(fileOpened({ id, uri: await kept.catch(download) }));
		}

		const opening = openings.get(id) ?? open().finally(() => openings.delete(id));
		openings.set(id, opening);
		return opening;
	};
}

/** Opens a video or a recording for one player, which follows the download and can end it. */
export function openLargeMedia(id: string, transfer: Required<Transfer>): AppThunk<Promise<void>> {
	return async (dispatch, _getState, services) => {
		const uri = await mediaStoresOf(services).server.url(id, { ...transfer, onDownloaded: (info) => dispatch(downloaded(id, info)) });
		if (!transfer.signal.aborted) dispatch(fileOpened({ id, uri }));
	};
}

/** Drops the clear copy of a file. The sealed one stays. */
export function closeMedia(id: string): AppThunk {
	return (dispatch, _getState, services) => {
		dispatch(fileClosed(id));
		void mediaStoresOf(services).device.close(id);
	};
}
