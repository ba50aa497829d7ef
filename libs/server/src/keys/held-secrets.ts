import { isEqual } from 'es-toolkit';
import pMap from 'p-map';
import type { Org } from '../core/org';
import { allOrgs } from '../core/org';
import { masterKeys } from './master-secret';

const reportRef = (org: Org) => org.collection<{ fingerprints: number[] }>('keys').doc('heldSecrets');
const reportedFor = async (org: Org) => (await reportRef(org).get()).data()?.fingerprints ?? [];

/** Lets the operator's command see which master secrets the running functions hold, so that it wraps no key under another. */
export async function reportHeldSecrets(org: Org): Promise<void> {
	const { fingerprints } = masterKeys();
	if (!isEqual(await reportedFor(org), fingerprints)) await reportRef(org).set({ fingerprints });
}

/** Empty until the sweep has run for an organisation. */
export const fingerprintsHeldByFunctions = async () => (await pMap(await allOrgs(), reportedFor, { concurrency: 10 })).flat();
