import type { Stop } from '@bim/client';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Whether the device can tell its owner by face, finger or passcode. A browser cannot. */
export const hasDeviceLock = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export const passesDeviceLock = async (promptMessage: string) => (await authenticateAsync({ promptMessage })).success;

/** The system pictures the app before any of our code can react, so the cover has to be its own. Android's also stops screenshots. */
export function coverAppSwitcher(): Stop | undefined {
	if (Platform.OS === 'ios') {
		void ScreenCapture.enableAppSwitcherProtectionAsync(1);
		return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
	}
	if (Platform.OS === 'android') {
		void ScreenCapture.preventScreenCaptureAsync();
		return () => void ScreenCapture.allowScreenCaptureAsync();
	}
	return undefined;
}
