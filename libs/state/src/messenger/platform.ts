import type { DeviceStorage, Stop } from '@bim/client';
import type { CipherKey, ImportKey } from '@bim/sealing';
import type { MediaPlatform } from '../media/platform';
import type { PersonalPlatform } from '../personal/platform';

/** What the messenger needs from the phone or browser that it runs on. */
export interface Platform extends MediaPlatform, PersonalPlatform {
	deviceName: string;
	randomId: () => string;
	importKey: ImportKey;
	deviceKey: {
		/** Makes the key on first use, and gives the same one until it is destroyed. */
		load: () => Promise<CipherKey>;
		destroy: () => Promise<void>;
	};
	/** Small and precious: the outbox, drafts and settings. */
	settingsStorage: DeviceStorage;
	/** Large, and able to be fetched again: the history. */
	cacheStorage: DeviceStorage;
	/** Both watchers report the present value first. */
	watchNetwork: (onChange: (hasNetwork: boolean) => void) => Stop;
	watchForeground: (onChange: (isForeground: boolean) => void) => Stop;
}
