import type { DepartmentDoc, Loaded, MemberDoc, OrganisationDoc } from '@bim/domain';
import { LIMITS, orgPath } from '@bim/domain';
import { doc, limit, onSnapshot, orderBy, query } from 'firebase/firestore';
import type { DeviceLink } from './database';
import { databaseOf, loadedFrom, orgCollection } from './database';
import { keepListening, watchDocument, watchQuery } from './listen';

/** Watches this device's own document. Only the server's word counts as "gone"; an answer from the cache means "out of reach". */
export function watchOwnDevice(link: DeviceLink, { onGone, onReach }: { onGone: () => void; onReach: (reachesServer: boolean) => void }) {
	const ref = doc(orgCollection(link, 'devices'), link.identity.deviceId);
	return keepListening(
		(onError) =>
			onSnapshot(
				ref,
				{ includeMetadataChanges: true },
				(snapshot) => (snapshot.exists() || snapshot.metadata.fromCache ? onReach(!snapshot.metadata.fromCache) : onGone()),
				(error) => {
					onReach(false);
					onError(error);
				}
			),
		onGone
	);
}

export const watchOrganisation = (link: DeviceLink, onChange: (organisation: Loaded<OrganisationDoc> | null) => void) =>
	watchDocument(doc(databaseOf(link), orgPath(link.identity.orgId)), onChange);

/** When one write ends the device and changes the member, as a suspension does, the emulator reports only this listener's refusal. */
export const watchOwnMember = (link: DeviceLink, onChange: (member: Loaded<MemberDoc> | null) => void, onRefused: () => void) =>
	watchDocument(doc(orgCollection(link, 'members'), link.identity.memberId), onChange, onRefused);

export const watchDepartments = (link: DeviceLink, onChange: (departments: Loaded<DepartmentDoc>[]) => void) =>
	watchQuery(query(orgCollection(link, 'departments'), orderBy('nameKey'), limit(LIMITS.departments)), ({ docs }) =>
		onChange(docs.map(loadedFrom<DepartmentDoc>))
	);
