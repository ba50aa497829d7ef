import { LIMITS } from '../limits';

/** Every downloaded part comes with its file's `MediaInfo` as JSON in this header. */
export const MEDIA_INFO_HEADER = 'X-Media-Info';

/** What a device can ask for. Only photos have a thumbnail. */
export type Rendition = 'full' | 'thumbnail';

export interface MediaInfo {
	mime: string;
	sizeBytes: number;
	/** Null for an avatar. */
	conversationId: string | null;
	createdAt: number;
}

export const partCount = (sizeBytes: number) => Math.ceil(sizeBytes / LIMITS.mediaPartBytes);

/** Where a part starts in its file, and how long it is. */
export function partSpan(sizeBytes: number, part: number): [start: number, length: number] {
	const start = part * LIMITS.mediaPartBytes;
	return [start, Math.min(LIMITS.mediaPartBytes, sizeBytes - start)];
}
