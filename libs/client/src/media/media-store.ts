import type { MediaKind } from '@bim/domain';

/** A file that is read a part at a time, so that a whole video never sits in a phone's memory. */
export interface MediaFile {
	size: number;
	read(start: number, length: number): Promise<Uint8Array>;
}

/** What a file is for: one message, or the uploader's avatar. */
export type MediaPurpose = { kind: MediaKind; conversationId: string; messageId: string } | { kind: 'avatar' };

export interface Transfer {
	signal?: AbortSignal;
	onProgress?: (fraction: number) => void;
}
