import type { MediaFile } from '@bim/client';

/** A clear file that the picker or the recorder has just made. */
export interface CapturedFile extends MediaFile {
	mime: string;
	/** Deletes it. */
	release: () => void;
}
