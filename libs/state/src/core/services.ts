import type { Call, DeviceLink } from '@bim/client';

/** What thunks and syncs work with. It lasts for one sign-in, as does the store that holds it. */
export interface CoreServices extends DeviceLink {
	call: Call;
	/** Wipes the device and returns to Sign-in, because the server no longer knows this device. */
	endSignIn: () => void;
}
