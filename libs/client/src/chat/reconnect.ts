import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { DeviceLink } from '../database';
import { databaseOf } from '../database';

/** On a phone Firestore does not notice that the network is back, and would wait out a back-off of up to a minute. */
export async function reconnect(link: DeviceLink): Promise<void> {
	await disableNetwork(databaseOf(link));
	await enableNetwork(databaseOf(link));
}
