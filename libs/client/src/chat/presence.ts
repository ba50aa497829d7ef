import type { PresenceDoc } from '@bim/domain';
import { mapValues } from 'es-toolkit';
import type { DocumentSnapshot, FieldValue } from 'firebase/firestore';
import { deleteField, doc, documentId, getDocFromServer, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import type { DeviceLink } from '../database';
import { loadedFrom, orgCollection } from '../database';
import { watchQuery } from '../listen';

export interface Leases {
	memberId: string;
	lastSeenAt: number;
	/** By device id. */
	renewedAt: Record<string, number>;
}

function leasesFrom(snapshot: DocumentSnapshot): Leases {
	const { id, lastSeenAt, leases = {} } = loadedFrom<PresenceDoc>(snapshot);
	return { memberId: id, lastSeenAt, renewedAt: mapValues(leases, (renewed) => renewed.toMillis()) };
}

const ownRef = (link: DeviceLink) => doc(orgCollection(link, 'presence'), link.identity.memberId);

const writeLeases = (link: DeviceLink, leases: Record<string, FieldValue>) =>
	setDoc(ownRef(link), { lastSeenAt: serverTimestamp(), leases }, { merge: true });

export const renewLease = (link: DeviceLink) => writeLeases(link, { [link.identity.deviceId]: serverTimestamp() });

export const releaseLeases = (link: DeviceLink, deviceIds: string[]) =>
	writeLeases(link, Object.fromEntries(deviceIds.map((id) => [id, deleteField()])));

/** Only after a lease has been renewed, which creates the document. */
export const fetchOwnLeases = async (link: DeviceLink) => leasesFrom(await getDocFromServer(ownRef(link)));

export const watchLeases = (link: DeviceLink, memberIds: string[], onChange: (leases: Leases[]) => void) =>
	watchQuery(query(orgCollection(link, 'presence'), where(documentId(), 'in', memberIds)), ({ docs }) => onChange(docs.map(leasesFrom)));
