import type { MediaFile, MediaPurpose } from '@bim/client';
import { downloadId } from '@bim/client';
import type { MediaKind, Rendition } from '@bim/domain';
import { checkFile } from '@bim/domain';
import type { AppThunk } from '../messenger/types';
import type { CachedFile } from './media.slice';
import { fileCached, fileClosed, fileOpened, filesRemoved, selectCachedFiles, transferAdvanced, transferEnded } from './media.slice';
import { mediaStoresOf } from './stores';

/** Keeps a picked or recorded file on the device until it has been sent, and gives the id that it will have on the server too. */
export function keepMedia(kind: MediaKind, file: MediaFile, mime: string): AppThunk<Promise<string>> {
	return async (_dispatch, _getState, services) => {
		checkFile(kind, mime, file.size);
		return mediaStoresOf(services).device.upload(file, mime, { id: services.platform.randomId() });
	};
}

/** Sends a kept file to the server, from wherever an earlier attempt stopped. */
export function uploadMedia(
	{ mediaId: id, kind, conversationId }: { mediaId: string; kind: MediaKind; conversationId: string },
	signal?: AbortSignal
): AppThunk<Promise<void>> {
	return async (dispatch, _getState, services) => {
		const { device, server } = mediaStoresOf(services);
		const onProgress = (fraction: number) => void dispatch(transferAdvanced({ id, fraction }));
		try {
			onProgress(0);
			const file = await device.file(id);
			await server.upload(file, file.mime, { id, purpose: { kind, conversationId }, signal, onProgress });
			dispatch(fileCached({ id, sizeBytes: file.size, conversationId, createdAt: Date.now() }));
		} finally {
			dispatch(transferEnded(id));
		}
	};
}

/** Gives an address for a file, which is downloaded unless the device has it. */
export function openMedia(mediaId: string, rendition: Rendition = 'full', signal?: AbortSignal): AppThunk<Promise<string>> {
	return (dispatch, _getState, services) => {
		const { device, server, downloadTurns, openings } = mediaStoresOf(services);
		const id = downloadId(mediaId, rendition);

		async function download() {
			await downloadTurns.acquire();
			try {
				return await server.url(mediaId, {
					rendition,
					signal,
					onProgress: signal && ((fraction) => dispatch(transferAdvanced({ id, fraction }))),
					onDownloaded: ({ sizeBytes, conversationId, createdAt }) => dispatch(fileCached({ id, sizeBytes, conversationId, createdAt }))
				});
			} finally {
				downloadTurns.release();
				dispatch(transferEnded(id));
			}
		}

		async function open() {
			try {
				// The whole picture serves as its own thumbnail, which is how a sender sees a photo before it is uploaded.
				const uri = await device
					.url(id)
					.catch(() => device.url(mediaId))
					.catch(download);
				dispatch(fileOpened({ id, uri }));
				return uri;
			} finally {
				openings.delete(id);
			}
		}

		const opening = openings.get(id) ?? open();
		openings.set(id, opening);
		return opening;
	};
}

/** Drops the clear copy of a file. The sealed one stays. */
export function closeMedia(mediaId: string): AppThunk {
	return (dispatch, _getState, services) => {
		dispatch(fileClosed(mediaId));
		void mediaStoresOf(services).device.close(mediaId);
	};
}

export function removeFiles(ids: string[]): AppThunk {
	return (dispatch, _getState, services) => {
		if (ids.length === 0) return;
		dispatch(filesRemoved(ids));
		// Whatever cannot be removed now is no longer listed, so the next start removes it.
		void Promise.allSettled([mediaStoresOf(services).device.remove(...ids)]);
	};
}

export function forgetFiles(isDoomed: (file: CachedFile) => boolean): AppThunk {
	return (dispatch, getState) => {
		const doomed = Object.entries(selectCachedFiles(getState())).filter(([, file]) => isDoomed(file));
		dispatch(removeFiles(doomed.map(([id]) => id)));
	};
}

/** Drops the device's copies of the file of a deleted message. */
export function forgetMedia(mediaId: string): AppThunk {
	return (dispatch, getState) => {
		const cached = selectCachedFiles(getState());
		const ids = [mediaId, downloadId(mediaId, 'thumbnail')];
		if (ids.some((id) => id in cached)) dispatch(removeFiles(ids));
	};
}

export const forgetConversationMedia = (conversationId: string) => forgetFiles((file) => file.conversationId === conversationId);

/** Drops the file of a cancelled message. If the server cannot be told, its sweep removes what had arrived. */
export function discardMedia(mediaId: string): AppThunk {
	return (dispatch, _getState, services) => {
		dispatch(filesRemoved([mediaId, downloadId(mediaId, 'thumbnail')]));
		void Promise.allSettled([mediaStoresOf(services).server.remove(mediaId)]);
	};
}

export function changeAvatar(file: MediaFile, mime: string): AppThunk<Promise<void>> {
	return async (_dispatch, _getState, services) => {
		const purpose: MediaPurpose = { kind: 'avatar' };
		const mediaId = await mediaStoresOf(services).server.upload(file, mime, { id: services.platform.randomId(), purpose });
		await services.call('profile.setAvatar', { mediaId });
	};
}
