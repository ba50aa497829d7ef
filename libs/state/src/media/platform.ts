export interface MediaPlatform {
	media: {
		/** Removes every recording, download and opened picture from the device. */
		wipe: () => Promise<void>;
	};
}
