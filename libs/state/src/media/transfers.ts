import type { MediaFile, MediaPurpose } from '@bim/client';
import { downloadId } from '@bim/client';
import type { MediaKind } from '@bim/domain';
import { checkFile } from '@bim/domain';
import type { AppThunk } from '../messenger/types';
import { fileCached, filesRemoved, selectCachedFiles, uploadAdvanced, uploadEnded } from './media.slice';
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
		const onProgress = (fraction: number) => void dispatch(uploadAdvanced({ id, fraction }));
		try {
			onProgress(0);
			const file = await device.file(id);
			await server.upload(file, file.mime, { id, purpose: { kind, conversationId }, signal, onProgress });
			dispatch(fileCached({ id, sizeBytes: file.size, conversationId, createdAt: Date.now() }));
		} finally {
			dispatch(uploadEnded(id));
		}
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

export function forgetConversationMedia(conversationId: string): AppThunk {
	return (dispatch, getState) => {
		const doomed = Object.entries(selectCachedFiles(getState())).filter(([, file]) => file.conversationId === conversationId);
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
