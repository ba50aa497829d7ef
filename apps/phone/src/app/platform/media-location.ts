import { SECOND_MS } from '@bim/domain';
import { withTimeout } from 'es-toolkit';
import { Accuracy, getCurrentPositionAsync, getForegroundPermissionsAsync, PermissionStatus, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';

export interface Position {
	lat: number;
	lng: number;
}

const PATIENCE_MS = 30 * SECOND_MS;
// In a browser, expo-location accepts a position of any age unless it is given the browser's own option.
const FRESH_AND_EXACT = { accuracy: Accuracy.High, maximumAge: 0 };

/** Whether asking is pointless. Android lets an app ask once more after a refusal; a browser says that it does, and does not. */
export async function isLocationRefused(): Promise<boolean> {
	const { status, canAskAgain } = await getForegroundPermissionsAsync();
	return status === PermissionStatus.DENIED && !(Platform.OS === 'android' && canAskAgain);
}

/** Undefined when the member refuses. */
export async function findPosition(): Promise<Position | undefined> {
	if ((await requestForegroundPermissionsAsync()).status !== PermissionStatus.GRANTED) return undefined;
	const { coords } = await withTimeout(() => getCurrentPositionAsync(FRESH_AND_EXACT), PATIENCE_MS);
	return { lat: coords.latitude, lng: coords.longitude };
}

/** A link that opens the position in the device's own maps app, or on a map site in a browser. */
export function mapsLink(position: Position): string {
	const [lat, lng] = [position.lat.toFixed(6), position.lng.toFixed(6)];
	return Platform.select({
		ios: `maps:?ll=${lat},${lng}&q=${lat},${lng}`,
		android: `geo:${lat},${lng}?q=${lat},${lng}`,
		default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`
	});
}
