import type { MediaDisk } from '@bim/client';

export interface MediaPlatform {
	media: MediaDisk & {
		/** Removes every recording, download and opened picture from the device. */
		wipe: () => Promise<void>;
	};
}
