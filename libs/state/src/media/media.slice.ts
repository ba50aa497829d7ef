import type { MediaInfo } from '@bim/domain';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import type { Keep } from '../core/reducers';

export type CachedFile = Omit<MediaInfo, 'mime'>;

/** By the ids of the device store. */
interface MediaState {
	/** The files that the server has too, in the order in which they came. Those that await upload are in the outbox instead. */
	cached: Record<string, CachedFile>;
	/** How far each running upload has come, from 0 to 1. */
	progress: Record<string, number>;
	/** The addresses of the files that are open. */
	uris: Record<string, string>;
	/** The one voice message that is playing. */
	playingId: string | null;
}

const initialState: MediaState = { cached: {}, progress: {}, uris: {}, playingId: null };

const mediaSlice = createSlice({
	name: 'media',
	initialState,
	reducers: {
		uploadAdvanced: (state, { payload }: PayloadAction<{ id: string; fraction: number }>) => void (state.progress[payload.id] = payload.fraction),
		uploadEnded: (state, { payload: id }: PayloadAction<string>) => void delete state.progress[id],
		fileCached: (state, { payload: { id, ...file } }: PayloadAction<CachedFile & { id: string }>) => void (state.cached[id] = file),
		fileOpened: (state, { payload }: PayloadAction<{ id: string; uri: string }>) => void (state.uris[payload.id] = payload.uri),
		fileClosed: (state, { payload: id }: PayloadAction<string>) => void delete state.uris[id],
		voicePlayed: (state, { payload: id }: PayloadAction<string | null>) => void (state.playingId = id),
		voiceStopped(state, { payload: id }: PayloadAction<string>) {
			if (state.playingId === id) state.playingId = null;
		},
		filesRemoved(state, { payload: ids }: PayloadAction<string[]>) {
			for (const id of ids) {
				delete state.cached[id];
				delete state.uris[id];
			}
		}
	},
	selectors: {
		selectIsVoicePlaying: (state, id: string) => state.playingId === id,
		selectCachedFiles: (state) => state.cached,
		selectUploadProgress: (state, id: string) => state.progress[id],
		selectFileUri: (state, id: string | undefined) => (id ? state.uris[id] : undefined)
	}
});

export const mediaReducers = (keep: Keep) => ({ media: keep(mediaSlice, 'cache', ['progress', 'uris', 'playingId']) });
export const { uploadAdvanced, uploadEnded, fileCached, fileOpened, fileClosed, filesRemoved, voicePlayed, voiceStopped } = mediaSlice.actions;
export const { selectCachedFiles, selectUploadProgress, selectFileUri, selectIsVoicePlaying } = mediaSlice.selectors;
