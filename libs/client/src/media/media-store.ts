import type { MediaKind } from '@bim/domain';

/** A file that is read a part at a time, so that a whole video never sits in a phone's memory. */
export interface MediaFile {
	size: number;
	/** The bytes at `partSpan(size, part)`. */
	readPart(part: number): Promise<Uint8Array>;
}

/** What a file is for: a message in one conversation, or the uploader's avatar. */
export type MediaPurpose = { kind: MediaKind; conversationId: string } | { kind: 'avatar' };

export interface Transfer {
	signal?: AbortSignal;
	onProgress?: (fraction: number) => void;
}

export interface Upload extends Transfer {
	/** A UUID. A file keeps it from store to store, and uploading under it again resumes. */
	id: string;
	purpose: MediaPurpose;
}

export interface MediaStore {
	/** Stores a file and gives its media id. */
	upload(file: MediaFile, mime: string, upload: Upload): Promise<string>;
	/** An address on this device that a player or an image can load. It is never a public link. */
	url(mediaId: string, transfer?: Transfer): Promise<string>;
	remove(id: string): Promise<void>;
}
