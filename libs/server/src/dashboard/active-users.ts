import { ASSIGNABLE_ROLES, SECOND_MS } from '@bim/domain';
import type { Org } from '../core/org';
import { countOf } from '../core/read';
import type { UserCountDoc } from './statistics';
import { statisticsOf } from './statistics';

// Server times can differ from commit order, so a count is kept only once the last change is safely past.
const SETTLED_AFTER_MS = 5 * SECOND_MS;

/** Counting costs a read per 1,000 members, so the count is kept until a member changes. */
export async function countActiveUsers(org: Org): Promise<number> {
	const keptRef = statisticsOf<UserCountDoc>(org).doc('users');
	const [keptSnapshot, changed] = await Promise.all([keptRef.get(), org.members.orderBy('updatedAt', 'desc').limit(1).get()]);
	const kept = keptSnapshot.data();
	const lastChangeAt = changed.docs[0]?.data().updatedAt.toMillis() ?? 0;
	if (kept?.lastChangeAt === lastChangeAt) return kept.users;

	const isSettled = Date.now() - lastChangeAt > SETTLED_AFTER_MS;
	const users = await countOf(org.members.where('status', '==', 'active').where('role', 'in', ASSIGNABLE_ROLES));
	if (isSettled) await keptRef.set({ users, lastChangeAt });
	return users;
}
