import type { MediaDisk } from '@bim/client';

export interface MediaPlatform {
	media: MediaDisk & {
		/** Removes every clear copy, also those that an app which was killed left behind. */
		closeAll: () => void;
		/** Removes every recording, download and opened picture from the device. */
		wipe: () => Promise<void>;
	};
}
