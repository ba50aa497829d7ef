import { SECOND_MS } from '../limits';

/** How long a device counts as connected after it renews its lease. */
export const PRESENCE_LEASE_MS = 75 * SECOND_MS;
