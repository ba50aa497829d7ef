import type { MemberDoc } from '@bim/domain';
import { searchKeysOf } from '@bim/domain';
import { takeWhile } from 'es-toolkit';

/** Firestore counts index entries towards a commit's 10 MiB, and each search key of a member has 13, of about 200 bytes each. */
const KEYS_PER_WRITE = 2400;
/** Most people have under 100. A long name in a script without spaces would pass the limit of 40,000 entries for one document. */
const KEYS_PER_MEMBER = 600;

export const memberSearchKeys = ({ displayName, email }: Pick<MemberDoc, 'displayName' | 'email'>) =>
	searchKeysOf(displayName, email).slice(0, KEYS_PER_MEMBER);

/** The first changes to members that one write can hold, by the search keys that each adds to the indexes or removes. */
export function fittingOneWrite<Change>(changes: Change[], keyCountOf: (change: Change) => number): Change[] {
	let keyCount = 0;
	return takeWhile(changes, (change) => (keyCount += keyCountOf(change)) <= KEYS_PER_WRITE);
}
