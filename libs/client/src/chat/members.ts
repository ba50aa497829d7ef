import type { Loaded, MemberDoc } from '@bim/domain';
import { LIMITS } from '@bim/domain';
import { omit } from 'es-toolkit';
import { documentId, limit, orderBy, query, startAfter, where } from 'firebase/firestore';
import type { DeviceLink } from '../database';
import { orgCollection } from '../database';
import type { RecentChanges } from './results';
import { fetchAll, watchRecentChanges } from './results';

export type Member = Omit<Loaded<MemberDoc>, 'searchKeys'>;

// The search keys are most of a member's document, and only queries use them.
const withoutSearchKeys = (members: Loaded<MemberDoc>[]): Member[] => members.map((member) => omit(member, ['searchKeys']));

export const fetchMembers = async (link: DeviceLink, ids: readonly string[]) =>
	withoutSearchKeys(await fetchAll<MemberDoc>(query(orgCollection(link, 'members'), where(documentId(), 'in', ids))));

export const watchMembers = (link: DeviceLink, { onChanges, onOverflow }: RecentChanges<Member>) =>
	watchRecentChanges<MemberDoc>(orgCollection(link, 'members'), { onChanges: (members) => onChanges(withoutSearchKeys(members)), onOverflow });

/** A page of the members that one can write to, department by department. */
export async function fetchDirectoryPage(link: DeviceLink, searchKey: string, after: Member | null): Promise<Member[]> {
	const page = query(
		orgCollection(link, 'members'),
		where('status', 'in', ['active', 'invited']),
		...(searchKey ? [where('searchKeys', 'array-contains', searchKey)] : []),
		orderBy('departmentId'),
		orderBy('sortName'),
		orderBy(documentId()),
		...(after ? [startAfter(after.departmentId, after.sortName, after.id)] : []),
		limit(LIMITS.listPage)
	);
	return withoutSearchKeys(await fetchAll<MemberDoc>(page));
}
