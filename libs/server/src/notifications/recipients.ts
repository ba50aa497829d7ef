import type { DeviceDoc, Loaded, ParticipantDoc, PresenceDoc, Recipient, SettingsDoc } from '@bim/domain';
import { DEFAULT_SETTINGS, participantId, PRESENCE_LEASE_MS, toLoaded } from '@bim/domain';
import { chunk, compact, groupBy } from 'es-toolkit';
import pMap from 'p-map';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';

/** The most values that Firestore's `in` takes. */
const MEMBERS_PER_QUERY = 30;
const QUERIES_AT_ONCE = 8;

interface Reachable extends Recipient {
	tokens: string[];
}

type Preferences = [ParticipantDoc?, SettingsDoc?, PresenceDoc?];

const tokensOf = (devices: Loaded<DeviceDoc>[]) => compact(devices.map(({ pushToken }) => pushToken));

async function readGroup(org: Org, conversationId: string, memberIds: string[], now: number): Promise<Reachable[]> {
	// Suspension, removal and sign-out all delete devices, so whoever still has one is active.
	const { docs } = await org.devices.where('memberId', 'in', memberIds).get();
	const signedIn = docs.map((device) => toLoaded(device.id, device.data())).filter(({ expiresAt }) => expiresAt === null || expiresAt > now);
	const owners = Object.entries(groupBy(signedIn, ({ memberId }) => memberId)).filter(([, devices]) => tokensOf(devices).length > 0);
	if (owners.length === 0) return [];

	const refs = owners.map(([id]) => [
		org.participants.doc(participantId(conversationId, id)),
		org.collection('settings').doc(id),
		org.collection('presence').doc(id)
	]);
	const snapshots = await firestore().getAll(...refs.flat());
	const preferences = chunk(
		snapshots.map((snapshot) => snapshot.data()),
		snapshots.length / owners.length
	) as Preferences[];

	return owners.flatMap(([memberId, devices], index) => {
		const [participant, settings = DEFAULT_SETTINGS, presence] = preferences[index] ?? [];
		const isConnected = devices.some(({ id }) => now - (presence?.leases?.[id]?.toMillis() ?? 0) < PRESENCE_LEASE_MS);
		return participant ? [{ memberId, settings, hasMuted: participant.muted, isConnected, tokens: tokensOf(devices) }] : [];
	});
}

/** Those of the members who are still in the conversation and have a signed-in device that takes pushes. */
export async function reachableRecipients(org: Org, conversationId: string, memberIds: string[], now: number): Promise<Reachable[]> {
	const groups = await pMap(chunk(memberIds, MEMBERS_PER_QUERY), (ids) => readGroup(org, conversationId, ids, now), {
		concurrency: QUERIES_AT_ONCE
	});
	return groups.flat();
}
